import type { ReactNode } from 'react';
import { Header, Screen, ScreenScroll, Skeleton } from '../../../design-system';

export function CatalogueScreen(): ReactNode {
  return (
    <Screen header={<Header title="Catalogue" />}>
      <ScreenScroll>
        <Skeleton />
      </ScreenScroll>
    </Screen>
  );
}
