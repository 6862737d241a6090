import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { ErrorCode } from '../api/api.generated';
import { getErrorMessage } from '../api/errorMessages';
import { toRequestError } from '../api/requestError';

/** An API error that is shown beside a field. */
export interface FieldErrorMapping<Values extends FieldValues> {
  code: ErrorCode;
  name: FieldPath<Values>;
  /** Defaults to the code's usual message. */
  message?: string;
}

export interface FormSubmission<Values extends FieldValues, Output = Values> {
  form: UseFormReturn<Values, unknown, Output>;
  /** The last submission's error, unless it is shown beside a field. */
  error: unknown;
  isSubmitting: boolean;
  submitForm: () => Promise<void>;
  clearError: () => void;
}

/** Submits valid values to `sendValues`, one submission at a time, and keeps what it throws. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<void>,
  fieldError?: FieldErrorMapping<Values>,
): FormSubmission<Values, Output> {
  const [error, setError] = useState<unknown>();
  const isPending = useRef(false);

  async function submitForm(): Promise<void> {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    setError(undefined);
    try {
      await form.handleSubmit(sendValues)();
    } catch (submitError) {
      if (toRequestError(submitError).code === fieldError?.code) {
        const { name, message = getErrorMessage(submitError) } = fieldError;
        form.setError(name, { message }, { shouldFocus: true });
      } else {
        setError(submitError);
      }
    } finally {
      isPending.current = false;
    }
  }

  return {
    form,
    error,
    isSubmitting: form.formState.isSubmitting,
    submitForm,
    clearError: () => setError(undefined),
  };
}
