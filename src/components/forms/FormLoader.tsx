import type { ReactNode } from 'react';
import type { QueryState } from '../../api/QueryState';
import { Header, Screen, ScreenScroll } from '../../design-system';
import { useRevalidation } from '../../hooks/useRevalidation';
import { QueryPlaceholder } from '../QueryView';

interface FormLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Returns a FormScreen. */
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton or an error until a form's initial values have loaded. */
export function FormLoader<Data>({
  title,
  query,
  children,
}: FormLoaderProps<Data>): ReactNode {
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
