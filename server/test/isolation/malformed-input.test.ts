import { inspect } from 'node:util';
import { createTestTenant } from '../support/tenant-factories.js';
import { NOW } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';
import {
  type InputValue,
  listBoundaryValues,
  listMalformedValues,
} from './input-values.js';
import { type InputField, type Operation, operations } from './operations.js';
import { replaceBody, replaceField } from './request-mutation.js';
import { routeCases } from './route-cases.js';

const OVERSIZED_BODY = Buffer.alloc(32 * 1024 * 1024, ' ');
const DEEPLY_NESTED_BODY = '['.repeat(20_000) + ']'.repeat(20_000);
/** 415 is for a photo. A 401, 404 or 409 would not show that the value was checked. */
const INVALID_INPUT_STATUSES = [400, 415];

const server = useTestServer();

/** Returns a well-formed request for `operation`, and a client that may send it. */
async function prepareRequest({ operationId, emptyRequest }: Operation) {
  server.clock.setNow(NOW);
  const { access, createRequest, body } = routeCases[operationId];
  const tenant = await createTestTenant(server);
  return Array.isArray(access)
    ? { client: tenant[access[0]], request: await createRequest(tenant) }
    : { client: tenant.customer, request: { ...emptyRequest, body } };
}

/** Sends one request for each value of each field, with the other fields valid. */
async function sendFieldValues(
  operation: Operation,
  listValues: (field: InputField) => InputValue[],
) {
  const results = [];
  let prepared;
  for (const field of operation.fields) {
    for (const value of listValues(field)) {
      prepared ??= await prepareRequest(operation);
      const { status } = await prepared.client.sendRequest(
        replaceField(operation, prepared.request, field, value),
      );
      const input = `${field.keys.join('.')}=${inspect(value).slice(0, 40)}`;
      results.push({ input, status });
      // An accepted write may have changed the rows that the request needs.
      if (status < 300 && operation.emptyRequest.method !== 'GET') {
        prepared = undefined;
      }
    }
  }
  return results;
}

describe.each(operations.filter(({ fields }) => fields.length > 0))(
  '$operationId',
  operation => {
    it('rejects each malformed value as invalid', async () => {
      const results = await sendFieldValues(operation, listMalformedValues);

      expect(
        results.filter(
          ({ status }) => !INVALID_INPUT_STATUSES.includes(status),
        ),
      ).toEqual([]);
    });

    it('returns no 5xx for a boundary value', async () => {
      const results = await sendFieldValues(operation, listBoundaryValues);

      expect(results.filter(({ status }) => status >= 500)).toEqual([]);
    });
  },
);

describe.each(
  operations.filter(({ fields }) =>
    fields.some(field => field.location === 'body'),
  ),
)('$operationId body', operation => {
  let prepared;
  beforeAll(async () => {
    prepared = await prepareRequest(operation);
  });

  it.each([
    [400, 'empty', ''],
    [400, 'null', 'null'],
    [400, 'truncated', '{"name":'],
    [400, 'deeply nested', DEEPLY_NESTED_BODY],
    [413, 'oversized', OVERSIZED_BODY],
    [415, 'XML', '<order/>', 'application/xml'],
  ])('returns %i when %s', async (expectedStatus, _name, ...content) => {
    const response = await prepared.client.sendRequest(
      replaceBody(prepared.request, ...content),
    );

    expect(response.status).toBe(expectedStatus);
  });
});
