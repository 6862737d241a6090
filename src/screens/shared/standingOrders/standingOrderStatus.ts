import type { StandingOrder } from '../../../api/api.generated';
import type { Tone } from '../../../design-system';
import { formatDate } from '../../../domain/dates';

export function getStatusBadge(
  { pauseStartsOn, pauseEndsOn }: StandingOrder,
  today: string,
): { label: string; tone: Tone } {
  const isPaused =
    pauseStartsOn &&
    pauseEndsOn &&
    pauseStartsOn <= today &&
    today <= pauseEndsOn;
  return isPaused
    ? { label: 'Paused', tone: 'warning' }
    : { label: 'Active', tone: 'success' };
}

/** Returns undefined unless a pause is in progress or still to come. */
export function describePause(
  { pauseStartsOn, pauseEndsOn }: StandingOrder,
  today: string,
): string | undefined {
  if (!pauseStartsOn || !pauseEndsOn || pauseEndsOn < today) {
    return undefined;
  }
  const end = formatDate(pauseEndsOn, today);
  return pauseStartsOn === pauseEndsOn
    ? `Paused on ${end}`
    : `Paused from ${formatDate(pauseStartsOn, today)} to ${end}`;
}

/** Names the orders still to be delivered in a period, which pausing or ending does not cancel. */
export function describePlacedOrders(
  { occurrences }: StandingOrder,
  startDate: string,
  endDate?: string,
): string {
  return occurrences
    .flatMap(({ outcome, order }) =>
      outcome === 'placed' && order ? order : [],
    )
    .filter(
      ({ status, deliveryDate }) =>
        status !== 'cancelled' &&
        status !== 'delivered' &&
        deliveryDate >= startDate &&
        (!endDate || deliveryDate <= endDate),
    )
    .reverse()
    .map(
      ({ number, deliveryDate }) =>
        `Order ${number} for ${formatDate(deliveryDate)} is already placed, and stands unless you cancel it.`,
    )
    .join(' ');
}
