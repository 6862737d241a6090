import {
  createSignedInStore,
  enqueueCompletions,
  flushPromises,
  signInStore,
} from '../../../test/deliveryQueueStore';
import { createTestMembership } from '../../../test/factories/profileFactories';
import { createTestDriverRun } from '../../../test/factories/runFactories';
import {
  createFakeApi,
  type FakeApi,
} from '../../../test/fakeApi/createFakeApi';
import { FakeApiError } from '../../../test/fakeApi/FakeApiServer';
import {
  listReportedStopIds,
  recordReport,
} from '../../../test/fakeApi/runRoutes';
import { createFakeDevice } from '../../../test/fakeDevice/createFakeDevice';
import { serverClockMeasured } from '../../api/apiActions';
import { CACHE_RETENTION_SECONDS } from '../../api/baseApi';
import { dataInvalidated } from '../connectionSlice';
import { contextChosen, signedOut } from '../session/sessionSlice';
import { MAX_RETRY_DELAY_MS } from './deliveryQueueListener';
import { selectUnsentDeliveryCount } from './deliveryQueueSlice';

const COMPLETE_ROUTE = 'POST /stops/:id/complete';

async function createDriverStore(mode: FakeApi['mode'] = 'normal') {
  const api = createFakeApi('driver');
  api.data.runs.push(createTestDriverRun(3));
  api.mode = mode;
  const device = createFakeDevice();
  return { api, device, store: await createSignedInStore(api, device) };
}

/** Answers the first request for `stopId` with `error`. */
function failOnce(api: FakeApi, stopId: string, error: FakeApiError) {
  let hasFailed = false;
  api.setHandler(COMPLETE_ROUTE, request => {
    if (request.params.id === stopId && !hasFailed) {
      hasFailed = true;
      throw error;
    }
    return recordReport(api.data, request, 'delivered');
  });
}

it('raises attempts without limit while the network is unreachable', async () => {
  const { store } = await createDriverStore('unreachable');
  await enqueueCompletions(store, 1);

  await jest.advanceTimersByTimeAsync(100 * MAX_RETRY_DELAY_MS);

  const [item] = store.getState().deliveryQueue.items;
  expect(item.status).toBe('pending');
  expect(item.attempts).toBeGreaterThan(100);
});

it.each([408, 429, 500, 503])(
  'resumes in order after a delay following a %i',
  async status => {
    const { api, store } = await createDriverStore();
    failOnce(api, 'stop-1', new FakeApiError(status));
    await enqueueCompletions(store, 1, 2);
    expect(listReportedStopIds(api)).toEqual([]);

    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(listReportedStopIds(api)).toEqual(['stop-1', 'stop-2']);
  },
);

it('replays at once when the app returns to the foreground', async () => {
  const { api, store } = await createDriverStore('unreachable');
  await enqueueCompletions(store, 1);
  api.mode = 'normal';

  store.dispatch(dataInvalidated());
  await flushPromises();

  expect(listReportedStopIds(api)).toEqual(['stop-1']);
});

it('records a delivery once when its response is lost', async () => {
  const { api, store } = await createDriverStore('slow');
  await enqueueCompletions(store, 1);
  api.mode = 'normal';

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(api.getRequests(COMPLETE_ROUTE)).toHaveLength(2);
  expect(listReportedStopIds(api)).toEqual(['stop-1']);
});

it('flags a rejected item between two good ones, and records those', async () => {
  const { api, store } = await createDriverStore('unreachable');
  await enqueueCompletions(store, 1, 2, 3);
  failOnce(api, 'stop-2', new FakeApiError(409, 'ORDER_NOT_APPROVED'));
  api.mode = 'normal';

  await jest.advanceTimersByTimeAsync(2 * MAX_RETRY_DELAY_MS);

  expect(listReportedStopIds(api)).toEqual(['stop-1', 'stop-3']);
  expect(store.getState().deliveryQueue.items[1].status).toBe('rejected');
});

it('replays under the recording membership after a context switch', async () => {
  const { api, store } = await createDriverStore('unreachable');
  await enqueueCompletions(store, 1);
  const { id: membershipId } = createTestMembership('staff');
  store.dispatch(contextChosen({ membershipId, siteId: null }));
  api.mode = 'normal';

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(api.getRequests(COMPLETE_ROUTE)).toMatchObject([
    { headers: { 'X-Membership-Id': 'membership-driver' } },
  ]);
});

it('pauses when the session expires', async () => {
  const { api, store } = await createDriverStore();
  failOnce(api, 'stop-1', new FakeApiError(401, 'UNAUTHENTICATED'));

  await enqueueCompletions(store, 1);
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(listReportedStopIds(api)).toEqual([]);
});

it('resumes after sign-in when the session had expired', async () => {
  const { api, store } = await createDriverStore();
  failOnce(api, 'stop-1', new FakeApiError(401, 'UNAUTHENTICATED'));
  await enqueueCompletions(store, 1);
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  await signInStore(store, api);

  expect(listReportedStopIds(api)).toEqual(['stop-1']);
});

describe('with a pending item of the previous user', () => {
  async function signInOtherUser() {
    const { api, store } = await createDriverStore('unreachable');
    const otherApi = createFakeApi('driver');
    otherApi.data.profile.user.id = 'user-2';
    await enqueueCompletions(store, 1);
    store.dispatch(signedOut());
    api.mode = 'normal';
    await signInStore(store, otherApi);
    return { api, store };
  }

  it('neither sends nor counts it', async () => {
    const { api, store } = await signInOtherUser();

    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(listReportedStopIds(api)).toEqual([]);
    expect(selectUnsentDeliveryCount(store.getState())).toBe(0);
  });

  it('sends it when that user signs in again', async () => {
    const { api, store } = await signInOtherUser();
    store.dispatch(signedOut());

    await signInStore(store, api);

    expect(listReportedStopIds(api)).toEqual(['stop-1']);
  });
});

it("sends the time of recording, corrected for the device's clock", async () => {
  const { api, store } = await createDriverStore('unreachable');
  store.dispatch(
    serverClockMeasured({ skewMs: 5 * 60_000, utcOffsetMinutes: 0 }),
  );
  await enqueueCompletions(store, 1);
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  api.mode = 'normal';

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(api.data.runs[0].stops[0].completedAt).toMatch(/^2027-01-11T21:05:00/);
});

it('deletes only sent items once the cache retention has passed', async () => {
  const { api, device, store } = await createDriverStore();
  await enqueueCompletions(store, 1);
  api.mode = 'unreachable';
  await enqueueCompletions(store, 2);
  jest.setSystemTime(Date.now() + CACHE_RETENTION_SECONDS * 1000);

  const restartedStore = await createSignedInStore(api, device);

  expect(restartedStore.getState().deliveryQueue.items).toMatchObject([
    { stopId: 'stop-2' },
  ]);
});

it('reads the queue again after a failed read', async () => {
  const { api, device, store } = await createDriverStore('unreachable');
  await enqueueCompletions(store, 1);
  store.dispatch(signedOut());
  api.mode = 'normal';
  const getMany = jest
    .spyOn(device.storage, 'getMany')
    .mockRejectedValue(new Error('I/O error'));
  await signInStore(store, api);
  getMany.mockRestore();

  store.dispatch(dataInvalidated());
  await flushPromises();

  expect(listReportedStopIds(api)).toEqual(['stop-1']);
});
