import {
  expectText,
  fillField,
  openAdmin,
  pressButton,
  pressFirstButton,
  selectRadio,
} from './support/actions';
import { test } from './support/fixtures';

test('admin home and business details', async ({ page, recorder }) => {
  await openAdmin(page);
  await recorder.captureState('admin');
  await recorder.captureQueryStates('business-details', /^Business details/);
  await recorder.captureState(
    'business-details-end',
    page.getByText('Getting paid'),
  );
  await fillField(page, 'Postcode', 'none');
  await pressButton(page, 'Save details');
  await recorder.captureState('business-details-field-errors');
  await fillField(page, 'Postcode', 'BS1 6XN');
  await recorder.captureSavingStates(
    'business-details',
    'Save details',
    'RECORD_CHANGED',
  );
  await recorder.captureToast(
    'business-details-saved',
    'Save details',
    'Business details saved',
  );
});

test('inviting a user', async ({ page, recorder }) => {
  await openAdmin(page);
  await pressButton(page, /^Users/);
  await pressButton(page, 'Invite');
  await recorder.captureState('invite-user');
  await recorder.captureDialog('invite-user-customer-dialog', /^Orders for:/);
  await pressButton(page, 'Send invitation');
  await recorder.captureState('invite-user-field-errors');
  await fillField(page, 'Email', 'maya@harbour.example');
  await selectRadio(page, /^Driver,/);
  await recorder.captureSavingStates(
    'invite-user',
    'Send invitation',
    'ALREADY_MEMBER',
  );
  await recorder.captureToast(
    'invite-user-saved',
    'Send invitation',
    'Invitation on its way',
  );
  await pressFirstButton(page, /Invited$/);
  await recorder.captureState('user-invited');
  await recorder.captureDialog('user-revoke-dialog', 'Revoke');
  await recorder.captureSavingStates('user-invited', 'Resend');
});

test('users', async ({ page, recorder }) => {
  await openAdmin(page);
  await recorder.captureQueryStates('users', /^Users/);
  await selectRadio(page, 'Disabled');
  await recorder.captureState('users-empty');
  await selectRadio(page, 'All');
  await pressFirstButton(page, /Driver, Active$/);
  await recorder.captureState('user');
  await pressButton(page, 'Disable access');
  await recorder.captureState('user-disable-dialog');
  await recorder.captureToast('user-disabled', 'Disable', 'Access disabled');
  await recorder.captureSavingStates('user', 'Enable access');
  await pressButton(page, 'Back');
  await fillField(page, 'Search users', 'zzz');
  await expectText(page, 'No matching users');
  await recorder.captureState('users-no-results');
});

test('sales', async ({ page, recorder }) => {
  await openAdmin(page);
  await recorder.captureQueryStates('sales', /^Accounts/);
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
  await recorder.captureVariant('xero-export-several-files', '/reports/sales', {
    xeroFileCount: 3,
  });
  await page.route(/reports\/xero/, route => route.abort());
  await pressButton(page, 'Share CSV file');
  await recorder.captureState('xero-export-failed');
});
