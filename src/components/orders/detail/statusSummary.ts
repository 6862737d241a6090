import type {
  Membership,
  Order,
  RunPosition,
} from '../../../api/api.generated';
import { formatDeadline } from '../../../domain/cutoff';
import { formatDate } from '../../../domain/dates';
import { formatCount } from '../../../domain/quantities';

interface StatusSummary {
  caption: string;
  title: string;
  detail?: string;
}

/** Returns the key fact about an order, in the words of the role that reads it. */
export function summarizeStatus(
  order: Order,
  { role, supplier }: Membership,
  today: string,
): StatusSummary {
  const isStaff = role === 'staff';
  const { lastDeliveryAttempt: attempt, shortLineCount } = order;
  const shortage =
    shortLineCount > 0
      ? `${formatCount(shortLineCount, 'product')} short`
      : undefined;
  switch (order.status) {
    case 'open':
      return {
        caption: 'Open for changes',
        title: `Closes at ${formatDeadline(order.cutoffAt, today)}`,
      };
    case 'closed':
      return {
        caption: 'The cut-off has passed',
        title: isStaff ? 'Waiting for review' : 'Being prepared',
        detail: isStaff
          ? undefined
          : `To change it now, contact ${supplier.name}.`,
      };
    case 'approved':
      return attempt
        ? summarizeFailedDelivery(order, attempt.comment)
        : {
            caption: 'Checked and packed',
            title: 'Ready for delivery',
            detail: shortage,
          };
    case 'out_for_delivery':
      return {
        caption: 'On the way',
        title: describeRunPosition(order.runPosition, isStaff),
      };
    case 'delivered':
      return {
        caption: attempt?.recipientName
          ? `Received by ${attempt.recipientName}`
          : 'Complete',
        title: shortage ? `Delivered, ${shortage}` : 'Delivered in full',
        detail: attempt?.comment
          ? `Driver: ${quoteText(attempt.comment)}`
          : undefined,
      };
    case 'cancelled':
      return {
        caption: 'Nothing to pay',
        title: 'This order was cancelled',
        detail: quoteText(order.cancelReason),
      };
  }
}

function summarizeFailedDelivery(
  { events, deliveryDate }: Order,
  reason: string,
): StatusSummary {
  const eventKinds = events.map(({ kind }) => kind);
  const isRescheduled =
    eventKinds.lastIndexOf('rescheduled') > eventKinds.lastIndexOf('returned');
  return isRescheduled
    ? {
        caption: 'After a missed delivery',
        title: `Rebooked for ${formatDate(deliveryDate)}`,
      }
    : {
        caption: 'Waiting for another run',
        title: 'Not delivered',
        detail: quoteText(reason),
      };
}

function describeRunPosition(
  position: RunPosition | null,
  isStaff: boolean,
): string {
  if (!position) {
    return 'With the driver';
  }
  const { stopNumber, driverStopNumber } = position;
  if (isStaff) {
    return `Stop ${stopNumber}; driver at stop ${driverStopNumber}`;
  }
  return driverStopNumber > stopNumber
    ? 'Your delivery is still to come'
    : `You are stop ${stopNumber}; driver at stop ${driverStopNumber}`;
}

function quoteText(text: string | null): string | undefined {
  return text ? `“${text}”` : undefined;
}
