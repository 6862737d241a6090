import type { DriverRun } from '../src/api/api.generated';
import { createTestDriverRun } from './factories/runFactories';
import { createFakeApi } from './fakeApi/createFakeApi';
import { launchSignedIn, pressControl, setOnline } from './renderApp';

export const NOT_STARTED = { status: 'planned', startedAt: null } as const;

export async function launchDriver(
  stopCount: number,
  overrides: Partial<DriverRun> = {},
) {
  const api = createFakeApi('driver');
  const run = createTestDriverRun(stopCount, overrides);
  api.data.runs.push(run);
  return { api, run, device: await launchSignedIn(api) };
}

export async function launchOfflineDriver(
  stopCount: number,
  overrides: Partial<DriverRun> = {},
) {
  const { api, run, device } = await launchDriver(stopCount, overrides);
  await setOnline(api, device, false);
  return { api, run, device };
}

export function openStop(number: number) {
  return pressControl(new RegExp(`^Stop ${number},`));
}

export async function completeStops(...numbers: number[]) {
  for (const number of numbers) {
    await openStop(number);
    await pressControl('Complete');
  }
}
