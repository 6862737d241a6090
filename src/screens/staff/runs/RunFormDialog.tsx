import { zodResolver } from '@hookform/resolvers/zod';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import type { RunDriver, UpdateRunRequest } from '../../../api/api.generated';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { KEEP_EDITS } from '../../../components/forms/resetOptions';
import { useRecordSubmission } from '../../../components/forms/useRecordSubmission';
import {
  Avatar,
  Button,
  Dialog,
  FormTextField,
  IconTile,
  type Option,
  SelectField,
} from '../../../design-system';
import { MAX_NAME_LENGTH } from '../../../domain/limits';

const runSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name for the run.'),
  driverId: z.string().nullable(),
});

interface RunFormDialogProps {
  title: string;
  submitLabel: string;
  initialValues: UpdateRunRequest;
  /** Undefined for a new run. */
  revision?: string;
  drivers: RunDriver[];
  /** Rejects with the request's error. */
  onSubmit: (values: UpdateRunRequest, revision?: string) => Promise<void>;
  onClose: () => void;
}

export function RunFormDialog({
  title,
  submitLabel,
  initialValues,
  revision,
  drivers,
  onSubmit,
  onClose,
}: RunFormDialogProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(runSchema),
    values: initialValues,
    resetOptions: KEEP_EDITS,
  });
  const { error, isSubmitting, submitForm, reloadRecord } = useRecordSubmission(
    form,
    {
      latestRevision: revision,
      sendValues: (values, baseRevision) =>
        onSubmit(values, baseRevision).then(onClose),
      fieldError: { code: 'NAME_TAKEN', name: 'name' },
    },
  );
  const driverOptions: Option<string | null>[] = [
    ...drivers.map(({ id, name }) => ({
      value: id,
      label: name,
      leading: <Avatar name={name} />,
    })),
    {
      value: null,
      label: 'No driver yet',
      leading: <IconTile icon={UserRoundX} tone="neutral" size={40} />,
    },
  ];
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <ErrorBanner error={error} onReload={reloadRecord} />
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        form={form}
        name="name"
        label="Name"
        placeholder="Such as City centre"
        maxLength={MAX_NAME_LENGTH}
        autoComplete="off"
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="driverId"
        render={({ field }) => (
          <SelectField
            label="Driver"
            hint={
              drivers.length === 0
                ? 'Invite a driver from Users in Admin.'
                : undefined
            }
            options={driverOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Dialog>
  );
}
