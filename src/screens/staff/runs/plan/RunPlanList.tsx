import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useState } from 'react';
import {
  type RunPlan,
  type UpdateRunRequest,
  useCreateRunMutation,
} from '../../../../api/api.generated';
import type { QueryState } from '../../../../api/QueryState';
import { DateStrip } from '../../../../components/DateStrip';
import { AddButton } from '../../../../components/editor/AddButton';
import { ErrorBanner } from '../../../../components/ErrorBanner';
import { QueryList } from '../../../../components/QueryList';
import { ConflictBanner } from '../../../../components/runs/ConflictBanner';
import {
  Badge,
  EmptyState,
  Header,
  ListRow,
  Screen,
  SectionTitle,
  type Selection,
} from '../../../../design-system';
import { formatRelativeDate } from '../../../../domain/dates';
import { formatDestination } from '../../../../domain/orderNames';
import { useToday } from '../../../../hooks/useSupplierTime';
import { RunFormDialog } from '../RunFormDialog';
import {
  describeRunOrder,
  listUnassignedOrderDetails,
  UnassignedOrderDetails,
} from '../UnassignedOrderDetails';
import { usePlanChange } from '../usePlanChange';
import { PlanPrompt } from './PlanPrompt';
import { RunCard } from './RunCard';
import { UnassignedOrderSheet } from './UnassignedOrderSheet';

interface RunPlanListProps {
  query: QueryState<RunPlan>;
  date: string;
  onChangeDate: (date: string) => void;
  selection: Selection;
}

export function RunPlanList({
  query,
  date,
  onChangeDate,
  selection,
}: RunPlanListProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { error, trackChange, reloadPlan } = usePlanChange();
  const [sendCreation] = useCreateRunMutation();
  const [isCreating, setIsCreating] = useState(false);
  const [openOrderId, setOpenOrderId] = useState<string>();
  const plan = query.currentData;
  const openOrder = plan?.unassignedOrders.find(
    order => order.id === openOrderId,
  );

  async function createRun(values: UpdateRunRequest): Promise<void> {
    const run = await sendCreation({
      createRunRequest: { ...values, date },
    }).unwrap();
    await selection.selectId(run.id);
    if (plan?.unassignedOrders.length) {
      navigation.navigate('AddStops', { date, runId: run.id });
    }
  }

  const listHeader = plan && (
    <>
      <ConflictBanner />
      {plan.runs.map(run => (
        <RunCard
          key={run.id}
          run={run}
          isSelected={run.id === selection.selectedId}
          onPress={() => selection.selectId(run.id)}
        />
      ))}
      {plan.unassignedOrders.length > 0 && (
        <>
          <PlanPrompt
            plan={plan}
            trackChange={trackChange}
            onCreateRun={() => setIsCreating(true)}
          />
          <SectionTitle
            title="Not on a run"
            trailing={
              <Badge
                tone="warning"
                label={String(plan.unassignedOrders.length)}
              />
            }
          />
        </>
      )}
    </>
  );

  return (
    <Screen
      header={
        <Header
          title="Runs"
          subtitle={formatRelativeDate(date, today)}
          trailing={
            plan && (
              <AddButton label="New run" onPress={() => setIsCreating(true)} />
            )
          }
        />
      }
      toolbar={<DateStrip value={date} onChange={onChangeDate} />}
      footer={
        Boolean(error) && <ErrorBanner error={error} onReload={reloadPlan} />
      }
    >
      <QueryList
        query={query}
        items={plan?.unassignedOrders}
        getKey={order => order.id}
        renderItem={order => (
          <ListRow
            title={formatDestination(order)}
            subtitle={describeRunOrder(order)}
            accessibilityDetails={listUnassignedOrderDetails(order, date)}
            onPress={() => setOpenOrderId(order.id)}
          >
            <UnassignedOrderDetails order={order} date={date} />
          </ListRow>
        )}
        header={listHeader}
        empty={
          plan?.runs.length === 0 && (
            <EmptyState
              icon={Route}
              title="Nothing to deliver"
              message="Orders for this date appear here, ready to put on a run."
            />
          )
        }
      />
      {plan && openOrder && (
        <UnassignedOrderSheet
          order={openOrder}
          plan={plan}
          trackChange={trackChange}
          onClose={() => setOpenOrderId(undefined)}
        />
      )}
      {plan && isCreating && (
        <RunFormDialog
          title="New run"
          submitLabel="Create run"
          initialValues={{ name: '', driverId: null }}
          drivers={plan.drivers}
          onSubmit={createRun}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
