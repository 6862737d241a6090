import type { ReactNode } from 'react';
import { Header, Screen, ScreenScroll, Skeleton } from '../../../design-system';

export function RunsScreen(): ReactNode {
  return (
    <Screen header={<Header title="Runs" />}>
      <ScreenScroll>
        <Skeleton />
      </ScreenScroll>
    </Screen>
  );
}
