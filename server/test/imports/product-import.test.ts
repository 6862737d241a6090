import { sql } from 'kysely';
import {
  importProducts,
  prepareImport,
  readProducts,
} from '../support/import-factories.js';
import { createTestProduct } from '../support/product-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const FULL_CSV = [
  'SKU,Name,Category,Unit,Pack size,Sold by weight,Weight,VAT,Allergens,Description,Active,Price',
  'FI-1,Salmon side,Fresh fish,side,Each,Y,1.4 kg,5%,Fish; Milk,Pin-boned,no,15.50',
].join('\n');

it('saves every field of a new product', async () => {
  const tenant = await createTestTenant(server);

  await importProducts(tenant, FULL_CSV);

  expect(await readProducts(tenant)).toMatchObject([
    {
      sku: 'FI-1',
      name: 'Salmon side',
      categoryName: 'Fresh fish',
      icon: 'fish',
      unit: 'side',
      packSize: 'Each',
      soldByWeight: true,
      nominalWeightKg: 1.4,
      vatRate: 5,
      allergens: ['fish', 'milk'],
      description: 'Pin-boned',
      active: false,
      unitPriceMinor: 1550,
    },
  ]);
});

it('changes nothing on a second import', async () => {
  const tenant = await createTestTenant(server);
  await importProducts(tenant, FULL_CSV);
  const productsBefore = await readProducts(tenant);

  const report = await importProducts(tenant, FULL_CSV);

  expect(report.unchanged.rowCount).toBe(1);
  expect(await readProducts(tenant)).toEqual(productsBefore);
});

it('adds a product once when two imports run concurrently', async () => {
  const tenant = await createTestTenant(server);

  const reports = await Promise.all([
    importProducts(tenant, FULL_CSV),
    importProducts(tenant, FULL_CSV),
  ]);

  expect(reports[0].added.rowCount + reports[1].added.rowCount).toBe(1);
});

it('previews a change without saving it', async () => {
  const tenant = await createTestTenant(server);
  await createTestProduct(tenant, { sku: 'DA-1', unitPriceMinor: 168 });
  const { url, mapping } = await prepareImport(tenant, 'SKU,Price\nda-1,1.75');

  const { body } = await tenant.staff.post(`${url}/preview`, mapping);

  expect(body.changed.rows).toMatchObject([
    { name: 'Whole milk', changes: [{ field: 'price', from: 168, to: 175 }] },
  ]);
  expect(await readProducts(tenant)).toMatchObject([{ unitPriceMinor: 168 }]);
});

it('saves no product when saving a price fails', async () => {
  const tenant = await createTestTenant(server);
  const { url, mapping } = await prepareImport(tenant, FULL_CSV);
  await sql`alter table price_list_items add check (supplier_id <> ${sql.lit(tenant.supplierId)})`.execute(
    server.database,
  );

  const response = await tenant.staff.post(`${url}/apply`, mapping);

  expect(response.status).toBe(500);
  expect(await readProducts(tenant)).toEqual([]);
});

it('keeps the current value for a blank cell', async () => {
  const tenant = await createTestTenant(server);
  const product = await createTestProduct(tenant, {
    sku: '1',
    allergens: ['milk'],
  });

  await importProducts(tenant, 'SKU,Name,Allergens,Price\n1,,,');

  expect(await readProducts(tenant)).toMatchObject([product]);
});

it('applies a default value only to new products', async () => {
  const tenant = await createTestTenant(server);
  await createTestProduct(tenant, { sku: '1', unit: 'bottle' });

  await importProducts(tenant, 'SKU,Name\n1,Milk\n2,Eggs', {
    defaultTextByField: { unit: 'tray', vatRate: '0' },
  });

  expect(await readProducts(tenant)).toMatchObject([
    { unit: 'bottle' },
    { unit: 'tray' },
  ]);
});

it('imports a new product whose unit is kg as loose goods', async () => {
  const tenant = await createTestTenant(server);

  await importProducts(tenant, 'SKU,Name,Unit\n1,Carrots,KG');

  expect(await readProducts(tenant)).toMatchObject([
    { unit: 'kg', soldByWeight: true, nominalWeightKg: 1 },
  ]);
});

it('creates one category for names that differ in case', async () => {
  const tenant = await createTestTenant(server);

  await importProducts(
    tenant,
    'SKU,Name,Category\n1,Milk,Dairy\n2,Cream,DAIRY',
  );

  expect(await readProducts(tenant)).toMatchObject([
    { categoryName: 'Dairy' },
    { categoryName: 'Dairy' },
  ]);
});

it('creates the price list that priceListName names', async () => {
  const tenant = await createTestTenant(server);

  await importProducts(tenant, 'SKU,Name,Price\n1,Milk,1.68', {
    priceListName: 'Trade',
  });

  const { body } = await tenant.staff.get('/price-lists');
  expect(body.items).toMatchObject([
    { name: 'Standard', pricedProductCount: 0 },
    { name: 'Trade', pricedProductCount: 1 },
  ]);
});

describe('skipped rows', () => {
  it.each([
    [',Eggs,7.40,,,', { code: 'missing_value', field: 'sku' }],
    ['2,,7.40,,,', { code: 'missing_value', field: 'name' }],
    [
      '2,Eggs,1.234,,,',
      { code: 'invalid_value', field: 'price', text: '1.234' },
    ],
    ['2,Eggs,0.125,,,', { code: 'invalid_value', field: 'price' }],
    [`${'9'.repeat(41)},Eggs,7.40,,,`, { code: 'too_long', field: 'sku' }],
    [
      '2,Mince,8,pack,yes,',
      { code: 'missing_value', field: 'nominalWeightKg' },
    ],
    ['2,Mince,8,kg,yes,2', { code: 'invalid_value', field: 'nominalWeightKg' }],
    ['2,Mince,1,234.50,pack,yes,2', { code: 'extra_cells' }],
  ])('reports %j and imports the other row', async (line, issue) => {
    const tenant = await createTestTenant(server);

    const report = await importProducts(
      tenant,
      `SKU,Name,Price,Unit,By weight,Weight\n1,Milk,1.68,,,\n${line}`,
    );

    expect(report.skipped.rows).toMatchObject([{ rowNumber: 3, issue }]);
    expect(await readProducts(tenant)).toMatchObject([{ sku: '1' }]);
  });

  it('reports both rows of a duplicate SKU', async () => {
    const tenant = await createTestTenant(server);

    const report = await importProducts(tenant, 'SKU,Name\nA1,Milk\na1,Eggs');

    expect(report.skipped.rows).toMatchObject([
      { rowNumber: 2, issue: { code: 'duplicate', otherRowNumber: 3 } },
      { rowNumber: 3, issue: { code: 'duplicate', otherRowNumber: 2 } },
    ]);
  });

  it('reports a SKU that may have lost its leading zeros', async () => {
    const tenant = await createTestTenant(server);
    await createTestProduct(tenant, { sku: '00123' });

    const report = await importProducts(tenant, 'SKU,Name\n123,Whole milk');

    expect(report.skipped.rows).toMatchObject([
      { issue: { code: 'ambiguous_match', text: '00123' } },
    ]);
  });

  it('counts blank rows, but not line breaks in a cell, in rowNumber', async () => {
    const tenant = await createTestTenant(server);

    const report = await importProducts(
      tenant,
      'Prices\n\nSKU,Name\n1,"Whole\nmilk"\n,\n2,',
    );

    expect(report.skipped.rows).toMatchObject([{ rowNumber: 6 }]);
  });
});
