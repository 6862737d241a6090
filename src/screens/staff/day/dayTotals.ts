import type { OrderStatus, StatusTotal } from '../../../api/api.generated';
import {
  ORDER_STATUSES,
  STATUS_SEQUENCE,
} from '../../../components/orders/orderStatuses';
import { hasPassed } from '../../../domain/cutoff';
import {
  formatDate,
  formatTime,
  getLocalDate,
  getRelativeDayName,
} from '../../../domain/dates';
import { formatQuantity } from '../../../domain/quantities';

interface DayTotals {
  orderCount: number;
  closedCount: number;
  /** Includes the orders that have since left or been delivered. */
  approvedCount: number;
  totalMinor: number;
  isEstimate: boolean;
  /** Such as "12 closed · 20 approved · 1 cancelled". */
  statusText: string;
}

/** Cancelled orders appear only in `statusText`. */
export function summarizeDay(statusTotals: StatusTotal[]): DayTotals {
  function countOrders(statuses: OrderStatus[]): number {
    return statusTotals
      .filter(({ status }) => statuses.includes(status))
      .reduce((sum, { orderCount }) => sum + orderCount, 0);
  }

  const activeTotals = statusTotals.filter(
    ({ status }) => status !== 'cancelled',
  );
  return {
    orderCount: countOrders(STATUS_SEQUENCE),
    closedCount: countOrders(['closed']),
    approvedCount: countOrders(['approved', 'out_for_delivery', 'delivered']),
    totalMinor: activeTotals.reduce(
      (sum, { totalMinor }) => sum + totalMinor,
      0,
    ),
    isEstimate: activeTotals.some(({ isEstimate }) => isEstimate),
    statusText: [...STATUS_SEQUENCE, 'cancelled' as const]
      .filter(status => countOrders([status]) > 0)
      .map(
        status =>
          `${formatQuantity(countOrders([status]))}\u00a0${ORDER_STATUSES[status].label.toLowerCase()}`,
      )
      .join(' · '),
  };
}

/** Returns "Closed 22:00 yesterday" or "Closes 22:00 Thu 14 Jan". */
export function describeCutoff(cutoffAt: string | null, now: string): string {
  if (!cutoffAt) {
    return 'Not a delivery day';
  }
  const date = getLocalDate(cutoffAt);
  const today = getLocalDate(now);
  const dayName =
    getRelativeDayName(date, today)?.toLowerCase() ?? formatDate(date, today);
  const verb = hasPassed(cutoffAt, now) ? 'Closed' : 'Closes';
  return `${verb} ${formatTime(cutoffAt)} ${dayName}`;
}
