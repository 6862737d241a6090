import { randomUUID } from 'node:crypto';
import openapi from '../../openapi.json' with { type: 'json' };

export interface JsonSchema {
  $ref?: string;
  type?: string;
  format?: string;
  nullable?: boolean;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  properties?: Record<string, JsonSchema>;
  additionalProperties?: JsonSchema | boolean;
  items?: JsonSchema;
}

/** A parameter, the body, or any value inside the body. */
export interface InputField {
  location: 'path' | 'query' | 'body';
  /** Property names, with 0 for an array's first item and ANY_KEY for a record's first entry. */
  keys: (string | number)[];
  schema: JsonSchema;
}

export type Operation = (typeof operations)[number];

export const ANY_KEY = '*';

function listFields(
  location: InputField['location'],
  keys: InputField['keys'],
  schemaOrReference: JsonSchema,
): InputField[] {
  const schema: JsonSchema = schemaOrReference.$ref
    ? openapi.components.schemas[schemaOrReference.$ref.split('/').at(-1)]
    : schemaOrReference;
  const children: [string | number, JsonSchema][] = Object.entries(
    schema.properties ?? {},
  );
  if (schema.items) {
    children.push([0, schema.items]);
  }
  if (typeof schema.additionalProperties === 'object') {
    children.push([ANY_KEY, schema.additionalProperties]);
  }
  return [
    { location, keys, schema },
    ...children.flatMap(([key, child]) =>
      listFields(location, [...keys, key], child),
    ),
  ];
}

function listInputFields({ parameters, requestBody }): InputField[] {
  const bodySchema = requestBody?.content['application/json'].schema;
  return [
    ...parameters.flatMap(parameter =>
      listFields(parameter.in, [parameter.name], parameter.schema),
    ),
    ...(bodySchema ? listFields('body', [], bodySchema) : []),
  ];
}

/** Every operation in openapi.json. */
export const operations = Object.entries(openapi.paths).flatMap(
  ([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      operationId: operation.operationId as string,
      path,
      fields: listInputFields(operation),
      /** Reaches the route, with random path parameters and no query or body. */
      emptyRequest: {
        method: method.toUpperCase(),
        url: path.replace(/{\w+}/g, randomUUID()),
      },
    })),
);

/** Returns the names of the ids in the operation's body and query. */
export function listIdNames({ fields }: Operation) {
  return fields
    .filter(
      field => field.location !== 'path' && field.schema.format === 'uuid',
    )
    .map(field => field.keys.findLast(key => typeof key === 'string'));
}
