import { getErrorMessage } from '../api/errorMessages';
import { type RequestError, toRequestError } from '../api/requestError';
import type { PromptError } from '../design-system';

/** Only an error with `fieldErrorCode` concerns the text that the user typed. */
export function toPromptError(
  error: unknown,
  fieldErrorCode?: RequestError['code'],
): PromptError {
  const message = getErrorMessage(error);
  return toRequestError(error).code === fieldErrorCode
    ? message
    : { failureMessage: message };
}
