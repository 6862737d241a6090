import type { z } from 'zod';
import type { ImportField, ImportIssue } from '../imports.dto.js';
import { truncateCell } from '../spreadsheet/read-table.js';
import { joinLines } from './cell-parsers.js';

/** What Excel shows, and saves to CSV, in place of a formula's result. */
const FORMULA_ERROR_PATTERN =
  /^#(N\/A|NAME\?|(DIV\/0|NULL|NUM|REF|VALUE|SPILL|CALC|FIELD)!)$/;

export interface FieldDefinition {
  /** The column headings that are proposed for the field, in order of preference. */
  headings: string[];
  /** Converts a cell to the input of `schema`. Defaults to its text on one line. */
  parseCell?: (text: string) => unknown;
  /** The rule that the API applies to the same value. */
  schema: z.ZodType;
}

type FieldDefinitions = Partial<Record<ImportField, FieldDefinition>>;

/** The cells of a row that are not blank. */
export type FieldTexts = Partial<Record<ImportField, string>>;

export type FieldValues<Fields extends FieldDefinitions> = {
  [Field in keyof Fields]?: Fields[Field] extends FieldDefinition
    ? z.output<Fields[Field]['schema']>
    : never;
};

/** Skips the current row; the other rows are still imported. */
export class RowError extends Error {
  constructor(readonly issue: ImportIssue) {
    super(`Row is invalid: code=${issue.code} field=${issue.field}`);
  }
}

function parseField(
  field: ImportField,
  { parseCell = joinLines, schema }: FieldDefinition,
  text: string,
): unknown {
  if (FORMULA_ERROR_PATTERN.test(text)) {
    throw new RowError({ code: 'invalid_value', field, text });
  }
  const { data, error } = schema.safeParse(parseCell(text));
  if (!error) {
    return data;
  }
  const isTooLong = error.issues.some(
    issue => issue.code === 'too_big' && issue.origin === 'string',
  );
  throw new RowError({
    code: isTooLong ? 'too_long' : 'invalid_value',
    field,
    text: truncateCell(text),
  });
}

export function parseFields<Fields extends FieldDefinitions>(
  fields: Fields,
  texts: FieldTexts,
): FieldValues<Fields> {
  const definitions = Object.entries(fields) as [
    ImportField,
    FieldDefinition,
  ][];
  const entries = definitions.flatMap(([field, definition]) =>
    texts[field] ? [[field, parseField(field, definition, texts[field])]] : [],
  );
  return Object.fromEntries(entries);
}

export function requireValue<Value>(
  field: ImportField,
  value: Value | null | undefined,
): Value {
  if (value === undefined || value === null) {
    throw new RowError({ code: 'missing_value', field });
  }
  return value;
}
