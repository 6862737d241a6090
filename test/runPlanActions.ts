import type { DeliveryConflict, RunPlan } from '../src/api/api.generated';
import { createTestRunPlan } from './factories/runFactories';
import { createFakeApi } from './fakeApi/createFakeApi';
import { launchSignedIn, pressControl } from './renderApp';

/** Signs in as staff and opens Runs from Admin. */
export async function openRunPlan(
  overrides: Partial<RunPlan> = {},
  conflicts: DeliveryConflict[] = [],
) {
  const api = createFakeApi('staff');
  const plan = createTestRunPlan(overrides);
  api.setHandler('GET /runs', () => plan);
  api.setHandler('GET /delivery-conflicts', () => ({ items: conflicts }));
  const device = await launchSignedIn(api);
  await pressControl('Admin');
  await pressControl(/^Runs,/);
  return { api, plan, device };
}

export async function openRun(overrides: Partial<RunPlan> = {}) {
  const result = await openRunPlan(overrides);
  await pressControl(/^Harbour run,/);
  return result;
}
