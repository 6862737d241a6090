import { serializeInChunks } from './json-text.js';

it.each([0, 1, 150, 151, 1_000])('serializes %i rows as one object', length => {
  const items = Array.from({ length }, (_, index) => ({ index }));
  const jsonRows = items.map(item => JSON.stringify(item));

  const chunks = [...serializeInChunks({ etag: 'a' }, 'items', jsonRows)];

  expect(JSON.parse(chunks.join(''))).toEqual({ etag: 'a', items });
});
