import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useMemo, useState } from 'react';
import type {
  SupplierUser,
  SupplierUserList,
} from '../../../api/api.generated';
import type { QueryState } from '../../../api/QueryState';
import { QueryList } from '../../../components/QueryList';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  Header,
  Screen,
  SearchField,
  type Selection,
} from '../../../design-system';
import { createTextSearch } from '../../../domain/textSearch';
import { getSearchableText, USER_FILTERS } from './userFilters';
import { UserRow } from './UserRow';
import { isInvitation } from './userStatuses';

interface UserListProps {
  query: QueryState<SupplierUserList>;
  selection: Selection;
}

function describeCounts(users: SupplierUser[]): string {
  const activeCount = users.filter(({ status }) => status === 'active').length;
  const invitedCount = users.filter(isInvitation).length;
  return invitedCount > 0
    ? `${activeCount} active · ${invitedCount} invited`
    : `${activeCount} active`;
}

export function UserList({ query, selection }: UserListProps): ReactNode {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(USER_FILTERS[0]);
  const users = query.currentData?.items;
  const searchUsers = useMemo(
    () => users && createTextSearch(users, getSearchableText),
    [users],
  );

  function openInvitationForm(): void {
    navigation.navigate('InviteUser');
  }

  const emptyState = searchText.trim() ? (
    <EmptyState
      icon={SearchX}
      title="No matching users"
      message="Try part of a name, an email or a customer."
    />
  ) : (
    <EmptyState
      icon={UsersRound}
      title={filter.emptyTitle}
      message={
        filter.emptyMessage ?? 'Invite customers, staff and drivers by email.'
      }
      action={
        filter.emptyMessage
          ? undefined
          : { label: 'Invite someone', onPress: openInvitationForm }
      }
    />
  );

  return (
    <Screen
      header={
        <Header
          title="Users"
          subtitle={users && describeCounts(users)}
          trailing={
            <Button
              label="Invite"
              icon={Plus}
              size="small"
              onPress={openInvitationForm}
            />
          }
        />
      }
      toolbar={
        <>
          <SearchField
            placeholder="Search users"
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipRow>
            {USER_FILTERS.map(option => (
              <Chip
                key={option.label}
                label={option.label}
                isSelected={option === filter}
                onPress={() => setFilter(option)}
              />
            ))}
          </ChipRow>
        </>
      }
    >
      <QueryList
        query={query}
        items={searchUsers?.(searchText).filter(filter.includesUser)}
        getKey={user => user.id}
        renderItem={user => (
          <UserRow
            user={user}
            isSelected={user.id === selection.selectedId}
            onPress={() => selection.selectId(user.id)}
          />
        )}
        empty={emptyState}
      />
    </Screen>
  );
}
