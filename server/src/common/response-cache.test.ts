import { AsyncLocalStorage } from 'node:async_hooks';
import { setImmediate } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import { MAX_CONCURRENT_BUILD_COUNT, ResponseCache } from './response-cache.js';

const getEtag = async () => 'W/"1"';

it('builds a body once for concurrent requests', async () => {
  const cache = new ResponseCache(1_000);
  const resource = { getEtag, buildJson: vi.fn(async () => '{}') };

  await Promise.all([cache.getResponse(resource), cache.getResponse(resource)]);

  expect(resource.buildJson).toHaveBeenCalledOnce();
});

it('builds its own body when the build that it waited for fails', async () => {
  const cache = new ResponseCache(1_000);
  const failure = cache
    .getResponse({
      getEtag,
      buildJson: () => Promise.reject(new Error('Connection lost')),
    })
    .catch(() => undefined);

  const response = await cache.getResponse({
    getEtag,
    buildJson: async () => '{}',
  });

  await failure;
  expect(gunzipSync(response.gzippedBody!).toString()).toBe('{}');
});

describe('with more requests than MAX_CONCURRENT_BUILD_COUNT', () => {
  const etags = Array.from(
    { length: MAX_CONCURRENT_BUILD_COUNT + 2 },
    (_, index) => `W/"${index}"`,
  );

  it('queues the remaining builds', async () => {
    const cache = new ResponseCache(1_000);
    const buildJson = vi.fn(() => new Promise<string>(() => {}));

    for (const etag of etags) {
      void cache.getResponse({ getEtag: async () => etag, buildJson });
    }
    await setImmediate();

    expect(buildJson).toHaveBeenCalledTimes(MAX_CONCURRENT_BUILD_COUNT);
  });

  it("runs a queued build in its own request's transaction context", async () => {
    const cache = new ResponseCache(1_000);
    const context = new AsyncLocalStorage<string>();
    const buildJson = async () => context.getStore()!;

    const responses = await Promise.all(
      etags.map(etag =>
        context.run(etag, () =>
          cache.getResponse({ getEtag: async () => etag, buildJson }),
        ),
      ),
    );

    expect(
      responses.map(({ gzippedBody }) => gunzipSync(gzippedBody!).toString()),
    ).toEqual(etags);
  });
});
