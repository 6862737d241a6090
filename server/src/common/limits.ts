export const MAX_ORDER_LINE_COUNT = 2_000;
export const MAX_QUANTITY = 100_000;
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1_000;
export const MAX_AMOUNT_MINOR = 1_000_000_000;
export const MAX_JSON_BODY_BYTES = 4 * 1024 * 1024;
