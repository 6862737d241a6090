import { OutboxScreen } from '../../screens/driver/outbox/OutboxScreen';
import { DeliveryConflictsScreen } from '../../screens/staff/deliveryConflicts/DeliveryConflictsScreen';
import { RecordDeliveryScreen } from '../../screens/staff/recordDelivery/RecordDeliveryScreen';
import { AddStopsScreen } from '../../screens/staff/runs/AddStopsScreen';
import { RunsScreen } from '../../screens/staff/runs/RunsScreen';
import type { ScreenMap } from './ScreenMap';

export type RunRoutes = {
  Runs: { date: string } | undefined;
  AddStops: { date: string; runId: string };
  RecordDelivery: { stopId: string; orderId: string };
  DeliveryConflicts: undefined;
  Outbox: undefined;
};

export const runScreens: ScreenMap<RunRoutes> = {
  Runs: RunsScreen,
  AddStops: AddStopsScreen,
  RecordDelivery: RecordDeliveryScreen,
  DeliveryConflicts: DeliveryConflictsScreen,
  Outbox: OutboxScreen,
};
