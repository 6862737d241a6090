import type { ReactNode } from 'react';
import { Header, Screen, ScreenScroll, Skeleton } from '../../../design-system';

export function DayScreen(): ReactNode {
  return (
    <Screen header={<Header title="Day" />}>
      <ScreenScroll>
        <Skeleton />
      </ScreenScroll>
    </Screen>
  );
}
