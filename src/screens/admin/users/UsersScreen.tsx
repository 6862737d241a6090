import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { ListDetailLayout, useSelection } from '../../../design-system';
import { UserDetail } from './UserDetail';
import { UserList } from './UserList';
import { useUsersQuery } from './useUsersQuery';

export function UsersScreen(): ReactNode {
  const selection = useSelection();
  const query = useUsersQuery();
  // A selected invitation leaves the list when it is accepted or revoked, which closes its pane.
  const selectedUser = query.currentData?.items.find(
    ({ id }) => id === selection.selectedId,
  );
  return (
    <ListDetailLayout
      selection={{ ...selection, selectedId: selectedUser?.id ?? null }}
      list={<UserList query={query} selection={selection} />}
      renderDetail={() => selectedUser && <UserDetail user={selectedUser} />}
      placeholder={{
        icon: UsersRound,
        title: 'Choose a user',
        message: 'Resend their invitation, or disable their access.',
      }}
    />
  );
}
