import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../api/errorMessages';
import { type RequestError, toRequestError } from '../api/requestError';

export interface FormSubmission<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The last submission's error, unless it is shown beside a field. */
  error: unknown;
  isSubmitting: boolean;
  submitForm: () => Promise<void>;
}

/** Submits valid values to `sendValues`, one submission at a time, and keeps what it throws. */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<void>,
  fieldByErrorCode: Partial<
    Record<RequestError['code'], FieldPath<Values>>
  > = {},
): FormSubmission<Values> {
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
      const fieldName = fieldByErrorCode[toRequestError(submitError).code];
      if (fieldName) {
        form.setError(
          fieldName,
          { message: getErrorMessage(submitError) },
          { shouldFocus: true },
        );
      } else {
        setError(submitError);
      }
    } finally {
      isPending.current = false;
    }
  }

  return { form, error, isSubmitting: form.formState.isSubmitting, submitForm };
}
