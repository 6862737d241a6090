import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { MAX_ROW_COUNT } from '../../src/imports/import-limits.js';
import {
  importProducts,
  readProducts,
  sendUpload,
} from '../support/import-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

const server = useTestServer();

/** Returns a workbook with a header row and then `rowsXml`, for cells that the writer cannot make. */
async function createWorkbook(rowsXml: string) {
  const entries = unzipSync(
    await writeExcelFile([['SKU', 'Name', 'Pack size']]).toBuffer(),
  );
  const sheetXml = strFromU8(entries[SHEET_PATH]).replace(
    '</sheetData>',
    `${rowsXml}</sheetData>`,
  );
  return Buffer.from(zipSync({ ...entries, [SHEET_PATH]: strToU8(sheetXml) }));
}

function createProductRowXml(rowNumber: number, extraCellXml = '') {
  return `<row r="${rowNumber}">
    <c r="A${rowNumber}"><v>${rowNumber}</v></c>
    <c r="B${rowNumber}" t="inlineStr"><is><t>Milk</t></is></c>
    ${extraCellXml}
  </row>`;
}

it.each([
  [123, '00000', '00123'],
  [123, '"AB-"00000', 'AB-00123'],
  [1_174_960_100, '0000\\ 000\\ 0000', '0117 496 0100'],
  [1_234, '#,##0', '1234'],
  [5.4, '0', '5.4'],
  [0, '0.00', '0'],
])(
  'reads the number %d with format %s as %s',
  async (value, format, expectedText) => {
    const tenant = await createTestTenant(server);
    const workbook = await writeExcelFile([[{ value, format }]]).toBuffer();

    const { body } = await sendUpload(tenant, workbook);

    expect(body.columns[0].samples).toEqual([expectedText]);
  },
);

it.each(
  Object.entries({
    'an error cell': () =>
      createWorkbook(createProductRowXml(2, '<c r="C2" t="e"><v>#N/A</v></c>')),
    'a failed formula': () =>
      createWorkbook(
        createProductRowXml(2, '<c r="C2" t="e"><f>NA()</f><v>#N/A</v></c>'),
      ),
    'an error that Excel saved as CSV': () => 'SKU,Name,Pack size\n2,Milk,#N/A',
  }),
)('reports the row of %s', async (_name, createContent) => {
  const tenant = await createTestTenant(server);

  const { skipped } = await importProducts(tenant, await createContent());

  expect(skipped.rows).toMatchObject([
    {
      rowNumber: 2,
      issue: { code: 'invalid_value', field: 'packSize', text: '#N/A' },
    },
  ]);
});

it('reads a sheet with a stray value in its last cell', async () => {
  const tenant = await createTestTenant(server);
  const lastRowXml = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';

  await importProducts(
    tenant,
    await createWorkbook(createProductRowXml(2) + lastRowXml),
  );

  expect(await readProducts(tenant)).toMatchObject([{ name: 'Milk' }]);
});

it('names the limit when a sheet has too many rows', async () => {
  const tenant = await createTestTenant(server);
  const rows = Array.from({ length: MAX_ROW_COUNT + 100 }, (_, index) =>
    createProductRowXml(index + 2),
  );

  const { body } = await sendUpload(
    tenant,
    await createWorkbook(rows.join('')),
  );

  expect(body.code).toBe('TOO_MANY_ROWS');
});

it('rejects a long sheet before it parses the workbook', async () => {
  const tenant = await createTestTenant(server);
  const sheetXml = '<row><c><v>1</v></c></row>'.repeat(2 * MAX_ROW_COUNT);
  const archiveWithoutWorkbook = zipSync({ [SHEET_PATH]: strToU8(sheetXml) });

  const { body } = await sendUpload(
    tenant,
    Buffer.from(archiveWithoutWorkbook),
  );

  expect(body.code).toBe('TOO_MANY_ROWS');
});
