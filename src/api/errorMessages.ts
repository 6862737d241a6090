import { formatMoney } from '../domain/money';
import { formatCount } from '../domain/quantities';
import type { ErrorDetails } from './api.generated';
import { type RequestError, toRequestError } from './requestError';

function listProductNames({ products = [] }: ErrorDetails): string {
  return products.map(product => product.name).join('; ');
}

const MESSAGE_BY_CODE: Record<
  RequestError['code'],
  string | ((details: ErrorDetails) => string)
> = {
  NETWORK_UNREACHABLE: 'You’re offline. Check your connection and try again.',
  REQUEST_TIMEOUT: 'That took too long. Check your connection and try again.',
  VALIDATION_FAILED:
    'Something you entered can’t be saved. Check it and try again.',
  UNAUTHENTICATED: 'Your session has ended. Sign in again.',
  FORBIDDEN: 'You don’t have permission to do that.',
  MEMBERSHIP_INVALID: 'You no longer have access to this supplier.',
  NOT_FOUND: 'This is no longer available.',
  NAME_TAKEN: 'That name is already in use.',
  RECORD_CHANGED: 'Not saved. This changed after you opened it.',
  RESOURCE_IN_USE: 'This is still in use, so it can’t be removed.',
  PAYLOAD_TOO_LARGE: 'That is too large to send.',
  UNSUPPORTED_MEDIA_TYPE: 'That type of file can’t be used.',
  TOO_MANY_REQUESTS: 'Too many attempts. Wait 15 minutes and try again.',
  INTERNAL_ERROR: 'Something went wrong. Try again in a moment.',
  DATABASE_UNAVAILABLE:
    'Dawnrun can’t reach its records just now. Try again in a moment.',
  SERVICE_UNAVAILABLE:
    'Dawnrun is unavailable just now. Try again in a moment.',

  // Accounts
  CODE_INVALID: 'That code is wrong or has expired.',
  PASSWORD_INCORRECT: 'That isn’t your current password.',
  INVALID_CREDENTIALS: 'That email and password don’t match.',
  ACCOUNT_DISABLED: 'This account is disabled. Contact your supplier.',
  ALREADY_MEMBER: 'This person already has that access.',
  LAST_STAFF_MEMBERSHIP: 'At least one member of staff must keep access.',

  // Ordering
  ORDER_TOTAL_TOO_LARGE: ({ amountMinor = 0 }) =>
    `An order can’t come to more than ${formatMoney(amountMinor)}.`,
  WHOLE_QUANTITY_REQUIRED: details =>
    `Enter a whole number for ${listProductNames(details)}.`,
  ACCOUNT_ON_HOLD:
    'This account is on hold. Contact your supplier to order again.',
  BELOW_MINIMUM_ORDER: ({ amountMinor = 0 }) =>
    `Add ${formatMoney(amountMinor)} more to reach the minimum order.`,
  CUTOFF_PASSED: 'The cut-off for this delivery has passed.',
  DELIVERY_DATE_UNAVAILABLE:
    'There is no delivery on that date. Choose another.',
  INVALID_TRANSITION: 'This order changed; reload.',
  ORDER_EXISTS: 'This site already has an order for that date.',
  PRICE_CHANGED: details =>
    `The price has changed for ${listProductNames(details)}.`,
  PRODUCT_UNAVAILABLE: details =>
    `No longer available: ${listProductNames(details)}.`,
  VERSION_CONFLICT: 'This order changed; reload.',
  WEEKDAY_TAKEN: 'One of those days already has a standing order.',

  // Review
  NOTHING_TO_APPROVE: 'Every line is 0. Cancel the order instead.',
  PICK_LIST_TOO_LONG: ({ count = 0 }) =>
    `A pick list holds at most ${formatCount(count, 'line')}. Pick from the Day screen instead.`,
  WEIGHT_REQUIRED: details =>
    `Enter a weight for ${listProductNames(details)}.`,

  // Runs
  ORDER_ALREADY_ON_RUN: 'That order is already on a run.',
  ORDER_NOT_APPROVED: 'This order is still waiting for approval.',
  RUN_CHANGED: 'This run changed; reload.',

  // Administration
  FILE_UNREADABLE: 'That file can’t be read.',
  TOO_MANY_ROWS: ({ count = 0 }) =>
    `A file can have at most ${formatCount(count, 'row')}.`,
  DELIVERY_DATE_HAS_ORDERS: 'Move or cancel the orders for that date first.',
  INVOICE_NUMBER_LOCKED:
    'The first invoice number can’t change once an invoice has been issued.',
  SKU_TAKEN: 'Another product already has that SKU.',

  // Credits
  ALREADY_RESOLVED: 'Someone has already dealt with this.',
  CREDIT_EXCEEDS_INVOICE: details =>
    `That is more than is left to credit for ${listProductNames(details)}.`,
};

/** The one place that turns a failed request into text for the user. */
export function getErrorMessage(error: unknown): string {
  const { code, details = {} } = toRequestError(error);
  // A newer server may send a code that this version does not know.
  const message = MESSAGE_BY_CODE[code] ?? MESSAGE_BY_CODE.INTERNAL_ERROR;
  return typeof message === 'string' ? message : message(details);
}
