import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../design-system';
import type { CustomerListState } from './useCustomerList';

export function CustomerListEmpty({
  list,
  onAdd,
}: {
  list: CustomerListState;
  onAdd: () => void;
}): ReactNode {
  const navigation = useNavigation();
  if (list.hasNoCustomers) {
    return (
      <EmptyState
        icon={UsersRound}
        title="No customers yet"
        message="Add the businesses you deliver to, one at a time or all at once."
        action={{ label: 'Add a customer', onPress: onAdd }}
        secondaryAction={{
          label: 'Import a spreadsheet',
          onPress: () => navigation.navigate('Import', { kind: 'customers' }),
        }}
      />
    );
  }
  if (list.searchText.trim()) {
    return (
      <EmptyState
        icon={SearchX}
        title="No customers match"
        message="Check the spelling, or look under another filter."
        action={{
          label: 'Show everyone',
          variant: 'secondary',
          onPress: () => list.setSearchText(''),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={UsersRound}
      title={list.selectedFilter.emptyTitle}
      message="Choose another filter to see your other customers."
    />
  );
}
