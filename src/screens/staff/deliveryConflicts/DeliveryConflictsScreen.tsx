import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import {
  type DeliveryConflict,
  useListDeliveryConflictsQuery,
  useSettleDeliveryConflictMutation,
} from '../../../api/api.generated';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { QueryList } from '../../../components/QueryList';
import {
  EmptyState,
  Header,
  Screen,
  useDialogs,
  useToast,
} from '../../../design-system';
import { ConflictCard, type Resolution } from './ConflictCard';

const CONFIRMATIONS = {
  accepted: {
    title: 'Accept this delivery?',
    message:
      'The order is marked delivered and invoiced for the driver’s quantities, up to what is approved.',
    confirmLabel: 'Accept and invoice',
  },
  dismissed: {
    title: 'Dismiss the driver’s record?',
    message:
      'The order stays as it is, and nothing is charged for this record.',
    confirmLabel: 'Dismiss record',
    isDestructive: true,
  },
};

export function DeliveryConflictsScreen(): ReactNode {
  const dialogs = useDialogs();
  const showToast = useToast();
  const query = useListDeliveryConflictsQuery();
  const [sendResolution, { error, isLoading, originalArgs, reset }] =
    useSettleDeliveryConflictMutation();

  async function settleConflict(
    { id }: DeliveryConflict,
    resolution: Resolution,
  ): Promise<void> {
    if (await dialogs.requestConfirmation(CONFIRMATIONS[resolution])) {
      const result = await sendResolution({
        id,
        settleConflictRequest: { resolution },
      });
      if (!result.error) {
        showToast(
          resolution === 'accepted' ? 'Delivery accepted' : 'Record dismissed',
        );
      }
    }
  }

  function getPendingResolution({
    id,
  }: DeliveryConflict): Resolution | undefined {
    return isLoading && originalArgs?.id === id
      ? originalArgs.settleConflictRequest.resolution
      : undefined;
  }

  function reloadConflicts(): void {
    reset();
    query.refetch();
  }

  return (
    <Screen
      header={
        <Header title="Delivery conflicts" subtitle="Recorded after a change" />
      }
      footer={error && <ErrorBanner error={error} onReload={reloadConflicts} />}
    >
      <QueryList
        query={query}
        items={query.currentData?.items}
        variant="cards"
        getKey={conflict => conflict.id}
        renderItem={conflict => (
          <ConflictCard
            conflict={conflict}
            disabled={isLoading}
            pendingResolution={getPendingResolution(conflict)}
            onSettle={resolution => settleConflict(conflict, resolution)}
          />
        )}
        empty={
          <EmptyState
            icon={CircleCheck}
            title="Nothing to settle"
            message="If an order changes while its driver has no signal, their record waits here for you."
          />
        }
      />
    </Screen>
  );
}
