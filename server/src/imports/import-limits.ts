const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 10 * MEGABYTE;
/** Holds a file of MAX_FILE_BYTES as base64. */
export const MAX_UPLOAD_BODY_BYTES = 14 * MEGABYTE;
export const MAX_UNZIPPED_BYTES = 100 * MEGABYTE;
export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 256;
export const MAX_LISTED_ROW_COUNT = 1_000;
export const HEADER_SEARCH_ROW_COUNT = 50;
