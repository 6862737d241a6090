import { isFulfilled } from '@reduxjs/toolkit';
import { generatedApi } from '../../api/api.generated';
import { queryCacheRestored } from '../../api/apiActions';
import type { KeyValueStorage } from '../../device/KeyValueStorage';
import type { RootState, StartListening } from '../storeTypes';
import { QueryCacheStorage } from './QueryCacheStorage';

const MIN_REWRITE_INTERVAL_MS = 5 * 60_000;

/**
 * Returns a function that tells whether to store a result now. A result with an ETag is large, and
 * after a 304 only its age has changed, so it is rewritten at most once per interval.
 */
function createWriteThrottle(): (data: unknown) => boolean {
  const writeTimeByData = new WeakMap<object, number>();
  return function shouldWrite(data) {
    if (typeof data !== 'object' || data === null || !('etag' in data)) {
      return true;
    }
    const isDue =
      Date.now() - (writeTimeByData.get(data) ?? 0) >= MIN_REWRITE_INTERVAL_MS;
    if (isDue) {
      writeTimeByData.set(data, Date.now());
    }
    return isDue;
  };
}

function selectActiveMembershipId({ session }: RootState): string | null {
  return session.status === 'signedIn' ? session.membershipId : null;
}

/** Keeps the query cache on the device, and holds only the chosen membership's data in memory. */
export function addQueryCacheListeners(
  startListening: StartListening,
  storage: KeyValueStorage,
): void {
  const cache = new QueryCacheStorage(storage);
  const shouldWrite = createWriteThrottle();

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
        !originalArgs?.search &&
        shouldWrite(query.data)
      ) {
        await cache.writeQuery(session.cacheMembershipId, queryCacheKey, query);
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
