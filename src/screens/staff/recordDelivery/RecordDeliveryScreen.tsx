import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import {
  type DriverLine,
  type Order,
  useCompleteStopMutation,
  useGetOrderQuery,
  useSkipStopMutation,
} from '../../../api/api.generated';
import { getErrorMessage } from '../../../api/errorMessages';
import { toRequestError } from '../../../api/requestError';
import { DeliveryForm } from '../../../components/runs/DeliveryForm';
import { ScreenLoader } from '../../../components/ScreenLoader';
import { Banner, Header } from '../../../design-system';
import { formatDestination } from '../../../domain/orderNames';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import type { ScreenProps } from '../../../navigation/routeParams';
import type { StopOutcome } from '../../../store/deliveryQueue/pendingDelivery';
import { useAppSelector } from '../../../store/storeHooks';

const TITLE = 'Record the delivery';

function listApprovedLines({ lines }: Order): DriverLine[] {
  return lines.flatMap(({ approvedQty, ...line }) =>
    approvedQty ? { ...line, approvedQty } : [],
  );
}

function describeError(error: unknown): string {
  return toRequestError(error).code === 'RUN_CHANGED'
    ? 'This stop has changed or is already recorded. Go back to see the run.'
    : getErrorMessage(error);
}

export function RecordDeliveryScreen({
  route,
}: ScreenProps<'RecordDelivery'>): ReactNode {
  const { stopId: id, orderId } = route.params;
  const closeWithToast = useCloseWithToast();
  const query = useGetOrderQuery({ id: orderId });
  const [completeStop] = useCompleteStopMutation();
  const [skipStop] = useSkipStopMutation();
  const skewMs = useAppSelector(state => state.connection.serverClock.skewMs);

  /** Each attempt has its own clientId: reusing one would report an edited retry as saved. */
  function saveOutcome({ kind, payload }: StopOutcome): Promise<unknown> {
    const report = {
      clientId: createUuid(),
      completedAt: new Date(Date.now() + skewMs).toISOString(),
    };
    return kind === 'complete'
      ? completeStop({
          id,
          completeStopRequest: { ...report, ...payload },
        }).unwrap()
      : skipStop({ id, skipStopRequest: { ...report, ...payload } }).unwrap();
  }

  return (
    <ScreenLoader title={TITLE} query={query}>
      {order => (
        <DeliveryForm
          header={<Header title={TITLE} subtitle={formatDestination(order)} />}
          linesTitle="What was delivered?"
          lines={listApprovedLines(order)}
          saveOutcome={saveOutcome}
          describeError={describeError}
          onSaved={({ kind }) =>
            closeWithToast(
              kind === 'complete'
                ? 'Delivery recorded'
                : 'Marked as not delivered',
            )
          }
        >
          <Banner
            icon={Info}
            tone="brand"
            message={`Completing order ${order.number} issues its invoice for these quantities.`}
          />
        </DeliveryForm>
      )}
    </ScreenLoader>
  );
}
