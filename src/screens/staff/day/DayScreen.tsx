import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { ContextHeader } from '../../../components/ContextHeader';
import { DateStrip } from '../../../components/DateStrip';
import { SearchToggle } from '../../../components/filters/SearchToggle';
import { OrderReview } from '../../../components/review/OrderReview';
import { ConflictBanner } from '../../../components/runs/ConflictBanner';
import {
  ListDetailLayout,
  Screen,
  SearchField,
  SegmentedControl,
} from '../../../design-system';
import { DayOrderList } from './DayOrderList';
import { DayProductDetail } from './DayProductDetail';
import { DaySummary } from './DaySummary';
import { EmptyDay } from './EmptyDay';
import { FailedDeliveryBanner } from './FailedDeliveryBanner';
import { ProductTotalList } from './ProductTotalList';
import { type DayState, useDay } from './useDay';

const GROUPINGS = [
  { value: 'product', label: 'By product' },
  { value: 'customer', label: 'By customer' },
] as const;

const PLACEHOLDERS = {
  product: {
    icon: Package,
    title: 'Choose a product',
    message: 'See who ordered it, and weigh it for every order in a row.',
  },
  customer: {
    icon: ReceiptText,
    title: 'Choose an order',
    message: 'Its products, weights and documents appear here.',
  },
};

function DayList({ day }: { day: DayState }): ReactNode {
  const { date, groupBy, query, searchText, selection } = day;
  const dayView = query.currentData;
  const hasOrders = Boolean(dayView?.statusTotals.length);
  const header = dayView && (
    <>
      <ConflictBanner />
      <FailedDeliveryBanner
        date={date}
        orderCount={dayView.failedDeliveryCount}
      />
      {hasOrders && searchText === null && (
        <DaySummary date={date} groupBy={groupBy} dayView={dayView} />
      )}
      {hasOrders && (
        <SegmentedControl
          label="Grouping"
          options={GROUPINGS}
          value={groupBy}
          onChange={day.selectGrouping}
        />
      )}
    </>
  );
  const listProps = {
    header,
    searchText,
    selection,
    empty: <EmptyDay day={day} />,
  };
  return (
    <Screen
      header={
        <ContextHeader
          trailing={
            <SearchToggle
              label="Search this day"
              value={searchText}
              onChange={day.setSearchText}
            />
          }
        />
      }
      toolbar={
        searchText === null ? (
          <DateStrip value={date} onChange={day.selectDate} />
        ) : (
          <SearchField
            autoFocus
            placeholder={
              groupBy === 'product'
                ? 'Product or SKU'
                : 'Customer or order number'
            }
            value={searchText}
            onChangeText={day.setSearchText}
          />
        )
      }
    >
      {groupBy === 'product' ? (
        <ProductTotalList
          query={query}
          products={dayView?.products}
          {...listProps}
        />
      ) : (
        <DayOrderList date={date} summaryQuery={query} {...listProps} />
      )}
    </Screen>
  );
}

export function DayScreen(): ReactNode {
  const day = useDay();
  return (
    <ListDetailLayout
      selection={day.selection}
      list={<DayList day={day} />}
      renderDetail={id =>
        day.groupBy === 'product' ? (
          <DayProductDetail productId={id} date={day.date} />
        ) : (
          <OrderReview orderId={id} />
        )
      }
      placeholder={PLACEHOLDERS[day.groupBy]}
    />
  );
}
