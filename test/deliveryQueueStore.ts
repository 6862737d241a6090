import axios, { type AxiosAdapter } from 'axios';
import type { DeviceServices } from '../src/device/DeviceServices';
import { type AppStore, createAppStore } from '../src/store/createAppStore';
import { enqueueDelivery } from '../src/store/deliveryQueue/deliveryQueueThunks';
import { signedIn } from '../src/store/session/sessionSlice';
import { TEST_TOKEN } from './fakeApi/authRoutes';
import type { FakeApi } from './fakeApi/createFakeApi';

/** Settles pending promises without reaching any retry delay. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(1);
}

export async function signInStore(store: AppStore, api: FakeApi) {
  store.dispatch(signedIn({ ...api.data.profile, token: TEST_TOKEN }));
  await flushPromises();
}

/** Returns the app's store, without any screen, signed in as the user of `api`. */
export async function createSignedInStore(
  api: FakeApi,
  device: DeviceServices,
  adapter: AxiosAdapter = api.adapter,
) {
  const store = createAppStore({
    device,
    httpClient: axios.create({ adapter }),
  });
  await flushPromises();
  await signInStore(store, api);
  return store;
}

export async function enqueueCompletions(
  store: AppStore,
  ...stopNumbers: number[]
) {
  for (const number of stopNumbers) {
    const line = {
      lineId: `line-${number}`,
      name: 'Whole milk',
      unit: 'bottle',
      approvedQty: 3,
      deliveredQty: 3,
    };
    await store.dispatch(
      enqueueDelivery({
        kind: 'complete',
        runId: 'run-1',
        stopId: `stop-${number}`,
        title: `Site ${number}`,
        payload: {
          lines: [line],
          comment: '',
          recipientName: '',
          signaturePath: null,
        },
      }),
    );
    await flushPromises();
  }
}
