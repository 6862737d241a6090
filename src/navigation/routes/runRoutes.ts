import { OutboxScreen } from '../../screens/driver/outbox/OutboxScreen';
import { RunsScreen } from '../../screens/staff/runs/RunsScreen';
import type { ScreenMap } from './ScreenMap';

export type RunRoutes = {
  Runs: { date: string } | undefined;
  Outbox: undefined;
};

export const runScreens: ScreenMap<RunRoutes> = {
  Runs: RunsScreen,
  Outbox: OutboxScreen,
};
