import type { ReactNode } from 'react';
import type { QueryState } from '../api/QueryState';
import { Header, Screen, ScreenScroll } from '../design-system';
import { useRevalidation } from '../hooks/useRevalidation';
import { QueryPlaceholder } from './QueryView';

interface ScreenLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Returns a Screen. */
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton or an error in place of a screen that cannot render without its data. */
export function ScreenLoader<Data>({
  title,
  query,
  children,
}: ScreenLoaderProps<Data>): ReactNode {
  useRevalidation(query);
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  return (
    <Screen header={<Header title={title} />}>
      <ScreenScroll>
        <QueryPlaceholder query={query} />
      </ScreenScroll>
    </Screen>
  );
}
