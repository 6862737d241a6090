import type { ReactNode } from 'react';
import {
  type Run,
  type RunPlan,
  type UnassignedOrder,
  useAddStopsMutation,
} from '../../../../api/api.generated';
import { LineNote } from '../../../../components/review/LineNote';
import { Text } from '../../../../design-system';
import { formatDate } from '../../../../domain/dates';
import { createRunAction, OrderActionSheet } from '../OrderActionSheet';
import type { PlanChange } from '../usePlanChange';

interface UnassignedOrderSheetProps {
  order: UnassignedOrder;
  plan: RunPlan;
  trackChange: PlanChange['trackChange'];
  onClose: () => void;
}

export function UnassignedOrderSheet({
  order,
  plan,
  trackChange,
  onClose,
}: UnassignedOrderSheetProps): ReactNode {
  const [addStops] = useAddStopsMutation();

  function addToRun({ id, name }: Run): void {
    trackChange(
      addStops({ id, addStopsRequest: { orderIds: [order.id] } }),
      `Added to ${name}`,
    );
  }

  return (
    <OrderActionSheet
      order={order}
      actions={plan.runs.map(run => createRunAction('Add to', run, addToRun))}
      onClose={onClose}
    >
      <LineNote note={order.skipReason ?? ''} />
      {order.deliveryDate !== plan.date && (
        <Text color="textSecondary">{`Adding it to a run moves its delivery to ${formatDate(plan.date)}.`}</Text>
      )}
    </OrderActionSheet>
  );
}
