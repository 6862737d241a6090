import type { SkipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { baseApi } from './baseApi';
import type { QueryState } from './QueryState';
import type { ApiRequest } from './sendRequest';

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  isLoadingMore: boolean;
  loadNextPage: () => void;
}

/** Turns a generated list endpoint into a hook that accumulates its pages. Call it once per endpoint. */
export function createPagedQueryHook<
  Arguments extends { cursor?: string },
  Item,
>(endpoint: {
  name: string;
  Types: { QueryArg: Arguments; ResultType: Page<Item> };
}): (queryArguments: Arguments | SkipToken) => PagedQueryState<Item> {
  let createRequest: (queryArguments: Arguments) => ApiRequest;
  baseApi.enhanceEndpoints({
    endpoints: {
      [endpoint.name]: (definition: { query: typeof createRequest }) => {
        createRequest = definition.query;
      },
    },
  });

  const pagedName = `${endpoint.name}Pages`;
  const pagedEndpoint = baseApi.injectEndpoints({
    endpoints: builder => ({
      [pagedName]: builder.infiniteQuery<Page<Item>, object, string>({
        infiniteQueryOptions: {
          initialPageParam: '',
          getNextPageParam: page => page.nextCursor,
        },
        query: ({ queryArg, pageParam }) =>
          createRequest({
            ...(queryArg as Arguments),
            cursor: pageParam || undefined,
          }),
      }),
    }),
  }).endpoints[pagedName];

  return function usePagedQuery(queryArguments) {
    const query = pagedEndpoint.useInfiniteQuery(queryArguments);
    const items = useMemo(
      () => query.currentData?.pages.flatMap(page => page.items),
      [query.currentData],
    );
    return {
      ...query,
      currentData: items,
      isLoadingMore: query.isFetchingNextPage,
      loadNextPage: () => {
        if (query.hasNextPage) {
          query.fetchNextPage();
        }
      },
    };
  };
}
