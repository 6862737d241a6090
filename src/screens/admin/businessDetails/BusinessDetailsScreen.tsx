import type { ReactNode } from 'react';
import { Header, Screen, ScreenScroll, Skeleton } from '../../../design-system';

export function BusinessDetailsScreen(): ReactNode {
  return (
    <Screen header={<Header title="BusinessDetails" />}>
      <ScreenScroll>
        <Skeleton />
      </ScreenScroll>
    </Screen>
  );
}
