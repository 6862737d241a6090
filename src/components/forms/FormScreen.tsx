import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import {
  Screen,
  ScreenScroll,
  useUnsavedChangesGuard,
} from '../../design-system';
import {
  type FieldErrorMapping,
  useFormSubmission,
} from '../../hooks/useFormSubmission';
import { FormFooter } from './FormFooter';

interface FormScreenProps<Values extends FieldValues, Output, Result> {
  header: ReactNode;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** A rejection is shown above the button, and the form keeps its values. */
  saveValues: (values: Output) => Promise<Result>;
  /** Closes the form, without the question about unsaved changes. */
  onSaved: (result: Result) => void;
  /** A rejection with this code is shown beside its field instead. */
  fieldError?: FieldErrorMapping<Values>;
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
  const { isDirty, errors, submitCount } = form.formState;
  const markSaved = useUnsavedChangesGuard(isDirty);
  const { error, isSubmitting, submitForm } = useFormSubmission(
    form,
    async values => {
      const result = await saveValues(values);
      markSaved();
      onSaved(result);
    },
    fieldError,
  );

  return (
    <Screen
      header={header}
      footer={
        <FormFooter
          submitLabel={submitLabel}
          error={error}
          hasFieldErrors={Object.keys(errors).length > 0}
          isSaving={isSubmitting}
          onSubmit={submitForm}

          secondaryButton={secondaryButton}
        />
      }
    >
      <ScreenScroll submitCount={submitCount}>{children}</ScreenScroll>
    </Screen>
  );
}
