import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { FilteredTabScreen } from '../../../components/filters/FilteredTabScreen';
import { useActiveSite } from '../../../components/ordering/BasketScope';
import { useTrackedRepeat } from '../../../components/orders/useTrackedRepeat';
import { QueryList } from '../../../components/QueryList';
import { StandingOrdersLink } from '../../../components/standingOrders/StandingOrdersLink';
import { EmptyState, type Selection } from '../../../design-system';
import { useToday } from '../../../hooks/useSupplierTime';
import { OrderCard } from './OrderCard';
import { type OrderFilter, useOrderList } from './useOrderList';

const EMPTY_TITLE_BY_FILTER: Record<OrderFilter, string> = {
  all: 'No orders yet',
  upcoming: 'No upcoming orders',
  delivered: 'No delivered orders',
  cancelled: 'No cancelled orders',
};

export function OrderList({ selection }: { selection: Selection }): ReactNode {
  const navigation = useNavigation();
  const site = useActiveSite();
  const today = useToday();
  const { query, search, filters, filter, setFilter } = useOrderList();
  const { repeatOrder, repeatingOrderId } = useTrackedRepeat();

  const emptyState = search.term ? (
    <EmptyState
      icon={SearchX}
      title="No matching orders"
      message="Check the spelling, or try another filter."
    />
  ) : (
    <EmptyState
      icon={ReceiptText}
      title={EMPTY_TITLE_BY_FILTER[filter]}
      message="Orders for this site appear here once you place them."
      action={{
        label: 'Browse the catalogue',
        onPress: () => navigation.navigate('Tabs', { screen: 'Catalogue' }),
      }}
    />
  );

  return (
    <FilteredTabScreen
      title="Orders"
      search={search}
      searchPlaceholder="Product, order or PO number"
      filters={filters}
      selectedFilter={filter}
      onSelectFilter={setFilter}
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
            isRepeating={order.id === repeatingOrderId}
            onOpen={() => selection.selectId(order.id)}
            onRepeat={() => repeatOrder(order.id)}
          />
        )}
        header={site && !search.term && <StandingOrdersLink site={site} />}
        empty={emptyState}
      />
    </FilteredTabScreen>
  );
}
