import axios from 'axios';
import { sendRequest } from './sendRequest';

/** Sends a request that reports upload progress at each of `progressTimesMs`. */
async function sendSlowRequest(responseTimeMs, progressTimesMs = []) {
  function adapter(config) {
    progressTimesMs.forEach(timeMs =>
      setTimeout(config.onUploadProgress, timeMs),
    );
    return new Promise(resolve =>
      setTimeout(() => resolve({ status: 200, headers: {} }), responseTimeMs),
    );
  }
  const result = sendRequest(
    {
      httpClient: axios.create({ adapter }),
      dispatch: jest.fn(),
      getState: () => ({ session: { token: null, membershipId: null } }),
    },
    { url: '/imports', method: 'POST', body: {} },
  );
  await jest.advanceTimersByTimeAsync(responseTimeMs);
  return result;
}

it('accepts a response within 15 seconds', async () => {
  expect(await sendSlowRequest(14_999)).toMatchObject({ status: 200 });
});

it('times out after 15 seconds', async () => {
  expect(await sendSlowRequest(15_001)).toEqual({
    error: { code: 'REQUEST_TIMEOUT' },
  });
});

it('lets an upload continue while it makes progress', async () => {
  expect(await sendSlowRequest(30_000, [10_000, 20_000])).toMatchObject({
    status: 200,
  });
});

it('times out 15 seconds after an upload stalls', async () => {
  expect(await sendSlowRequest(25_001, [10_000])).toEqual({
    error: { code: 'REQUEST_TIMEOUT' },
  });
});
