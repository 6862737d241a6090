import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useListStandingOrdersQuery } from '../../api/api.generated';
import { formatDate } from '../../domain/dates';
import { useRevalidation } from '../../hooks/useRevalidation';
import { useToday } from '../../hooks/useSupplierTime';
import type { Notice } from '../ordering/Notices';
import { describeOccurrenceProblem } from './standingOrderText';

/** Returns a notice for each skipped or incomplete occurrence, until its delivery date has passed. */
export function useStandingOrderNotices(siteId: string): Notice[] {
  const today = useToday();
  const query = useListStandingOrdersQuery({ siteId });
  useRevalidation(query);
  return (query.currentData?.items ?? [])
    .flatMap(standingOrder => standingOrder.occurrences)
    .filter(
      occurrence =>
        occurrence.deliveryDate >= today &&
        describeOccurrenceProblem(occurrence),
    )
    .map(occurrence => ({
      icon: CalendarSync,
      message: `Standing order for ${formatDate(occurrence.deliveryDate)}\n${describeOccurrenceProblem(occurrence)}`,
    }));
}
