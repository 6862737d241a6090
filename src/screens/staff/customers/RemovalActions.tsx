import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { type ReactNode, useState } from 'react';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Button, Column, useDialogs, useToast } from '../../../design-system';

type Action = 'archived' | 'restored' | 'deleted';

interface RemovalActionsProps {
  noun: 'customer' | 'site';
  name: string;
  isArchived: boolean;
  /** False for a record with history, which can only be archived. */
  isDeletable: boolean;
  setArchived: (archived: boolean) => Promise<unknown>;
  deleteRecord: () => Promise<unknown>;
}

/** Archives, restores or deletes a customer or a site. */
export function RemovalActions({
  noun,
  name,
  isArchived,
  isDeletable,
  setArchived,
  deleteRecord,
}: RemovalActionsProps): ReactNode {
  const dialogs = useDialogs();
  const showToast = useToast();
  const [pendingAction, setPendingAction] = useState<Action>();
  const [error, setError] = useState<unknown>();

  async function runAction(
    action: Action,
    sendRequest: () => Promise<unknown>,
  ): Promise<void> {
    setError(undefined);
    setPendingAction(action);
    await sendRequest().then(() => showToast(`${name} ${action}`), setError);
    setPendingAction(undefined);
  }

  async function confirmArchive(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Archive ${name}?`,
      message: `No new orders can be placed for this ${noun}. Orders already placed still go ahead, and you can restore it at any time.`,
      confirmLabel: 'Archive',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction('archived', () => setArchived(true));
    }
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete ${name}?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction('deleted', deleteRecord);
    }
  }

  return (
    <Column gap="sm">
      <ErrorBanner error={error} />
      {isArchived ? (
        <Button
          label={`Restore ${noun}`}
          icon={ArchiveRestore}
          variant="secondary"
          isLoading={pendingAction === 'restored'}
          onPress={() => runAction('restored', () => setArchived(false))}
        />
      ) : (
        <Button
          label={`Archive ${noun}`}
          icon={Archive}
          variant="neutral"
          isLoading={pendingAction === 'archived'}
          onPress={confirmArchive}
        />
      )}
      {isDeletable && (
        <Button
          label={`Delete ${noun}`}
          variant="dangerLink"
          isLoading={pendingAction === 'deleted'}
          onPress={confirmDelete}
        />
      )}
    </Column>
  );
}
