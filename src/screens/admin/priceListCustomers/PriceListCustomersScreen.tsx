import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { QueryList } from '../../../components/QueryList';
import {
  ActionBar,
  Avatar,
  Button,
  ChoiceRow,
  EmptyState,
  Header,
  OptionDialog,
  Screen,
  SearchField,
  SegmentedControl,
  useIsNarrow,
} from '../../../design-system';
import { formatCount } from '../../../domain/quantities';
import { createTextSearch } from '../../../domain/textSearch';
import type { ScreenProps } from '../../../navigation/routeParams';
import { useCustomerAssignment } from './useCustomerAssignment';

const GROUPS = [
  { value: 'assigned', label: 'On this list' },
  { value: 'other', label: 'On other lists' },
] as const;

const EMPTY_STATES = {
  assigned: {
    icon: Users,
    title: 'No customers on this list',
    message: 'Choose some from “On other lists” to move them here.',
  },
  other: {
    icon: Users,
    title: 'No customers on other lists',
    message: 'Add customers in the Customers tab.',
  },
  search: {
    icon: SearchX,
    title: 'No matching customers',
    message: 'Try another name.',
  },
};

export function PriceListCustomersScreen({
  route,
}: ScreenProps<'PriceListCustomers'>): ReactNode {
  const { priceListId, priceListName } = route.params;
  const assignment = useCustomerAssignment(priceListId);
  const { group, customers, checkedIds, moveCustomers } = assignment;
  const [searchText, setSearchText] = useState('');
  const [isChoosingList, setIsChoosingList] = useState(false);
  const buttonSize = useIsNarrow() ? 'small' : undefined;
  const matches =
    customers && createTextSearch(customers, ({ name }) => name)(searchText);
  const checkedLabel = formatCount(checkedIds.length, 'customer');
  const moveAction =
    group === 'other'
      ? {
          label: `Move ${checkedLabel} to this list`,
          onPress: () =>
            moveCustomers({ id: priceListId, name: priceListName }),
        }
      : {
          label: `Move ${checkedLabel} to another list`,
          onPress: () => setIsChoosingList(true),
        };

  return (
    <Screen
      header={
        <Header title={priceListName} subtitle="Choose customers to move" />
      }
      toolbar={
        <>
          <SegmentedControl
            label="Customers"
            options={GROUPS}
            value={group}
            onChange={assignment.selectGroup}
          />
          <SearchField
            placeholder="Search customers"
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
      footer={
        checkedIds.length > 0 && (
          <>
            <ErrorBanner error={assignment.error} />
            <ActionBar>
              <Button
                fill
                size={buttonSize}
                isLoading={assignment.isSaving}
                {...moveAction}
              />
            </ActionBar>
          </>
        )
      }
    >
      <QueryList
        query={assignment.query}
        items={matches}
        getKey={customer => customer.id}
        renderItem={customer => (
          <ChoiceRow
            role="checkbox"
            title={customer.name}
            subtitle={customer.archived ? 'Archived' : customer.priceListName}
            leading={<Avatar name={customer.name} />}
            isChecked={checkedIds.includes(customer.id)}
            onPress={() => assignment.toggleCustomer(customer.id)}
          />
        )}
        empty={<EmptyState {...EMPTY_STATES[searchText ? 'search' : group]} />}
      />
      {isChoosingList && (
        <OptionDialog
          title="Move to"
          options={assignment.otherPriceLists.map(priceList => ({
            value: priceList,
            label: priceList.name,
          }))}
          onSelect={moveCustomers}
          onClose={() => setIsChoosingList(false)}
        />
      )}
    </Screen>
  );
}
