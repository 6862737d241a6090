import { ApiError } from '../common/api-error.js';

/** Has one message for every cause, so a response reveals nothing about the email. */
export class InvalidCodeError extends ApiError {
  constructor() {
    super('CODE_INVALID', 'One-time code is invalid, used or expired');
  }
}
