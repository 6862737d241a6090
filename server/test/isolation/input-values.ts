import type { InputField } from './operations.js';

/** A function derives the value from the one in the valid request. */
export type InputValue =
  string | number | boolean | null | [] | ((items?: unknown[]) => unknown[]);

const UUID = '5b1f6a52-7c0e-4d0b-9a53-0f4f4f0c2d11';
const INT32_OVERFLOW = 2 ** 31;
const MALFORMED_NUMBERS = ['NaN', '1\0', INT32_OVERFLOW, -1e15, 1e308];
const UNPAIRED_SURROGATE_TEXT = 'unpaired \ud800 surrogate';

/** By JSON Schema format or, for other formats, by type. */
const MALFORMED_VALUES = {
  uuid: ['not-a-uuid', `${UUID}\0`, UUID.slice(1), 1],
  date: ['2027-02-30', '0000-01-01', '12/01/2027', '2027-01-12\0', 1],
  'date-time': [
    '2027-02-30T06:00:00Z',
    '2027-01-12T25:00:00Z',
    '0000-01-01T00:00:00Z',
    '2027-01-12T06:00:00Z\0',
    1,
  ],
  number: MALFORMED_NUMBERS,
  integer: [...MALFORMED_NUMBERS, 1.5],
  string: ['embedded \0 character', 'x'.repeat(100_001)],
  boolean: ['text'],
  array: ['text'],
  object: ['text'],
};

const BOUNDARY_VALUES_BY_FORMAT = {
  date: ['2000-01-01', '2099-12-31'],
  'date-time': ['1970-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'],
};

/** Returns values that the API must reject for `field`. */
export function listMalformedValues({ location, schema }: InputField) {
  const values =
    MALFORMED_VALUES[schema.format] ?? MALFORMED_VALUES[schema.type];
  // A URL cannot encode an unpaired surrogate.
  return location === 'body' && schema.type === 'string'
    ? [...values, UNPAIRED_SURROGATE_TEXT]
    : values;
}

function repeatItems(items: unknown[] | null) {
  return items ? [...items, ...items] : [];
}

const BOUNDARY_VALUES_BY_TYPE = {
  array: [[], repeatItems],
  boolean: [true, false],
  string: [''],
};

/** Returns the extremes that the schema of `field` may permit. */
export function listBoundaryValues({ schema }: InputField) {
  const { type, format, nullable, minimum, maximum, maxLength } = schema;
  return [
    ...(BOUNDARY_VALUES_BY_FORMAT[format] ??
      BOUNDARY_VALUES_BY_TYPE[type] ??
      []),
    minimum,
    maximum,
    maxLength && '9'.repeat(maxLength),
    nullable ? null : undefined,
  ].filter(value => value !== undefined);
}
