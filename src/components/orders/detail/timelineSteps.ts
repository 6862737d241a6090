import type { Order, OrderEvent } from '../../../api/api.generated';
import { ORDER_STATUSES, STATUS_SEQUENCE } from '../orderStatuses';

const LABEL_BY_EVENT: Record<OrderEvent['kind'], string> = {
  placed: 'Placed',
  changed: 'Changed',
  rescheduled: 'Delivery date moved',
  closed: 'Closed',
  approved: 'Approved',
  reopened: 'Reopened',
  cancelled: 'Cancelled',
  dispatched: 'Out for delivery',
  returned: 'Not delivered',
  delivered: 'Delivered',
};

/** Either side can cause these, so the timeline says when it was the supplier. */
const SHARED_EVENT_KINDS: OrderEvent['kind'][] = [
  'placed',
  'changed',
  'cancelled',
];

export interface TimelineStep {
  label: string;
  state: 'completed' | 'current' | 'failed' | 'pending';
  occurredAt?: string;
  actorName?: string;
  reason?: string | null;
}

/** Returns what has happened to an order, then the statuses that are still to come. */
export function listTimelineSteps(
  order: Pick<Order, 'status' | 'events' | 'cutoffAt'>,
  supplierName: string,
): TimelineStep[] {
  const events = includeClosingEvent(order);
  const pastSteps = events
    .filter((event, index) => !isRepeatedChange(event, events[index + 1]))
    .map(event => ({
      label: LABEL_BY_EVENT[event.kind],
      state: getEventState(event, event === events.at(-1)),
      occurredAt: event.occurredAt,
      actorName: describeActor(event, supplierName),
      reason: event.reason,
    }));
  const pendingStatuses =
    order.status === 'cancelled'
      ? []
      : STATUS_SEQUENCE.slice(STATUS_SEQUENCE.indexOf(order.status) + 1);
  return [
    ...pastSteps,
    ...pendingStatuses.map((status): TimelineStep => ({
      label: ORDER_STATUSES[status].label,
      state: 'pending',
    })),
  ];
}

/** An order whose cut-off passed on screen has no closing event until it is refetched. */
function includeClosingEvent({
  status,
  events,
  cutoffAt,
}: Pick<Order, 'status' | 'events' | 'cutoffAt'>): OrderEvent[] {
  const isEventMissing =
    status === 'closed' &&
    events.every(event => Date.parse(event.occurredAt) < Date.parse(cutoffAt));
  return isEventMissing
    ? [
        ...events,
        {
          kind: 'closed',
          occurredAt: cutoffAt,
          actorName: null,
          actorRole: null,
          reason: null,
        },
      ]
    : events;
}

function isRepeatedChange(event: OrderEvent, nextEvent?: OrderEvent): boolean {
  return (
    event.kind === 'changed' &&
    nextEvent?.kind === 'changed' &&
    event.actorName === nextEvent.actorName
  );
}

function getEventState(
  { kind }: OrderEvent,
  isLatest: boolean,
): TimelineStep['state'] {
  if (kind === 'cancelled' || kind === 'returned') {
    return 'failed';
  }
  return kind === 'dispatched' && isLatest ? 'current' : 'completed';
}

function describeActor(
  { kind, actorName, actorRole }: OrderEvent,
  supplierName: string,
): string | undefined {
  if (actorName === null) {
    return kind === 'placed' ? 'standing order' : undefined;
  }
  return actorRole === 'staff' && SHARED_EVENT_KINDS.includes(kind)
    ? `${actorName} at ${supplierName}`
    : actorName;
}
