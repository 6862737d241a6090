import { type ReactNode, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { ErrorCode } from '../../api/api.generated';
import { toRequestError } from '../../api/requestError';
import {
  Screen,
  ScreenScroll,
  useUnsavedChangesGuard,
} from '../../design-system';
import { FormFooter } from './FormFooter';

/** With useForm's `values`, a refetch updates only the fields that the user has not edited. */
export const KEEP_EDITS = {
  keepDirtyValues: true,
  keepDirty: true,
  keepErrors: true,
  keepIsSubmitted: true,
};

interface FormScreenProps<Values extends FieldValues, Output, Result> {
  header: ReactNode;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** A rejection is shown above the button, and the form keeps its values. */
  saveValues: (values: Output) => Promise<Result>;
  /** Closes the form, without the question about unsaved changes. */
  onSaved: (result: Result) => void;
  /** A rejection with this code is shown beside its field instead. */
  fieldError?: { code: ErrorCode; name: FieldPath<Values>; message: string };
  secondaryButton?: ReactNode;
  children: ReactNode;
}

/** A screen or pane that edits one react-hook-form form and saves it with one request. */
export function FormScreen<Values extends FieldValues, Output, Result>({
  header,
  form,
  submitLabel,
  saveValues,
  onSaved,
  fieldError,
  secondaryButton,
  children,
}: FormScreenProps<Values, Output, Result>): ReactNode {
  const { isDirty, isSubmitting, errors } = form.formState;
  const markSaved = useUnsavedChangesGuard(isDirty);
  const [saveError, setSaveError] = useState<unknown>();

  const submitForm = form.handleSubmit(async values => {
    setSaveError(undefined);
    try {
      const result = await saveValues(values);
      markSaved();
      onSaved(result);
    } catch (error) {
      if (toRequestError(error).code === fieldError?.code) {
        form.setError(
          fieldError.name,
          { message: fieldError.message },
          { shouldFocus: true },
        );
      } else {
        setSaveError(error);
      }
    }
  });

  return (
    <Screen
      header={header}
      footer={
        <FormFooter
          submitLabel={submitLabel}
          error={saveError}
          hasFieldErrors={Object.keys(errors).length > 0}
          isSaving={isSubmitting}
          onSubmit={submitForm}
          onRetry={submitForm}
          secondaryButton={secondaryButton}
        />
      }
    >
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  );
}
