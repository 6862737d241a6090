import { isFulfilled } from '@reduxjs/toolkit';
import { generatedApi } from '../../api/api.generated';
import { type CachedQuery, queryCacheRestored } from '../../api/apiActions';
import type { KeyValueStorage } from '../../device/KeyValueStorage';
import type { RootState, StartListening } from '../storeTypes';
import { QueryCacheStorage } from './QueryCacheStorage';

function selectActiveMembershipId({ session }: RootState): string | null {
  return session.status === 'signedIn' ? session.membershipId : null;
}

/** Keeps the query cache on the device, and holds only the chosen membership's data in memory. */
export function addQueryCacheListeners(
  startListening: StartListening,
  storage: KeyValueStorage,
): void {
  const cache = new QueryCacheStorage(storage);
  // What the device holds for the active membership, by cache key.
  let storedQueries: Partial<Record<string, CachedQuery>> = {};

  /** RTK Query keeps the identity of unchanged data, which then need not be serialised again. */
  async function storeQuery(
    membershipId: string,
    cacheKey: string,
    query: CachedQuery,
  ): Promise<void> {
    // A context switch during the write replaces `storedQueries`.
    const queries = storedQueries;
    if (queries[cacheKey]?.data === query.data) {
      await cache.writeMetadata(membershipId, cacheKey, query);
    } else {
      await cache.writeQuery(membershipId, cacheKey, query);
      queries[cacheKey] = query;
    }
  }

  startListening({
    predicate: (_action, state, previousState) =>
      selectActiveMembershipId(state) !==
      selectActiveMembershipId(previousState),
    async effect(
      _action,
      { cancelActiveListeners, dispatch, getState, pause },
    ) {
      cancelActiveListeners();
      // This also aborts requests in flight, so their responses never reach the next context.
      dispatch(generatedApi.util.resetApiState());
      const membershipId = selectActiveMembershipId(getState());
      if (membershipId) {
        // An unreadable cache must not block the app, which can fetch everything again.
        const queries = await pause(
          cache.readQueries(membershipId).catch(() => ({})),
        );
        storedQueries = { ...queries };
        dispatch(queryCacheRestored({ membershipId, queries }));
      }
    },
  });

  startListening({
    predicate: action => isFulfilled(action),
    async effect(action, { getState }) {
      const { queryCacheKey = '', originalArgs } =
        (
          action.meta as {
            arg?: {
              queryCacheKey?: string;
              originalArgs?: { search?: string };
            };
          }
        ).arg ?? {};
      const { api, session } = getState();
      const query = api.queries[queryCacheKey];
      // Each keystroke of a search is a query of its own, and would displace useful entries.
      if (
        query?.status === 'fulfilled' &&
        session.cacheMembershipId &&
        !originalArgs?.search
      ) {
        await storeQuery(session.cacheMembershipId, queryCacheKey, query);
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.session.memberships !== previousState.session.memberships,
    effect: (_action, { getState }) =>
      cache.deleteQueriesExcept(
        getState().session.memberships.map(({ id }) => id),
      ),
  });
}
