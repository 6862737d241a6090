import { useMemo, useState } from 'react';
import type { DocumentKind, DocumentSummary } from '../../../api/api.generated';
import { usePagedDocuments } from '../../../api/pagedDocuments';
import type { PagedQueryState } from '../../../api/pagedQuery';
import {
  type TabSearch,
  useTabSearch,
} from '../../../components/filters/useTabSearch';
import { useActiveContext } from '../../../hooks/useActiveContext';

type DocumentFilter = DocumentKind | 'all';

interface DocumentListState {
  query: PagedQueryState<DocumentSummary>;
  /** The documents of each order. */
  groups: DocumentSummary[][] | undefined;
  search: TabSearch;
  filter: DocumentFilter;
  setFilter: (filter: DocumentFilter) => void;
}

export function useDocumentList(): DocumentListState {
  const { site } = useActiveContext();
  const search = useTabSearch();
  const [filter, setFilter] = useState<DocumentFilter>('all');
  const query = usePagedDocuments({
    siteId: site?.id,
    kind: filter === 'all' ? undefined : filter,
    search: search.term,
  });
  const documents = query.currentData;
  const groups = useMemo(
    () => documents && groupByOrder(documents),
    [documents],
  );
  return { query, groups, search, filter, setFilter };
}

function groupByOrder(documents: DocumentSummary[]): DocumentSummary[][] {
  const groups = new Map<string, DocumentSummary[]>();
  for (const document of documents) {
    const group = groups.get(document.orderId) ?? [];
    groups.set(document.orderId, [...group, document]);
  }
  return [...groups.values()];
}
