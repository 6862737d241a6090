import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import {
  Screen,
  ScreenScroll,
  useUnsavedChangesGuard,
} from '../../design-system';
import type { FieldErrorMapping } from '../../hooks/useFormSubmission';
import { FormFooter } from './FormFooter';
import { useRecordSubmission } from './useRecordSubmission';

interface FormScreenProps<Values extends FieldValues, Output, Result> {
  header: ReactNode;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** The fetched record's. `saveValues` receives the one to send. */
  revision?: string;
  /** A rejection is shown above the button, and the form keeps its values. */
  saveValues: (values: Output, revision: string | undefined) => Promise<Result>;
  /** Closes the form, without the question about unsaved changes. */
  onSaved: (result: Result) => void;
  /** Closes the detail pane of a new record. */
  onCancel?: () => unknown;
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
  revision,
  saveValues,
  onSaved,
  onCancel,
  fieldError,
  secondaryButton,
  children,
}: FormScreenProps<Values, Output, Result>): ReactNode {
  const { isDirty, errors, submitCount } = form.formState;
  const markSaved = useUnsavedChangesGuard(isDirty);
  const { error, isSubmitting, submitForm, reloadRecord } = useRecordSubmission(
    form,
    {
      latestRevision: revision,
      async sendValues(values, baseRevision) {
        const result = await saveValues(values, baseRevision);
        markSaved();
        onSaved(result);
      },
      fieldError,
    },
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
          onReload={reloadRecord}
          onCancel={onCancel}
          secondaryButton={secondaryButton}
        />
      }
    >
      <ScreenScroll submitCount={submitCount}>{children}</ScreenScroll>
    </Screen>
  );
}
