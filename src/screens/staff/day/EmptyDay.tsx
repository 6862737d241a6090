import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../design-system';
import { formatDate } from '../../../domain/dates';
import { useToday } from '../../../hooks/useSupplierTime';
import type { DayState } from './useDay';

export function EmptyDay({ day }: { day: DayState }): ReactNode {
  const today = useToday();
  if (day.searchText) {
    return (
      <EmptyState
        icon={SearchX}
        title="Nothing matches"
        message={`Only the orders for ${formatDate(day.date, today)} are searched.`}
      />
    );
  }
  const { cutoffAt, nextOrderDate } = day.query.currentData ?? {};
  return (
    <EmptyState
      icon={CalendarDays}
      title={`No orders for ${formatDate(day.date, today)}`}
      message={
        cutoffAt
          ? 'Orders appear here as customers place them. To take one by phone, open Customers.'
          : 'You don’t deliver on this date.'
      }
      action={
        nextOrderDate
          ? {
              label: `See ${formatDate(nextOrderDate, today)}`,
              onPress: () => day.selectDate(nextOrderDate),
            }
          : undefined
      }
    />
  );
}
