import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDialogs } from '../../design-system';
import {
  type FieldErrorMapping,
  type FormSubmission,
  useFormSubmission,
} from '../../hooks/useFormSubmission';
import { dataInvalidated } from '../../store/connectionSlice';
import { useAppDispatch } from '../../store/storeHooks';
import { CLEAR_EDITS } from './resetOptions';

interface RecordSubmissionOptions<Values extends FieldValues, Output> {
  /** The revision of the fetched record that gives the form its `values`. */
  latestRevision: string | undefined;
  sendValues: (values: Output, revision: string | undefined) => Promise<void>;
  fieldError?: FieldErrorMapping<Values>;
}

interface RecordSubmission<
  Values extends FieldValues,
  Output,
> extends FormSubmission<Values, Output> {
  /** Refetches the record after a conflict, and asks whether to keep the edits. */
  reloadRecord: () => Promise<void>;
}

/**
 * Submits a form with the revision at which editing began, so that the server refuses to overwrite
 * a later change. A refetch alone does not advance it, because an edited field hides that change.
 */
export function useRecordSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  {
    latestRevision,
    sendValues,
    fieldError,
  }: RecordSubmissionOptions<Values, Output>,
): RecordSubmission<Values, Output> {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const { isDirty } = form.formState;
  const [baseRevision, setBaseRevision] = useState(latestRevision);
  const sentRevision = useRef<string>(undefined);
  // After Reload, a refetch may replace this revision even though the form has edits.
  const [rejectedRevision, setRejectedRevision] = useState<string>();
  const submission = useFormSubmission(
    form,
    values => {
      sentRevision.current = baseRevision;
      return sendValues(values, baseRevision);
    },
    fieldError,
  );

  const canAdvance = !isDirty || baseRevision === rejectedRevision;
  if (canAdvance && baseRevision !== latestRevision) {
    setBaseRevision(latestRevision);
    setRejectedRevision(undefined);
  }

  function requestEditsChoice(): Promise<'keep' | 'discard' | undefined> {
    return dialogs.requestChoice({
      title: 'Keep your changes?',
      message:
        'Everything else will show the latest details. Where you and a colleague changed the same thing, saving replaces theirs with yours.',
      choices: [
        { value: 'keep', label: 'Keep my changes' },
        { value: 'discard', label: 'Discard my changes', variant: 'danger' },
      ],
    });
  }

  async function reloadRecord(): Promise<void> {
    const choice = isDirty ? await requestEditsChoice() : 'discard';
    if (!choice) {
      return;
    }
    if (choice === 'discard') {
      form.reset(undefined, CLEAR_EDITS);
    }
    submission.clearError();
    setRejectedRevision(sentRevision.current);
    dispatch(dataInvalidated());
  }

  return { ...submission, reloadRecord };
}
