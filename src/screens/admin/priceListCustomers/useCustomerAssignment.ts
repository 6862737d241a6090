import { useState } from 'react';
import {
  type CustomerSummary,
  type PriceListSummary,
  useAssignPriceListCustomersMutation,
  useListCustomersQuery,
  useListPriceListsQuery,
} from '../../../api/api.generated';
import { combineQueries } from '../../../api/combineQueries';
import type { QueryState } from '../../../api/QueryState';
import { useToast } from '../../../design-system';
import { toggleItem } from '../../../domain/arrays';
import { formatCount } from '../../../domain/quantities';

export type CustomerGroup = 'assigned' | 'other';

export interface CustomerAssignment {
  query: QueryState<unknown>;
  group: CustomerGroup;
  selectGroup: (group: CustomerGroup) => void;
  /** The customers of `group`; undefined until they have loaded. */
  customers: CustomerSummary[] | undefined;
  otherPriceLists: PriceListSummary[];
  checkedIds: string[];
  toggleCustomer: (customerId: string) => void;
  error: unknown;
  isSaving: boolean;
  moveCustomers: (
    target: Pick<PriceListSummary, 'id' | 'name'>,
  ) => Promise<void>;
}

export function useCustomerAssignment(priceListId: string): CustomerAssignment {
  const showToast = useToast();
  const customersQuery = useListCustomersQuery({ filter: 'all' });
  const priceListsQuery = useListPriceListsQuery();
  const [assignCustomers, { error, isLoading }] =
    useAssignPriceListCustomersMutation();
  const [chosenGroup, setChosenGroup] = useState<CustomerGroup>();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);

  const allCustomers = customersQuery.currentData?.items;
  // An archived customer prevents the deletion of their price list, so they must be movable.
  const customersByGroup = {
    assigned: allCustomers?.filter(
      customer => customer.priceListId === priceListId,
    ),
    other: allCustomers?.filter(
      customer => customer.priceListId !== priceListId && !customer.archived,
    ),
  };
  const group =
    chosenGroup ??
    (customersByGroup.assigned?.length === 0 ? 'other' : 'assigned');

  return {
    query: combineQueries(customersQuery, priceListsQuery),
    group,
    customers: customersByGroup[group],
    otherPriceLists:
      priceListsQuery.currentData?.items.filter(
        ({ id }) => id !== priceListId,
      ) ?? [],
    checkedIds,
    error,
    isSaving: isLoading,
    selectGroup(nextGroup) {
      setChosenGroup(nextGroup);
      setCheckedIds([]);
    },
    toggleCustomer: customerId =>
      setCheckedIds(ids => toggleItem(ids, customerId)),
    async moveCustomers({ id, name }) {
      const result = await assignCustomers({
        id,
        assignCustomersRequest: { customerIds: checkedIds },
      });
      if (!result.error) {
        showToast(
          `${formatCount(checkedIds.length, 'customer')} moved to ${name}`,
        );
        setCheckedIds([]);
      }
    },
  };
}
