import {
  type BaseQueryFn,
  type CombinedState,
  createApi,
} from '@reduxjs/toolkit/query/react';
import type { AxiosInstance } from 'axios';
import { queryCacheRestored } from './apiActions';
import type { RequestError } from './requestError';
import { type ApiRequest, type Credentials, sendRequest } from './sendRequest';

export const CACHE_RETENTION_SECONDS = 14 * 24 * 60 * 60;

interface State {
  session: Credentials;
  api: { queries: Partial<Record<string, { data?: { etag?: string } }>> };
}

/** A response with an `etag` property is revalidated with If-None-Match. */
const baseQuery: BaseQueryFn<ApiRequest, unknown, RequestError> = async (
  request,
  queryApi,
) => {
  const { dispatch, signal, queryCacheKey = '' } = queryApi;
  const getState = queryApi.getState as () => State;
  const { httpClient } = queryApi.extra as { httpClient: AxiosInstance };
  const cachedData = getState().api.queries[queryCacheKey]?.data;
  const result = await sendRequest(
    { httpClient, dispatch, getState, signal },
    {
      ...request,
      headers: { 'If-None-Match': cachedData?.etag },
    },
  );
  if (result.error) {
    return { error: result.error };
  }
  return { data: result.status === 304 ? cachedData : (result.data ?? null) };
};

export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  // Unused data stays available for offline use, and is revalidated when it is next shown.
  keepUnusedDataFor: CACHE_RETENTION_SECONDS,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo(action) {
    if (queryCacheRestored.match(action)) {
      const state = {
        queries: action.payload.queries,
        mutations: {},
        provided: { tags: {}, keys: {} },
      };
      return state as CombinedState<{}, never, 'api'>;
    }
  },
});
