import type { ReactNode } from 'react';
import { AddButton } from '../../../components/editor/AddButton';
import { QueryList } from '../../../components/QueryList';
import { TabHeader } from '../../../components/TabHeader';
import {
  Chip,
  ChipRow,
  Screen,
  SearchField,
  type Selection,
} from '../../../design-system';
import { CustomerListEmpty } from './CustomerListEmpty';
import { CustomerRow } from './CustomerRow';
import { useCustomerList } from './useCustomerList';

interface CustomerListProps {
  selection: Selection;
  onAdd: () => void;
}

export function CustomerList({
  selection,
  onAdd,
}: CustomerListProps): ReactNode {
  const list = useCustomerList();
  const toolbar = (
    <>
      <SearchField
        placeholder="Search customers"
        value={list.searchText}
        onChangeText={list.setSearchText}
      />
      <ChipRow>
        {list.filterCounts.map(({ filter, count }) => (
          <Chip
            key={filter.label}
            label={count > 0 ? `${filter.label} ${count}` : filter.label}
            isSelected={filter === list.selectedFilter}
            onPress={() => list.selectFilter(filter)}
          />
        ))}
      </ChipRow>
    </>
  );
  return (
    <Screen
      header={
        <TabHeader
          title="Customers"
          trailing={<AddButton label="New customer" onPress={onAdd} />}
        />
      }
      toolbar={!list.hasNoCustomers && toolbar}
    >
      <QueryList
        query={list.query}
        items={list.customers}
        getKey={customer => customer.id}
        renderItem={customer => (
          <CustomerRow
            customer={customer}
            isSelected={customer.id === selection.selectedId}
            onPress={() => selection.selectId(customer.id)}
          />
        )}
        empty={<CustomerListEmpty list={list} onAdd={onAdd} />}
      />
    </Screen>
  );
}
