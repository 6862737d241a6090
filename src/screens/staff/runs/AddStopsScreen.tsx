import PackageCheck from 'lucide-react-native/icons/package-check';
import { type ReactNode, useState } from 'react';
import {
  useAddStopsMutation,
  useGetRunPlanQuery,
} from '../../../api/api.generated';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { QueryList } from '../../../components/QueryList';
import {
  ActionBar,
  Button,
  ChoiceRow,
  EmptyState,
  Header,
  Screen,
  Text,
} from '../../../design-system';
import { toggleItem } from '../../../domain/arrays';
import { formatDestination } from '../../../domain/orderNames';
import { formatCount } from '../../../domain/quantities';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import type { ScreenProps } from '../../../navigation/routeParams';
import {
  describeRunOrder,
  listUnassignedOrderDetails,
  UnassignedOrderDetails,
} from './UnassignedOrderDetails';

export function AddStopsScreen({ route }: ScreenProps<'AddStops'>): ReactNode {
  const { date, runId } = route.params;
  const closeWithToast = useCloseWithToast();
  const query = useGetRunPlanQuery({ date });
  const [addStops, { error, isLoading, reset }] = useAddStopsMutation();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const orders = query.currentData?.unassignedOrders;
  const availableIds = orders?.map(order => order.id) ?? [];
  // Someone else may have put a checked order on a run.
  const orderIds = checkedIds.filter(id => availableIds.includes(id));
  const isAllChecked = orderIds.length === availableIds.length;

  async function submitStops(): Promise<void> {
    const result = await addStops({ id: runId, addStopsRequest: { orderIds } });
    if (result.error) {
      query.refetch();
    } else {
      closeWithToast(`${formatCount(orderIds.length, 'stop')} added`);
    }
  }

  const footer = availableIds.length > 0 && (
    <>
      <ErrorBanner error={error} onReload={() => query.refetch().then(reset)} />
      <ActionBar>
        <Button
          label={isAllChecked ? 'Clear' : 'Select all'}
          variant="secondary"
          onPress={() =>
            setCheckedIds(
              isAllChecked ? [] : [...new Set([...orderIds, ...availableIds])],
            )
          }
        />
        <Button
          label={
            orderIds.length > 0
              ? `Add ${formatCount(orderIds.length, 'stop')}`
              : 'Add'
          }
          disabled={orderIds.length === 0}
          isLoading={isLoading}
          onPress={submitStops}
          fill
        />
      </ActionBar>
    </>
  );

  return (
    <Screen
      header={
        <Header
          title="Add stops"
          subtitle={query.currentData?.runs.find(run => run.id === runId)?.name}
        />
      }
      footer={footer}
    >
      <QueryList
        query={query}
        items={orders}
        getKey={order => order.id}
        renderItem={order => (
          <ChoiceRow
            role="checkbox"
            title={formatDestination(order)}
            subtitle={describeRunOrder(order)}
            accessibilityDetails={listUnassignedOrderDetails(order, date)}
            isChecked={orderIds.includes(order.id)}
            onPress={() => setCheckedIds(toggleItem(orderIds, order.id))}
          >
            <UnassignedOrderDetails order={order} date={date} />
          </ChoiceRow>
        )}
        footer={
          availableIds.length > 1 && (
            <Text variant="caption" align="center">
              Stops join the end of the run in the order you tick them.
            </Text>
          )
        }
        empty={
          <EmptyState
            icon={PackageCheck}
            title="Every order is on a run"
            message="New orders for this date appear here."
          />
        }
      />
    </Screen>
  );
}
