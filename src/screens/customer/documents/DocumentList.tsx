import FileText from 'lucide-react-native/icons/file-text';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { DocumentSummary } from '../../../api/api.generated';
import { FilteredTabScreen } from '../../../components/filters/FilteredTabScreen';
import { QueryList } from '../../../components/QueryList';
import { EmptyState } from '../../../design-system';
import { OrderDocumentGroup } from './OrderDocumentGroup';
import { useDocumentList } from './useDocumentList';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'invoice', label: 'Invoices' },
  { value: 'delivery_note', label: 'Delivery notes' },
  { value: 'credit_note', label: 'Credit notes' },
] as const;

const EMPTY_TEXT_BY_FILTER = {
  all: {
    title: 'No documents yet',
    message:
      'Each order gets a delivery note when it is approved, and an invoice when it arrives.',
  },
  invoice: {
    title: 'No invoices yet',
    message: 'An order’s invoice appears here once it is delivered.',
  },
  delivery_note: {
    title: 'No delivery notes yet',
    message: 'An order’s delivery note appears here once it is approved.',
  },
  credit_note: {
    title: 'No credit notes',
    message:
      'If something is missing or damaged, open its order and report a problem.',
  },
};

interface DocumentListProps {
  selectedId: string | null;
  onSelect: (document: DocumentSummary) => void;
}

export function DocumentList(props: DocumentListProps): ReactNode {
  const { query, groups, search, filter, setFilter } = useDocumentList();
  return (
    <FilteredTabScreen
      title="Documents"
      search={search}
      searchPlaceholder="Invoice, order or PO number"
      filters={FILTERS}
      selectedFilter={filter}
      onSelectFilter={setFilter}
    >
      <QueryList
        query={query}
        items={groups}
        variant="cards"
        getKey={documents => documents[0].orderId}
        renderItem={documents => (
          <OrderDocumentGroup documents={documents} {...props} />
        )}
        empty={
          search.term ? (
            <EmptyState
              icon={SearchX}
              title="No matching documents"
              message="Check the number, or try another filter."
            />
          ) : (
            <EmptyState icon={FileText} {...EMPTY_TEXT_BY_FILTER[filter]} />
          )
        }
      />
    </FilteredTabScreen>
  );
}
