import type { ReactNode } from 'react';
import type { Order } from '../../../api/api.generated';
import { Column, SummaryCard, Text } from '../../../design-system';
import { formatCountdown } from '../../../domain/cutoff';
import { formatDestination } from '../../../domain/orderNames';
import { useActiveContext } from '../../../hooks/useActiveContext';
import {
  useAge,
  useSupplierTime,
  useToday,
} from '../../../hooks/useSupplierTime';
import { summarizeStatus } from './statusSummary';
import { StopTracker } from './StopTracker';

interface OrderStatusCardProps {
  order: Order;
  /** The device's time when `order` arrived. */
  fetchedAtMs: number;
}

export function OrderStatusCard({
  order,
  fetchedAtMs,
}: OrderStatusCardProps): ReactNode {
  const { membership } = useActiveContext();
  const { caption, title, detail } = summarizeStatus(
    order,
    membership,
    useToday(),
  );
  return (
    <SummaryCard>
      <Column gap="xs" aria-live="polite">
        <Text variant="caption" color="onGradientSecondary">
          {membership.role === 'staff' ? formatDestination(order) : caption}
        </Text>
        <Text variant="title" color="onGradient">
          {title}
        </Text>
        {detail ? (
          <Text color="onGradientSecondary" selectable>
            {detail}
          </Text>
        ) : null}
      </Column>
      {order.status === 'open' && <Countdown cutoffAt={order.cutoffAt} />}
      {order.runPosition && (
        <>
          <StopTracker position={order.runPosition} />
          <DataAge fetchedAtMs={fetchedAtMs} />
        </>
      )}
    </SummaryCard>
  );
}

function Countdown({ cutoffAt }: { cutoffAt: string }): ReactNode {
  const countdown = useSupplierTime(now => formatCountdown(cutoffAt, now));
  return (
    <Text
      variant="label"
      color="gold"
    >{`${countdown} left to change or cancel`}</Text>
  );
}

function DataAge({ fetchedAtMs }: { fetchedAtMs: number }): ReactNode {
  const age = useAge(fetchedAtMs);
  return (
    <Text
      variant="caption"
      color="onGradientSecondary"
    >{`Updated ${age}`}</Text>
  );
}
