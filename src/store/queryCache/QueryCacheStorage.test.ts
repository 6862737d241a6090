import { createFakeStorage } from '../../../test/fakeDevice/createFakeStorage';
import { CACHE_RETENTION_SECONDS } from '../../api/baseApi';
import { QueryCacheStorage } from './QueryCacheStorage';

const CACHE_KEY = 'listOrders({"filter":"all"})';
const LARGE_TEXT = '€🥩'.repeat(600_000);

function createCache() {
  const storage = createFakeStorage();
  return { storage, cache: new QueryCacheStorage(storage) };
}

function createQuery(data = 'orders', ageMs = 0) {
  return { data, fulfilledTimeStamp: Date.now() - ageMs };
}

it("returns only the requested membership's queries", async () => {
  const { cache } = createCache();
  await cache.writeQuery('first', CACHE_KEY, createQuery('first data'));
  await cache.writeQuery('second', CACHE_KEY, createQuery('second data'));

  expect(await cache.readQueries('first')).toEqual({
    [CACHE_KEY]: createQuery('first data'),
  });
});

it('splits a large query into rows under 2 MB', async () => {
  const { cache, storage } = createCache();

  await cache.writeQuery(
    'first',
    CACHE_KEY,
    createQuery('€'.repeat(2_000_000)),
  );

  const rows = Object.values(await storage.getMany(await storage.getAllKeys()));
  expect(Math.max(...rows.map(row => Buffer.byteLength(row)))).toBeLessThan(
    2_000_000,
  );
});

it('restores a large query from rows that were stored as UTF-8', async () => {
  const { cache, storage } = createCache();
  await cache.writeQuery('first', CACHE_KEY, createQuery(LARGE_TEXT));
  for (const key of await storage.getAllKeys()) {
    await storage.setItem(
      key,
      Buffer.from(await storage.getItem(key)).toString(),
    );
  }

  const queries = await cache.readQueries('first');

  expect(queries[CACHE_KEY].data === LARGE_TEXT).toBe(true);
});

it('ignores the leftover rows of a query that became smaller', async () => {
  const { cache } = createCache();
  await cache.writeQuery('first', CACHE_KEY, createQuery(LARGE_TEXT));

  await cache.writeQuery('first', CACHE_KEY, createQuery());

  expect(await cache.readQueries('first')).toEqual({
    [CACHE_KEY]: createQuery(),
  });
});

it('keeps the data of a query when its age is renewed', async () => {
  const { cache } = createCache();
  await cache.writeQuery('first', CACHE_KEY, createQuery('orders', 60_000));

  await cache.writeMetadata('first', CACHE_KEY, createQuery('orders'));

  expect(await cache.readQueries('first')).toEqual({
    [CACHE_KEY]: createQuery('orders'),
  });
});

it('deletes a query that is older than the retention period', async () => {
  const { cache, storage } = createCache();
  await cache.writeQuery(
    'first',
    CACHE_KEY,
    createQuery('orders', CACHE_RETENTION_SECONDS * 1000),
  );

  expect(await cache.readQueries('first')).toEqual({});
  expect(await storage.getAllKeys()).toEqual([]);
});

it('keeps the 200 newest queries', async () => {
  const { cache } = createCache();
  for (let ageMs = 200; ageMs >= 0; ageMs -= 1) {
    await cache.writeQuery(
      'first',
      `age-${ageMs}`,
      createQuery('orders', ageMs),
    );
  }

  const cacheKeys = Object.keys(await cache.readQueries('first'));

  expect(cacheKeys).toHaveLength(200);
  expect(cacheKeys).not.toContain('age-200');
});

it('ignores format version 2, whose records have no revision', async () => {
  const { cache, storage } = createCache();
  await storage.setMany({
    'queryCache:2:first:0:getBusinessDetails(undefined)': JSON.stringify({
      fulfilledTimeStamp: Date.now(),
    }),
    'queryCache:2:first:1:getBusinessDetails(undefined)': JSON.stringify({
      name: 'Harbour Foods',
    }),
  });

  expect(await cache.readQueries('first')).toEqual({});
});

it('deletes other memberships and format versions, and no unrelated key', async () => {
  const { cache, storage } = createCache();
  await cache.writeQuery('kept', CACHE_KEY, createQuery());
  await storage.setItem('persist:preferences', '{}');
  const expectedKeys = await storage.getAllKeys();
  await cache.writeQuery('removed', CACHE_KEY, createQuery());
  await storage.setItem(`queryCache:0:kept:0:${CACHE_KEY}`, '{}');

  await cache.deleteQueriesExcept(['kept']);

  expect(await storage.getAllKeys()).toEqual(expectedKeys);
});
