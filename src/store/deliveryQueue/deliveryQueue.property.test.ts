import { type AxiosAdapter, AxiosError } from 'axios';
import * as fc from 'fast-check';
import {
  createSignedInStore,
  enqueueCompletions,
  flushPromises,
} from '../../../test/deliveryQueueStore';
import { createTestDriverRun } from '../../../test/factories/runFactories';
import {
  createFakeApi,
  type FakeApi,
} from '../../../test/fakeApi/createFakeApi';
import { listReportedStopIds } from '../../../test/fakeApi/runRoutes';
import { createFakeDevice } from '../../../test/fakeDevice/createFakeDevice';
import { REQUEST_TIMEOUT_MS } from '../../api/sendRequest';
import { dataInvalidated } from '../connectionSlice';
import { MAX_RETRY_DELAY_MS } from './deliveryQueueListener';
import { selectUnsentDeliveryCount } from './deliveryQueueSlice';

const FAULTS = ['none', 'dropRequest', 'dropResponse', 'duplicate'] as const;
const STEPS = ['complete', 'restart', 'foreground', 'wait'] as const;

type Fault = (typeof FAULTS)[number];
type Step = (typeof STEPS)[number];

/** Applies one of `faults` to each request in turn, and then works normally. */
function createFaultyAdapter(api: FakeApi, faults: Fault[]): AxiosAdapter {
  const remainingFaults = [...faults];
  return async config => {
    const fault = remainingFaults.shift();
    if (fault === 'dropRequest') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    api.mode = fault === 'dropResponse' ? 'slow' : 'normal';
    if (fault === 'duplicate') {
      await api.adapter(config);
    }
    return api.adapter(config);
  };
}

async function runScenario(steps: Step[], faults: Fault[]) {
  const api = createFakeApi('driver');
  api.data.runs.push(
    createTestDriverRun(steps.filter(step => step === 'complete').length),
  );
  const device = createFakeDevice();
  const adapter = createFaultyAdapter(api, faults);
  let store = await createSignedInStore(api, device, adapter);
  let completedCount = 0;

  for (const step of steps) {
    if (step === 'complete') {
      completedCount += 1;
      await enqueueCompletions(store, completedCount);
    } else if (step === 'restart') {
      // Without its timers the previous store never resumes, like a killed process.
      jest.clearAllTimers();
      store = await createSignedInStore(api, device, adapter);
    } else if (step === 'foreground') {
      store.dispatch(dataInvalidated());
      await flushPromises();
    } else {
      await jest.advanceTimersByTimeAsync(10_000);
    }
  }
  await jest.advanceTimersByTimeAsync(
    faults.length * (REQUEST_TIMEOUT_MS + MAX_RETRY_DELAY_MS),
  );
  return { api, store };
}

it('records each delivery once, in order, under any drops, duplicates and restarts', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...STEPS), { minLength: 4, maxLength: 20 }),
      fc.array(fc.constantFrom(...FAULTS), { maxLength: 12 }),
      async (steps, faults) => {
        const { api, store } = await runScenario(steps, faults);

        expect(listReportedStopIds(api)).toEqual(
          api.data.runs[0].stops.map(stop => stop.id),
        );
        expect(selectUnsentDeliveryCount(store.getState())).toBe(0);
      },
    ),
    { seed: 20270112, numRuns: 100 },
  ));
