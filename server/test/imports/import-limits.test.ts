import { zipSync } from 'fflate';
import sharp from 'sharp';
import writeExcelFile from 'write-excel-file/node';
import { MAX_JSON_BODY_BYTES } from '../../src/common/limits.js';
import {
  MAX_FILE_BYTES,
  MAX_LISTED_ROW_COUNT,
  MAX_ROW_COUNT,
  MAX_UNZIPPED_BYTES,
} from '../../src/imports/import-limits.js';
import {
  importProducts,
  prepareImport,
  readProducts,
  sendUpload,
} from '../support/import-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function createCsv(rowCount: number) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `P${index},${'x'.repeat(80)},1.50`,
  );
  return ['SKU,Name,Price', ...rows].join('\n');
}

it('accepts MAX_ROW_COUNT rows in a body above MAX_JSON_BODY_BYTES', async () => {
  const tenant = await createTestTenant(server);

  const { body } = await sendUpload(tenant, createCsv(MAX_ROW_COUNT));

  expect(body.rowCount).toBe(MAX_ROW_COUNT);
});

it('keeps MAX_JSON_BODY_BYTES on other routes', async () => {
  const { staff } = await createTestTenant(server);

  const response = await staff.post('/price-lists', {
    name: 'x'.repeat(MAX_JSON_BODY_BYTES),
  });

  expect(response.status).toBe(413);
});

it('names the limit when a file has too many rows', async () => {
  const tenant = await createTestTenant(server);

  const { body } = await sendUpload(tenant, createCsv(MAX_ROW_COUNT + 1));

  expect(body).toMatchObject({
    code: 'TOO_MANY_ROWS',
    details: { count: 50_000 },
  });
});

it('returns 413 for a file above MAX_FILE_BYTES', async () => {
  const tenant = await createTestTenant(server);

  const response = await sendUpload(tenant, 'x'.repeat(MAX_FILE_BYTES + 1));

  expect(response.status).toBe(413);
});

it('saves 5,000 rows and lists the first MAX_LISTED_ROW_COUNT', async () => {
  const tenant = await createTestTenant(server);

  const { added } = await importProducts(tenant, createCsv(5_000));

  expect(added.rowCount).toBe(5_000);
  expect(added.rows).toHaveLength(MAX_LISTED_ROW_COUNT);
  expect(await readProducts(tenant)).toHaveLength(5_000);
});

it('rejects an archive that inflates beyond MAX_UNZIPPED_BYTES', async () => {
  const tenant = await createTestTenant(server);
  const archive = zipSync({
    'xl/sharedStrings.xml': new Uint8Array(MAX_UNZIPPED_BYTES + 1),
  });

  const { body } = await sendUpload(tenant, Buffer.from(archive));

  expect(body).toMatchObject({
    code: 'FILE_UNREADABLE',
    message: expect.stringContaining('Unzipped size'),
  });
});

it.each(
  Object.entries({
    'an empty file': () => '',
    'an unclosed quote': () => 'SKU,Name\n1,"Milk\n2,Eggs',
    'a picture': () =>
      sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
        .png()
        .toBuffer(),
    'an archive without a workbook': () =>
      Buffer.from(zipSync({ 'notes.txt': new Uint8Array(1) })),
    'a truncated workbook': async () =>
      (await writeExcelFile([['SKU', 'Name']]).toBuffer()).subarray(0, 500),
  }),
)('returns FILE_UNREADABLE for %s', async (_name, createContent) => {
  const tenant = await createTestTenant(server);

  const { body } = await sendUpload(tenant, await createContent());

  expect(body.code).toBe('FILE_UNREADABLE');
});

it.each([
  ['keeps an upload for 23 hours', '2027-01-12T20:00:00Z', 200],
  ['deletes an upload after 25 hours', '2027-01-12T22:00:00Z', 404],
])('%s', async (_name, now, expectedStatus) => {
  const tenant = await createTestTenant(server);
  const { url, mapping } = await prepareImport(tenant, createCsv(1));
  server.clock.setNow(now);

  await server.executeJob('delete-expired-import-files');

  const response = await tenant.staff.post(`${url}/preview`, mapping);
  expect(response.status).toBe(expectedStatus);
});
