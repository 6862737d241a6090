import { ApiError, ValidationError } from '../common/api-error.js';
import {
  isForeignKeyViolation,
  mapConstraintViolation,
} from '../database/constraint-errors.js';

export const rethrowPriceListError = mapConstraintViolation(
  'customers_supplier_id_price_list_id_fkey',
  () =>
    ValidationError.forField(
      'priceListId',
      'Expected a price list of the supplier',
    ),
);

export function rethrowDeletionError(error: unknown, id: string): never {
  throw isForeignKeyViolation(error)
    ? new ApiError(
        'RESOURCE_IN_USE',
        `Other rows reference id=${id}; archive it instead`,
      )
    : error;
}
