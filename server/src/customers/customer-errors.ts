import { ApiError, ValidationError } from '../common/api-error.js';
import {
  isForeignKeyViolation,
  mapConstraintViolation,
} from '../database/constraint-errors.js';

export const rejectUnknownPriceList = mapConstraintViolation(
  'customers_supplier_id_price_list_id_fkey',
  () =>
    ValidationError.forField(
      'priceListId',
      'Expected a price list of the supplier',
    ),
);

export function rejectReferencedRow(error: unknown): never {
  throw isForeignKeyViolation(error)
    ? new ApiError(
        'RESOURCE_IN_USE',
        'Other rows reference this one; archive it instead',
      )
    : error;
}
