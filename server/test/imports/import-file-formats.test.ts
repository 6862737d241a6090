import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';
import {
  importProducts,
  readProducts,
  sendUpload,
} from '../support/import-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const ROWS = [
  ['SKU', 'Name', 'Price', 'VAT rate'],
  ['001', 'Crème fraîche', '£5.40', '0%'],
  ['002', 'Oven, 12" stone', '£1,234.50', '20%'],
];

const EXPECTED_PRODUCTS = [
  { sku: '001', name: 'Crème fraîche', unitPriceMinor: 540, vatRate: 0 },
  { sku: '002', name: 'Oven, 12" stone', unitPriceMinor: 123_450, vatRate: 20 },
];

function formatCsv(rows = ROWS, delimiter = ',', lineEnding = '\n') {
  const quoteCell = (cell: string) =>
    cell.includes(delimiter) ? `"${cell.replaceAll('"', '""')}"` : cell;
  return rows.map(row => row.map(quoteCell).join(delimiter)).join(lineEnding);
}

it.each(
  Object.entries({
    commas: formatCsv(),
    semicolons: formatCsv(ROWS, ';'),
    tabs: formatCsv(ROWS, '\t'),
    'CRLF line endings': formatCsv(ROWS, ',', '\r\n'),
    'CR line endings': formatCsv(ROWS, ',', '\r'),
    'blank rows': formatCsv(ROWS, ',', '\n\n,,,\n'),
    'title rows': formatCsv([['Prices, January'], [], ...ROWS], ';'),
    'a repeated header': formatCsv([ROWS[0], ROWS[1], ROWS[0], ROWS[2]]),
    'other headings': formatCsv([
      [' item_code ', 'DESCRIPTION', 'Unit price (£)', 'vat %'],
      ...ROWS.slice(1),
    ]),
    'an extra column': formatCsv(ROWS.map(row => ['Shelf', ...row])),
    'a byte order mark': iconv.encode(formatCsv(), 'utf-8', { addBOM: true }),
    'Windows-1252 encoding': iconv.encode(formatCsv(), 'windows-1252'),
    'UTF-16 encoding': iconv.encode(formatCsv(ROWS, '\t'), 'utf-16'),
  }),
)('reads a CSV file with %s', async (_name, content) => {
  const tenant = await createTestTenant(server);

  const report = await importProducts(tenant, content);

  expect(report.skipped.rows).toEqual([]);
  expect(await readProducts(tenant)).toMatchObject(EXPECTED_PRODUCTS);
});

it.each(['£1 bag', 'Café', 'Pâté', 'Goat’s cheese'])(
  'reads "%s" in a one-row Windows-1252 file',
  async name => {
    const tenant = await createTestTenant(server);

    await importProducts(
      tenant,
      iconv.encode(`SKU,Name\n1,${name}`, 'windows-1252'),
    );

    expect(await readProducts(tenant)).toMatchObject([{ name }]);
  },
);

it('detects UTF-8 whose first accent is at the end of a long file', async () => {
  const tenant = await createTestTenant(server);
  const content = `SKU,Name,Pack\n${'1,Whole milk,\n'.repeat(40_000)}2,Butter,Pâté`;

  const { body } = await sendUpload(tenant, content);

  expect(body.columns[2].samples).toEqual(['Pâté']);
});

it('treats every row as data when it recognises no header', async () => {
  const tenant = await createTestTenant(server);

  const { body } = await sendUpload(
    tenant,
    '1;Mince, lean;pack\n2;Eggs, large;tray',
  );

  expect(body).toMatchObject({ headerRowNumber: null, rowCount: 2 });
  expect(body.columns[1].samples).toEqual(['Mince, lean', 'Eggs, large']);
});

describe('XLSX', () => {
  function createWorkbook() {
    return writeExcelFile([
      { sheet: 'Cover', data: [['Price list']] },
      {
        sheet: 'Products',
        data: [
          ['Prices from January'],
          [],
          ROWS[0],
          ['001', 'Crème fraîche', 5.3 + 0.1, 0],
          ['002', 'Oven, 12" stone', 1234.5, { value: 0.2, format: '0%' }],
        ],
      },
    ]).toBuffer();
  }

  it('reads the sheet that has the headings', async () => {
    const tenant = await createTestTenant(server);

    await importProducts(tenant, await createWorkbook());

    expect(await readProducts(tenant)).toMatchObject(EXPECTED_PRODUCTS);
  });

  it('numbers rows as Excel does', async () => {
    const tenant = await createTestTenant(server);

    const report = await importProducts(tenant, await createWorkbook());

    expect(report.added.rows.map(row => row.rowNumber)).toEqual([4, 5]);
  });

  it('reads the sheet that sheetName names', async () => {
    const tenant = await createTestTenant(server);

    const { body } = await sendUpload(tenant, await createWorkbook(), {
      sheetName: 'Cover',
    });

    expect(body).toMatchObject({
      sheetNames: ['Cover', 'Products'],
      columns: [{ samples: ['Price list'] }],
    });
  });
});
