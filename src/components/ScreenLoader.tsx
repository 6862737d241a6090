import type { ReactNode } from 'react';
import type { QueryState } from '../api/QueryState';
import {
  Header,
  Screen,
  ScreenNoticeContext,
  ScreenScroll,
} from '../design-system';
import { useRevalidation } from '../hooks/useRevalidation';
import { QueryPlaceholder } from './QueryView';
import { useCachedDataNotice } from './useCachedDataNotice';

interface ScreenLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Returns a Screen. */
  children: (data: Data) => ReactNode;
}

/** The loading, error and offline states of a screen that cannot render without its data. */
export function ScreenLoader<Data>({
  title,
  query,
  children,
}: ScreenLoaderProps<Data>): ReactNode {
  useRevalidation(query);
  const notice = useCachedDataNotice(query);
  if (query.currentData !== undefined) {
    return (
      <ScreenNoticeContext value={notice}>
        {children(query.currentData)}
      </ScreenNoticeContext>
    );
  }
  return (
    <Screen header={<Header title={title} />}>
      <ScreenScroll>
        <QueryPlaceholder query={query} />
      </ScreenScroll>
    </Screen>
  );
}
