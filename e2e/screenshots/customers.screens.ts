import {
  discardChanges,
  expectText,
  fillField,
  openTab,
  pressButton,
  selectRadio,
  signIn,
  STAFF_EMAIL,
} from './support/actions';
import { test } from './support/fixtures';

test('customer list', async ({ page, recorder }) => {
  await signIn(page, STAFF_EMAIL);
  await recorder.captureQueryStates('customers', () =>
    openTab(page, 'Customers'),
  );
  await fillField(page, 'Search customers', 'zzz');
  await expectText(page, 'No customers match');
  await recorder.captureState('customers-no-results');
  await pressButton(page, 'Clear search');
  await pressButton(page, 'New customer');
  await recorder.captureState('customer-new');
  await pressButton(page, 'Save customer');
  await recorder.captureState('customer-new-field-errors');
});

test('customer detail', async ({ page, recorder }) => {
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'Customers');
  await recorder.captureQueryStates('customer', () =>
    pressButton(page, /^The Anchor/),
  );
  await recorder.captureState(
    'customer-end',
    page.getByText('Prices and billing'),
  );
  await pressButton(page, 'Change trading terms');
  await page.getByRole('switch', { name: /^Only on certain days/ }).click();
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await recorder.captureState('trading-terms');
  await recorder.captureSavingStates('trading-terms', () =>
    pressButton(page, 'Save terms'),
  );
  await discardChanges(page);

  await pressButton(page, 'Edit customer');
  await recorder.captureState('customer-edit');
  await pressButton(page, 'Back');
  await pressButton(page, /^Edit The Anchor/);
  await recorder.captureState('site-edit');
  await recorder.captureDialog('site-edit-archive-dialog', 'Archive site');
  await pressButton(page, 'Back');
  await recorder.captureQueryStates('customer-orders', () =>
    selectRadio(page, 'Orders'),
  );
  await recorder.captureEmptyState('customer-orders', '/orders');
  await recorder.captureQueryStates('customer-documents', () =>
    selectRadio(page, 'Documents'),
  );
  await recorder.captureEmptyState('customer-documents', '/documents');
});
