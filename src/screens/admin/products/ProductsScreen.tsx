import type { ReactNode } from 'react';
import { Header, Screen, ScreenScroll, Skeleton } from '../../../design-system';

export function ProductsScreen(): ReactNode {
  return (
    <Screen header={<Header title="Products" />}>
      <ScreenScroll>
        <Skeleton />
      </ScreenScroll>
    </Screen>
  );
}
