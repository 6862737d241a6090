import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useToast, useUnsavedChangesGuard } from '../../design-system';
import { KEEP_EDITS } from '../forms/FormScreen';

export interface EditorForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  error: unknown;
  hasFieldErrors: boolean;
  isSaving: boolean;
  /** Runs `callback` and keeps its failure in `error`. */
  runRequest: (callback: () => Promise<void>) => Promise<void>;
  /** Confirms a save or a deletion, after which leaving the form asks no question. */
  markSaved: (message: string, savedValues?: Values) => void;
}

/** A form for server data. A refetch updates only the fields that the user has not edited. */
export function useEditorForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  values: Values,
): EditorForm<Values> {
  const showToast = useToast();
  const [error, setError] = useState<unknown>();
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: values as DefaultValues<Values>,
    values,
    resetOptions: KEEP_EDITS,
  });
  const { dirtyFields, errors, isSubmitting } = form.formState;
  const releaseGuard = useUnsavedChangesGuard(
    Object.keys(dirtyFields).length > 0,
  );

  return {
    form,
    error,
    hasFieldErrors: Object.keys(errors).length > 0,
    isSaving: isSubmitting,
    async runRequest(callback) {
      setError(undefined);
      await callback().catch(setError);
    },
    markSaved(message, savedValues) {
      form.reset(savedValues, {
        keepDirtyValues: false,
        keepDirty: false,
        keepErrors: false,
        keepIsSubmitted: false,
      });
      releaseGuard();
      showToast(message);
    },
  };
}
