import type { Offer, OfferStatus } from '../../../api/api.generated';
import type { Tone } from '../../../design-system';
import { countDaysBetween, formatDate } from '../../../domain/dates';
import { formatCount } from '../../../domain/quantities';

export const OFFER_STATUSES: Record<
  OfferStatus,
  { label: string; tone: Tone }
> = {
  current: { label: 'Current', tone: 'success' },
  upcoming: { label: 'Upcoming', tone: 'brand' },
  ended: { label: 'Ended', tone: 'neutral' },
};

export function describePeriod(
  { startsOn, endsOn }: Pick<Offer, 'startsOn' | 'endsOn'>,
  today: string,
): string {
  return startsOn === endsOn
    ? `${formatDate(startsOn, today)} only`
    : `${formatDate(startsOn, today)} to ${formatDate(endsOn, today)}`;
}

export function describeCustomers(customerIds: string[] | null): string {
  return customerIds
    ? formatCount(customerIds.length, 'customer')
    : 'All customers';
}

/** Returns "Starts in 3 days", "5 days left", "Last day" or "Ended". */
export function describeTiming(
  { status, startsOn, endsOn }: Offer,
  today: string,
): string {
  switch (status) {
    case 'upcoming':
      return `Starts in ${formatCount(countDaysBetween(today, startsOn), 'day')}`;
    case 'current':
      return endsOn > today
        ? `${formatCount(countDaysBetween(today, endsOn) + 1, 'day')} left`
        : 'Last day';
    case 'ended':
      return 'Ended';
  }
}
