import {
  discardChanges,
  expectText,
  fillField,
  openCustomer,
  openTab,
  pressButton,
  selectRadio,
  signIn,
  STAFF_EMAIL,
  toggleSwitch,
} from './support/actions';
import { test } from './support/fixtures';

const CUSTOMER_PATH = /^\/customers\/[^/]+$/;

test('customer list', async ({ page, recorder }) => {
  await signIn(page, STAFF_EMAIL);
  await recorder.captureQueryStates('customers', () =>
    openTab(page, 'Customers'),
  );
  await fillField(page, 'Search customers', 'zzz');
  await expectText(page, 'No customers match');
  await recorder.captureState('customers-no-results');
  await pressButton(page, 'Clear search');
  await selectRadio(page, /^Archived/);
  await recorder.captureState('customers-filter-empty');
});

test('new customer', async ({ page, recorder }) => {
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'Customers');
  await pressButton(page, 'New customer');
  await recorder.captureState('customer-new');
  await pressButton(page, 'Save customer');
  await recorder.captureState('customer-new-field-errors');
  await fillField(page, 'Business name', 'The Lamplighters');
  await fillField(page, 'Delivery address', '3 Station Road\nBristol');
  await fillField(page, 'Postcode', 'BS11 9XA');
  await recorder.captureSavingStates(
    'customer-new',
    'Save customer',
    'NAME_TAKEN',
  );
  await recorder.captureToast('customer-new-saved', 'Save customer', 'added');
  await recorder.captureDialog('customer-delete-dialog', 'Delete customer');
});

test('customer detail', async ({ page, recorder }) => {
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'Customers');
  await recorder.captureQueryStates('customer', /^The Anchor/);
  await recorder.captureVariant('customer-on-hold', CUSTOMER_PATH, {
    onHold: true,
  });
  await recorder.captureVariant('customer-archived', CUSTOMER_PATH, {
    archived: true,
  });
  await recorder.captureVariant('customer-no-site', CUSTOMER_PATH, {
    sites: [],
    siteCount: 0,
  });
  await recorder.captureState(
    'customer-end',
    page.getByText('Prices and billing'),
  );
  await recorder.captureDialog('customer-archive-dialog', 'Archive customer');
  await recorder.captureQueryStates('customer-orders', () =>
    selectRadio(page, 'Orders'),
  );
  await recorder.captureEmptyState('customer-orders', '/orders');
  await recorder.captureQueryStates('customer-documents', () =>
    selectRadio(page, 'Documents'),
  );
  await recorder.captureEmptyState('customer-documents', '/documents');
});

test('customer forms', async ({ page, recorder }) => {
  await openCustomer(page, /^The Anchor/);
  await pressButton(page, 'Change trading terms');
  await toggleSwitch(page, /^Only on certain days/);
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await recorder.captureState('trading-terms');
  await recorder.captureSavingStates(
    'trading-terms',
    'Save terms',
    'RECORD_CHANGED',
  );
  await discardChanges(page);

  await pressButton(page, 'Edit customer');
  await recorder.captureState('customer-edit');
  await recorder.captureSavingStates(
    'customer-edit',
    'Save customer',
    'RECORD_CHANGED',
  );
  await pressButton(page, 'Back');
  await pressButton(page, /^Edit The Anchor/);
  await recorder.captureState('site-edit');
  await recorder.captureSavingStates('site-edit', 'Save site', 'NAME_TAKEN');
  await recorder.captureDialog('site-edit-archive-dialog', 'Archive site');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add site');
  await pressButton(page, 'Save site');
  await recorder.captureState('site-new-field-errors');
});
