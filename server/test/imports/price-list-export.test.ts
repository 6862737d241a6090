import { parse } from 'csv-parse/sync';
import { importProducts } from '../support/import-factories.js';
import {
  createTestProduct,
  createWeighedProduct,
} from '../support/product-factories.js';
import {
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function exportPriceList({ staff, priceListId }: TestTenant): Promise<Buffer> {
  return getSuccessBody(staff.get(`/price-lists/${priceListId}/export`));
}

async function exportRecords(tenant: TestTenant) {
  return parse(await exportPriceList(tenant), { bom: true, columns: true });
}

it('writes UTF-8 with a byte order mark and CRLF line endings', async () => {
  const tenant = await createTestTenant(server);
  await createTestProduct(tenant, { sku: 'DA-4', name: 'Crème fraîche' });

  const csv = await exportPriceList(tenant);

  expect(csv.toString()).toBe(
    '\uFEFFSKU,Name,Category,Unit,Pack size,Sold by weight,Typical weight (kg),VAT rate,Price ex VAT (£)\r\n' +
      'DA-4,Crème fraîche,,bottle,,No,,0%,1.68\r\n',
  );
});

it.each([
  '00123',
  '5012345678900',
  '1E5',
  '1/2',
  'MAR1',
  'TRUE',
  '=A1',
  '+A1',
  '-A1',
  '@A1',
])('writes the SKU %s as a text constant', async sku => {
  const tenant = await createTestTenant(server);
  await createTestProduct(tenant, { sku });

  expect(await exportRecords(tenant)).toMatchObject([{ SKU: `="${sku}"` }]);
});

it('lists an unpriced product with a blank price', async () => {
  const tenant = await createTestTenant(server);
  await createTestProduct(tenant, { unitPriceMinor: null });

  expect(await exportRecords(tenant)).toMatchObject([
    { 'Price ex VAT (£)': '' },
  ]);
});

it('omits inactive products', async () => {
  const tenant = await createTestTenant(server);
  await createTestProduct(tenant, { active: false });

  expect(await exportRecords(tenant)).toEqual([]);
});

it('imports back unchanged', async () => {
  const tenant = await createTestTenant(server);
  await createTestProduct(tenant, { sku: '007', name: '="A"&B1', vatRate: 20 });
  await createTestProduct(tenant, {
    sku: '7',
    name: 'Żurek; 12", sour',
    unitPriceMinor: null,
  });
  await createWeighedProduct(tenant, {
    nominalWeightKg: 1.125,
    packSize: '1/2',
    unitPriceMinor: 123_400,
  });

  const report = await importProducts(tenant, await exportPriceList(tenant));

  expect(report.unchanged.rowCount).toBe(3);
});

it('imports a price that was edited in the export', async () => {
  const tenant = await createTestTenant(server);
  await createTestProduct(tenant, { unitPriceMinor: 168 });
  const csv = (await exportPriceList(tenant)).toString();

  const report = await importProducts(tenant, csv.replace(',1.68', ',1.75'));

  expect(report.changed.rows).toMatchObject([
    { changes: [{ field: 'price', to: 175 }] },
  ]);
});
