import { type ReactNode, useState } from 'react';
import { Button, useDialogs } from '../../design-system';
import { ErrorBanner } from '../ErrorBanner';

interface DeleteButtonProps {
  label: string;
  confirmation: { title: string; message: string };
  /** A rejection is shown above the button. */
  deleteItem: () => Promise<void>;
}

export function DeleteButton({
  label,
  confirmation,
  deleteItem,
}: DeleteButtonProps): ReactNode {
  const dialogs = useDialogs();
  const [isDeleting, setIsDeleting] = useState(false);
  const [error, setError] = useState<unknown>();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      ...confirmation,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      setError(undefined);
      setIsDeleting(true);
      await deleteItem().catch(setError);
      setIsDeleting(false);
    }
  }

  return (
    <>
      <ErrorBanner error={error} />
      <Button
        label={label}
        variant="dangerLink"
        size="small"
        isLoading={isDeleting}
        onPress={confirmDeletion}
      />
    </>
  );
}
