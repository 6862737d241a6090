import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useState } from 'react';
import { usePagedOrders } from '../../../api/pagedOrders';
import { TabHeader } from '../../../components/ContextHeader';
import { QueryList } from '../../../components/QueryList';
import {
  Chip,
  ChipRow,
  EmptyState,
  Screen,
  type Selection,
} from '../../../design-system';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { useToday } from '../../../hooks/useSupplierTime';
import { OrderCard } from './OrderCard';

const FILTERS = [
  { value: 'all', label: 'All', emptyTitle: 'No orders yet' },
  { value: 'upcoming', label: 'Upcoming', emptyTitle: 'No upcoming orders' },
  { value: 'delivered', label: 'Delivered', emptyTitle: 'No delivered orders' },
  { value: 'cancelled', label: 'Cancelled', emptyTitle: 'No cancelled orders' },
] as const;

export function OrderList({ selection }: { selection: Selection }): ReactNode {
  const navigation = useNavigation();
  const { site } = useActiveContext();
  const today = useToday();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(FILTERS[0]);
  const query = usePagedOrders({ filter: filter.value, siteId: site?.id });

  return (
    <Screen
      header={<TabHeader title="Orders" />}
      toolbar={
        <ChipRow>
          {FILTERS.map(option => (
            <Chip
              key={option.value}
              label={option.label}
              isSelected={option === filter}
              onPress={() => setFilter(option)}
            />
          ))}
        </ChipRow>
      }
    >
      <QueryList
        query={query}
        items={query.currentData}
        variant="cards"
        getKey={order => order.id}
        renderItem={order => (
          <OrderCard
            order={order}
            today={today}
            isSelected={order.id === selection.selectedId}
            onOpen={() => selection.selectId(order.id)}
          />
        )}
        empty={
          <EmptyState
            icon={ReceiptText}
            title={filter.emptyTitle}
            message="Orders for this site appear here once you place them."
            action={{
              label: 'Browse the catalogue',
              onPress: () =>
                navigation.navigate('Tabs', { screen: 'Catalogue' }),
            }}
          />
        }
      />
    </Screen>
  );
}
