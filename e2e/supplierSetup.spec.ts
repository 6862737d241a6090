import { expect, type Page } from '@playwright/test';
import {
  acceptInvitation,
  createSupplier,
  inviteUser,
  signOut,
} from './support/accountActions';
import {
  expectText,
  fillField,
  openTab,
  pressButton,
  signIn,
} from './support/appActions';
import { test } from './support/fixtures';

const OWNER = { name: 'Priya Shah', email: 'priya@severn.example' };
const CHEF = { name: 'Tom Ellis', email: 'tom@bellinn.example' };

test.use({ hasDemoData: false });

function openSetupStep(page: Page, title: string) {
  return pressButton(page, new RegExp(`${title}, .*, to do$`));
}

/** Waits for the form to close, which it does only after a successful save. */
async function submitForm(page: Page, label: string) {
  await pressButton(page, label);
  await expect(page.getByLabel(label)).toBeHidden();
}

async function enterBusinessDetails(page: Page) {
  await openSetupStep(page, 'Enter your business details');
  await fillField(page, 'Address', '4 Mill Lane\nGloucester');
  await fillField(page, 'Postcode', 'gl12eh');
  await fillField(page, 'Email', 'orders@severn.example');
  await fillField(page, 'VAT number', 'GB 123 4567 89');
  await submitForm(page, 'Save details');
}

async function addPricedProduct(page: Page) {
  await openSetupStep(page, 'Add your products');
  await pressButton(page, 'Add product');
  await fillField(page, 'Name', 'Whole milk');
  await fillField(page, 'SKU', 'DA-001');
  await fillField(page, 'Unit', 'bottle');
  await pressButton(page, 'Create a Standard price list');
  await fillField(page, 'Standard price', '1.68');
  await submitForm(page, 'Save product');
  await pressButton(page, 'Back');
}

async function chooseDeliveryDays(page: Page) {
  await openSetupStep(page, 'Choose your delivery days');
  await pressButton(page, 'Choose delivery days');
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await pressButton(page, 'At: 22:00');
  await fillField(page, 'Time', '17:30');
  await pressButton(page, 'Done');
  await submitForm(page, 'Save delivery days');
  await expectText(page, 'Orders close at 17:30 the day before');
  await pressButton(page, 'Back');
}

async function addCustomer(page: Page) {
  await openSetupStep(page, 'Add your customers');
  await pressButton(page, 'Add a customer');
  await fillField(page, 'Business name', 'Bell Inn');
  await fillField(page, 'Delivery address', '12 High Street\nStroud');
  await fillField(page, 'Postcode', 'gl51as');
  await submitForm(page, 'Save customer');
  await expectText(page, '12 High Street, Stroud, GL5 1AS');
  await pressButton(page, 'Back');
}

async function placeFirstOrder(page: Page) {
  await pressButton(page, 'Add Whole milk');
  await pressButton(page, 'Increase Whole milk');
  await pressButton(page, 'View basket');
  await pressButton(page, 'Place order');
  await expectText(page, 'Order 1001');
}

test("takes a new supplier to a customer's first order", async ({
  page,
  backend,
}) => {
  await createSupplier(backend, { name: 'Severn Dairy', email: OWNER.email });
  await acceptInvitation(page, backend, OWNER);
  await openTab(page, 'Admin');
  await expectText(page, '0 of 6 done');

  await enterBusinessDetails(page);
  await addPricedProduct(page);
  await chooseDeliveryDays(page);
  await addCustomer(page);
  await inviteUser(page, {
    email: CHEF.email,
    role: 'customer',
    customerName: 'Bell Inn',
  });
  await expectText(page, 'Ready to take orders');
  await signOut(page);

  await acceptInvitation(page, backend, CHEF);
  await placeFirstOrder(page);
  await page.reload();
  await signOut(page);

  await signIn(page, OWNER.email);
  await openTab(page, 'Customers');
  await pressButton(page, /^Bell Inn/);
  await page.getByRole('radio', { name: 'Orders', exact: true }).click();
  await expect(
    page.getByRole('button', { name: /Order 1001 .* £3\.36$/ }),
  ).toBeVisible();
});
