import pg from 'pg';
import { ApiError } from '../common/api-error.js';

const FOREIGN_KEY_VIOLATION = '23503';

export function isForeignKeyViolation(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION
  );
}

function isConstraintViolation(
  error: unknown,
  constraintName: string,
): boolean {
  return (
    error instanceof pg.DatabaseError && error.constraint === constraintName
  );
}

/** Returns a rejection handler that replaces a violation of `constraintName` and rethrows any other error. */
export function mapConstraintViolation(
  constraintName: string,
  createError: () => Error,
): (error: unknown) => never {
  return error => {
    throw isConstraintViolation(error, constraintName) ? createError() : error;
  };
}

/** A rejection handler that replaces a violation of any `<table>_name_key` index with NAME_TAKEN. */
export function rejectDuplicateName(error: unknown): never {
  if (
    error instanceof pg.DatabaseError &&
    error.constraint?.endsWith('_name_key')
  ) {
    throw new ApiError(
      'NAME_TAKEN',
      `Another row of ${error.table} has this name`,
    );
  }
  throw error;
}
