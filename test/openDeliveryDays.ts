import type { ScheduledDay } from '../src/api/api.generated';
import {
  createTestSchedule,
  SCHEDULE_NOW,
} from './factories/scheduleFactories';
import { createFakeApi } from './fakeApi/createFakeApi';
import { launchSignedIn, pressControl } from './renderApp';

/** Signs in as staff at SCHEDULE_NOW and opens Delivery days. */
export async function openDeliveryDays(tuesday: Partial<ScheduledDay> = {}) {
  jest.setSystemTime(SCHEDULE_NOW);
  const api = createFakeApi('staff');
  api.setHandler('GET /delivery-schedule', () => createTestSchedule(tuesday));
  await launchSignedIn(api);
  await pressControl('Admin');
  await pressControl(/^Delivery days/);
  return api;
}
