import type { Page } from '@playwright/test';
import {
  expectText,
  openAdmin,
  pressButton,
  selectRadio,
} from './support/actions';
import { test } from './support/fixtures';

const PRODUCTS_CSV = `Code,Description,Category,Unit,VAT,Price
DA-001,Whole milk,Dairy,bottle,0%,1.75
DA-920,Kefir,Dairy,bottle,0%,2.20
DA-921,Labneh,Dairy,tub,0%,4.00
DA-922,Ricotta,Dairy,tub,17.5%,3.10`;

const CUSTOMERS_CSV = `Customer,Contact,Site,Address,Town,Postcode
The Lamplighters,Ruth Adeyemi,Shirehampton,3 Station Road,Bristol,BS11 9XA
Gorge Coffee,Tom Reilly,Clifton,18 The Mall,Bristol,BS8 4DR
Gorge Coffee,Tom Reilly,Bedminster,52 North Street,Bristol,none`;

async function chooseCsvFile(
  page: Page,
  content: string,
  name = 'Spring prices.csv',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

test('product import', async ({ page, recorder }) => {
  await openAdmin(page);
  await pressButton(page, /^Import products/);
  await recorder.captureState('import-file');
  await recorder.captureSavingStates('import-file', () =>
    chooseCsvFile(page, PRODUCTS_CSV),
  );
  await chooseCsvFile(page, '');
  await expectText(page, 'can’t be read');
  await recorder.captureState('import-file-rejected');
  await chooseCsvFile(page, PRODUCTS_CSV);
  await expectText(page, 'Match the columns');
  await recorder.captureState('import-columns');
  await recorder.captureDialog('import-columns-dialog', /^Category/);
  await recorder.captureSavingStates('import-columns', 'Preview');
  await pressButton(page, 'Preview');
  await recorder.captureState('import-preview');
  await selectRadio(page, /^Skipped/);
  await recorder.captureSavingStates('import-preview', /^Import \d/);
  await pressButton(page, /^Import \d/);
  await recorder.captureState('import-result');
});

test('customer import', async ({ page, recorder }) => {
  await openAdmin(page);
  await pressButton(page, /^Import customers/);
  await recorder.captureState('customer-import-file');
  await chooseCsvFile(page, CUSTOMERS_CSV, 'Customers.csv');
  await expectText(page, 'Match the columns');
  await recorder.captureState('customer-import-columns');
  await pressButton(page, 'Preview');
  await recorder.captureState('customer-import-preview');
  await selectRadio(page, /^Changed/);
  await recorder.captureState('customer-import-preview-empty');
  await pressButton(page, /^Import \d/);
  await recorder.captureState('customer-import-result');
});
