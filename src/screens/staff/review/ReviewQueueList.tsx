import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { OpenProblemsBanner } from '../../../components/credits/OpenProblemsBanner';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { SearchToggle } from '../../../components/filters/SearchToggle';
import { QueryList } from '../../../components/QueryList';
import { TabHeader } from '../../../components/TabHeader';
import {
  Chip,
  ChipRow,
  EmptyState,
  Screen,
  SearchField,
} from '../../../design-system';
import { formatRelativeDate } from '../../../domain/dates';
import { useToday } from '../../../hooks/useSupplierTime';
import { BulkApprovalDialog } from './BulkApprovalDialog';
import { QueuedOrderRow } from './QueuedOrderRow';
import { QueueSummary } from './QueueSummary';
import { useBulkApproval } from './useBulkApproval';
import type { ReviewQueueState } from './useReviewQueue';

function EmptyQueue({ isSearching }: { isSearching: boolean }): ReactNode {
  const navigation = useNavigation();
  return isSearching ? (
    <EmptyState
      icon={SearchX}
      title="No matching orders"
      message="Try the customer’s name or the order number."
    />
  ) : (
    <EmptyState
      icon={ClipboardCheck}
      title="Nothing to review"
      message="After the cut-off, orders arrive here to be weighed and approved."
      action={{
        label: 'See the day',
        onPress: () => navigation.navigate('Tabs', { screen: 'Day' }),
      }}
    />
  );
}

interface ReviewQueueListProps {
  queue: ReviewQueueState;
  notice: ReactNode;
}

export function ReviewQueueList({
  queue,
  notice,
}: ReviewQueueListProps): ReactNode {
  const today = useToday();
  const { dates, date, orders, searchText, selection } = queue;
  const bulkApproval = useBulkApproval(orders, selection);
  const hasSummary = date !== undefined && !searchText;

  const header = (
    <>
      {notice}
      <OpenProblemsBanner />
      {dates.length > 1 && (
        <ChipRow>
          {dates.map(option => (
            <Chip
              key={option}
              label={formatRelativeDate(option, today)}
              isSelected={option === date}
              onPress={() => queue.setDate(option)}
            />
          ))}
        </ChipRow>
      )}
      {hasSummary && (
        <QueueSummary date={date} orders={orders} bulkApproval={bulkApproval} />
      )}
    </>
  );

  return (
    <Screen
      header={
        <TabHeader
          title="Review"
          trailing={
            <SearchToggle
              label="Search orders"
              value={searchText}
              onChange={queue.setSearchText}
            />
          }
        />
      }
      toolbar={
        searchText !== null && (
          <SearchField
            autoFocus
            placeholder="Customer or order number"
            value={searchText}
            onChangeText={queue.setSearchText}
          />
        )
      }
      footer={
        bulkApproval.error ? (
          <ErrorBanner
            error={bulkApproval.error}
            onRetry={bulkApproval.approveReadyOrders}
          />
        ) : null
      }
    >
      <QueryList
        query={queue.query}
        items={queue.query.currentData ? orders : undefined}
        getKey={order => order.id}
        renderItem={order => (
          <QueuedOrderRow
            order={order}
            isSelected={order.id === selection.selectedId}
            onPress={() => queue.openOrder(order.id)}
          />
        )}
        header={header}
        empty={<EmptyQueue isSearching={Boolean(searchText)} />}
      />
      {bulkApproval.report && (
        <BulkApprovalDialog
          report={bulkApproval.report}
          onOpenOrder={queue.openOrder}
          onClose={bulkApproval.closeReport}
        />
      )}
    </Screen>
  );
}
