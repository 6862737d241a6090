import { ApiError } from '../../common/api-error.js';
import { MAX_ROW_COUNT } from '../import-limits.js';

export class TooManyRowsError extends ApiError {
  constructor() {
    super('TOO_MANY_ROWS', `File has more than ${MAX_ROW_COUNT} data rows`, {
      count: MAX_ROW_COUNT,
    });
  }
}
