import { useMemo, useState } from 'react';
import {
  type CustomerSummary,
  useListCustomersQuery,
} from '../../../api/api.generated';
import type { QueryState } from '../../../api/QueryState';
import { createTextSearch } from '../../../domain/textSearch';

interface CustomerFilter {
  label: string;
  emptyTitle: string;
  matchesCustomer: (customer: CustomerSummary) => boolean;
}

const FILTERS: CustomerFilter[] = [
  {
    label: 'Current',
    emptyTitle: 'No current customers',
    matchesCustomer: customer => !customer.archived,
  },
  {
    label: 'On hold',
    emptyTitle: 'Nobody is on hold',
    matchesCustomer: customer => customer.onHold && !customer.archived,
  },
  {
    label: 'Archived',
    emptyTitle: 'No archived customers',
    matchesCustomer: customer => customer.archived,
  },
];

export interface CustomerListState {
  query: QueryState<unknown>;
  /** The customers that match the search and the filter; undefined until they have loaded. */
  customers: CustomerSummary[] | undefined;
  hasNoCustomers: boolean;
  searchText: string;
  setSearchText: (text: string) => void;
  filterCounts: { filter: CustomerFilter; count: number }[];
  selectedFilter: CustomerFilter;
  selectFilter: (filter: CustomerFilter) => void;
}

/** Searches on the device, so the list also works offline. */
export function useCustomerList(): CustomerListState {
  const query = useListCustomersQuery({ filter: 'all' });
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, selectFilter] = useState(FILTERS[0]);
  const allCustomers = query.currentData?.items;
  const searchCustomers = useMemo(
    () =>
      createTextSearch(
        allCustomers ?? [],
        ({ name, contactName }) => `${name} ${contactName}`,
      ),
    [allCustomers],
  );
  const matches = searchCustomers(searchText);
  return {
    query,
    customers: allCustomers && matches.filter(selectedFilter.matchesCustomer),
    hasNoCustomers: allCustomers?.length === 0,
    searchText,
    setSearchText,
    filterCounts: FILTERS.map(filter => ({
      filter,
      count: matches.filter(filter.matchesCustomer).length,
    })),
    selectedFilter,
    selectFilter,
  };
}
