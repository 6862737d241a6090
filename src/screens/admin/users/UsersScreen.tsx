import type { ReactNode } from 'react';
import { Header, Screen, ScreenScroll, Skeleton } from '../../../design-system';

export function UsersScreen(): ReactNode {
  return (
    <Screen header={<Header title="Users" />}>
      <ScreenScroll>
        <Skeleton />
      </ScreenScroll>
    </Screen>
  );
}
