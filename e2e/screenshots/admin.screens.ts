import type { Page } from '@playwright/test';
import {
  expectText,
  fillField,
  openAdmin,
  pressButton,
  pressFirstButton,
  selectRadio,
  waitForToastToClose,
} from './support/actions';
import { test } from './support/fixtures';

const PRODUCTS_CSV = `Code,Description,Category,Unit,VAT,Price
DA-001,Whole milk,Dairy,bottle,0%,1.75
DA-920,Kefir,Dairy,bottle,0%,2.20
DA-921,Labneh,Dairy,tub,0%,4.00
DA-922,Ricotta,Dairy,tub,17.5%,3.10`;

async function chooseCsvFile(page: Page, content: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({
    name: 'Spring prices.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

test('admin home and business details', async ({ page, recorder }) => {
  await openAdmin(page);
  await recorder.captureState('admin');
  await recorder.captureQueryStates('business-details', () =>
    pressButton(page, /^Business details/),
  );
  await recorder.captureState(
    'business-details-end',
    page.getByText('Getting paid'),
  );
  await fillField(page, 'Postcode', 'none');
  await pressButton(page, 'Save details');
  await recorder.captureState('business-details-field-errors');
});

test('delivery days', async ({ page, recorder }) => {
  await openAdmin(page);
  await recorder.captureQueryStates('delivery-days', () =>
    pressButton(page, /^Delivery days/),
  );
  await pressButton(page, 'Change days and cut-offs');
  await recorder.captureState('delivery-pattern');
  await recorder.captureDialog(
    'delivery-pattern-cutoff-dialog',
    /^Orders close:/,
  );
  await pressButton(page, 'Back');
  await page
    .getByRole('radio', { name: /Delivery day/, disabled: false })
    .first()
    .click();
  await recorder.captureState('delivery-date');
  await recorder.captureQueryStates('close-date', () =>
    pressButton(page, 'Close date'),
  );
  await recorder.captureDialog('close-date-move-dialog', /^Move \d/);
  await recorder.captureDialog('close-date-cancel-dialog', /^Cancel \d/);
});

test('users', async ({ page, recorder }) => {
  await openAdmin(page);
  await recorder.captureQueryStates('users', () => pressButton(page, /^Users/));
  await pressButton(page, 'Invite');
  await recorder.captureState('invite-user');
  await pressButton(page, 'Send invitation');
  await recorder.captureState('invite-user-field-errors');
  await fillField(page, 'Email', 'maya@harbour.example');
  await selectRadio(page, /^Driver,/);
  await pressButton(page, 'Send invitation');
  await waitForToastToClose(page, 'Invitation on its way');
  await pressFirstButton(page, /Invited$/);
  await recorder.captureState('user-invited');
  await pressButton(page, 'Back');
  await pressFirstButton(page, /Driver, Active$/);
  await recorder.captureState('user');
  await recorder.captureDialog('user-disable-dialog', 'Disable access');
  await pressButton(page, 'Back');
  await fillField(page, 'Search users', 'zzz');
  await expectText(page, 'No matching users');
  await recorder.captureState('users-no-results');
});

test('spreadsheet import', async ({ page, recorder }) => {
  await openAdmin(page);
  await pressButton(page, /^Import products/);
  await recorder.captureState('import-file');
  await chooseCsvFile(page, '');
  await expectText(page, 'can’t be read');
  await recorder.captureState('import-file-rejected');
  await chooseCsvFile(page, PRODUCTS_CSV);
  await expectText(page, 'Match the columns');
  await recorder.captureState('import-columns');
  await recorder.captureDialog('import-columns-dialog', /^Category/);
  await pressButton(page, 'Preview');
  await recorder.captureState('import-preview');
  await selectRadio(page, /^Skipped/);
  await recorder.captureSavingStates('import-preview', () =>
    pressButton(page, /^Import \d/),
  );
  await pressButton(page, /^Import \d/);
  await recorder.captureState('import-result');
});

test('sales', async ({ page, recorder }) => {
  await openAdmin(page);
  await recorder.captureQueryStates('sales', () =>
    pressButton(page, /^Accounts/),
  );
  await recorder.captureState(
    'sales-rankings',
    page.getByText('Top customers'),
  );
  await recorder.captureEmptyState('sales', '/reports/sales', {
    invoiceCount: 0,
    creditNoteCount: 0,
    xeroFileCount: 0,
  });
  await selectRadio(page, 'Dates');
  await recorder.captureState('sales-custom-dates');
  await recorder.captureDialog('sales-date-dialog', /^From:/);
  await pressButton(page, 'Export for Xero');
  await recorder.captureState('xero-export');
});
