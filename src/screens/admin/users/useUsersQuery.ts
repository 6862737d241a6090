import { useIsFocused } from '@react-navigation/native';
import {
  generatedApi,
  type SupplierUserList,
  useListUsersQuery,
} from '../../../api/api.generated';
import type { QueryState } from '../../../api/QueryState';

const SENDING_POLL_INTERVAL_MS = 4_000;

/** Polls while an invitation's email is waiting to be sent. */
export function useUsersQuery(): QueryState<SupplierUserList> {
  const isFocused = useIsFocused();
  const { data } = generatedApi.endpoints.listUsers.useQueryState();
  const isSending = data?.items.some(({ status }) => status === 'sending');
  return useListUsersQuery(undefined, {
    pollingInterval: isFocused && isSending ? SENDING_POLL_INTERVAL_MS : 0,
  });
}
