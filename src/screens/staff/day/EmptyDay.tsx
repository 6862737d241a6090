import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useGetSetupStatusQuery } from '../../../api/api.generated';
import { EmptyState } from '../../../design-system';
import { formatDate } from '../../../domain/dates';
import { useRevalidation } from '../../../hooks/useRevalidation';
import { useToday } from '../../../hooks/useSupplierTime';
import type { DayState } from './useDay';

export function EmptyDay({ day }: { day: DayState }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const setupQuery = useGetSetupStatusQuery();
  useRevalidation(setupQuery);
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
  const isSetupIncomplete = Object.values(
    setupQuery.currentData ?? {},
  ).includes(false);
  if (isSetupIncomplete && !nextOrderDate) {
    return (
      <EmptyState
        icon={ListChecks}
        title="Set up your business"
        message="Add your products, prices, delivery days and customers. Their orders then appear here."
        action={{
          label: 'Open the checklist',
          onPress: () => navigation.navigate('Tabs', { screen: 'Admin' }),
        }}
      />
    );
  }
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
