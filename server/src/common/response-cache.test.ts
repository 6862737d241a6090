import { gunzipSync } from 'node:zlib';
import { ResponseCache } from './response-cache.js';

const getEtag = async () => 'W/"1"';

it('builds a body once for concurrent requests', async () => {
  const cache = new ResponseCache(1_000);
  const resource = { getEtag, buildJson: vi.fn(async () => ['{}']) };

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
    buildJson: async () => ['{}'],
  });

  await failure;
  expect(gunzipSync(response.gzippedBody!).toString()).toBe('{}');
});
