import { expect, type Page } from '@playwright/test';
import { signOut } from './support/accountActions';
import {
  expectText,
  fillField,
  openTab,
  pressButton,
  signIn,
} from './support/appActions';
import { test } from './support/fixtures';
import { moveCutoff, pinSupplierDay } from './support/supplierDay';

const CUSTOMER_EMAIL = 'chef@anchor.example';
const MINCE = 'Beef mince, 15% fat';
const MILK = 'Whole milk';

async function switchUser(page: Page, email: string) {
  // A restart returns to the tabs from any screen.
  await page.reload();
  await signOut(page);
  await signIn(page, email);
}

/** Orders two of each product, and returns the order's number. */
async function placeOrder(page: Page, productNames: string[]) {
  for (const name of productNames) {
    await page.getByPlaceholder(/^Search \d+ products/).fill(name);
    await pressButton(page, new RegExp(`^Add ${name}(,|$)`));
    await pressButton(page, new RegExp(`^Quantity of ${name}:`));
    await fillField(page, 'Quantity', '2');
    await pressButton(page, 'Done');
  }
  await pressButton(page, 'View basket');
  await pressButton(page, 'Place order');
  // The demo data already has an approved order for this site today.
  await pressButton(page, 'Place a second order');
  const heading = await page
    .getByText(/^Order \d+ · Harbour Foods/)
    .innerText();
  return heading.match(/\d+/)[0];
}

async function weighAndApprove(page: Page, orderNumber: string) {
  await openTab(page, 'Review');
  await pressButton(page, new RegExp(`Order ${orderNumber}`));
  await fillField(page, `Weight for ${MINCE}`, '2.35');
  await pressButton(page, 'Approve');
  await expectText(page, `Order ${orderNumber} approved`);
}

async function planRun(page: Page, orderNumber: string) {
  await page.reload();
  await pressButton(page, 'Runs');
  await pressButton(page, 'New run');
  await fillField(page, 'Name', 'Lunch run');
  await pressButton(page, /^Driver:/);
  await page.getByRole('radio', { name: 'Marta Kowalska' }).click();
  await pressButton(page, 'Create run');
  await page.getByRole('checkbox', { name: `Order ${orderNumber}` }).click();
  await pressButton(page, 'Add 1 stop');
  await expectText(page, '1 stop added');
}

async function deliverOneMilkShort(page: Page) {
  await pressButton(page, 'Start run');
  await pressButton(page, 'Open stop');
  await pressButton(page, `Decrease ${MILK}`);
  await pressButton(page, 'Add a name or signature');
  await fillField(page, 'Received by', 'Jo Baker');
  await page.getByLabel('Signature pad').click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Complete');
  await expectText(page, 'The office has everything.');
}

test('an order goes from basket to invoice through all three roles', async ({
  page,
  backend,
}) => {
  const today = await pinSupplierDay(backend);
  await moveCutoff(backend, today, 1);
  await signIn(page, CUSTOMER_EMAIL);
  const orderNumber = await placeOrder(page, [MINCE, MILK]);
  await moveCutoff(backend, today, 0);

  await switchUser(page, 'staff@harbour.example');
  await weighAndApprove(page, orderNumber);
  await planRun(page, orderNumber);

  await switchUser(page, 'driver2@harbour.example');
  await deliverOneMilkShort(page);

  await switchUser(page, CUSTOMER_EMAIL);
  await openTab(page, 'Orders');
  await pressButton(page, `Details of order ${orderNumber}`);
  await expectText(page, 'Jo Baker');
  await expect(page.getByRole('img', { name: 'Signature' })).toBeVisible();
  await pressButton(page, /^Invoice,/);
  // 2.35 kg of mince at £8.00 and one bottle of milk at £1.68.
  await expect(
    page.getByRole('img', { name: /£18\.80.*Total.*£20\.48/ }),
  ).toBeVisible();
});
