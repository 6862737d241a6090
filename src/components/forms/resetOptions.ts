/** With useForm's `values`, a refetch updates only the fields that the user has not edited. */
export const KEEP_EDITS = {
  keepDirtyValues: true,
  keepDirty: true,
  keepErrors: true,
  keepIsSubmitted: true,
};

/** For `form.reset` after a save. Each option is explicit, because KEEP_EDITS is the default. */
export const CLEAR_EDITS = {
  keepDirtyValues: false,
  keepDirty: false,
  keepErrors: false,
  keepIsSubmitted: false,
};
