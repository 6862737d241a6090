// The API's limits on text, in characters.
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1_000;
