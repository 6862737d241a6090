import { expect } from '@playwright/test';
import { createSupplier, readEmailedCode } from '../support/accountActions';
import {
  CUSTOMER_EMAIL,
  DEMO_PASSWORD,
  expectText,
  fillField,
  openTab,
  pressButton,
  selectRadio,
  signIn,
} from './support/actions';
import { test } from './support/fixtures';

test('sign-in and password reset', async ({ page, recorder }) => {
  await page.goto('/');
  await expectText(page, 'Forgot password?');
  await recorder.captureState('sign-in');
  await pressButton(page, 'Sign in');
  await recorder.captureState('sign-in-field-errors');
  await fillField(page, 'Email', CUSTOMER_EMAIL);
  await fillField(page, 'Password', 'incorrect password');
  await pressButton(page, 'Sign in');
  await recorder.captureState('sign-in-rejected');

  await pressButton(page, 'Forgot password?');
  await recorder.captureState('forgot-password');
  await pressButton(page, 'Email me a code');
  await recorder.captureState('reset-password');
  await pressButton(page, 'Save new password');
  await recorder.captureState('reset-password-field-errors');
});

test('invitation and supplier set-up', async ({ backend, page, recorder }) => {
  const email = 'priya@severn.example';
  await createSupplier(backend, { name: 'Severn Dairy', email });
  await page.goto('/');
  await fillField(page, 'Email', email);
  await pressButton(page, 'I have an invitation');
  await recorder.captureState('invitation-code');
  await fillField(page, 'Code', await readEmailedCode(backend, email));
  await pressButton(page, 'Continue');
  await recorder.captureState('invitation-acceptance');

  await fillField(page, 'Your name', 'Priya Shah');
  await fillField(page, 'New password', DEMO_PASSWORD);
  await pressButton(page, 'Accept invitation');
  await openTab(page, 'Day');
  await recorder.captureState('day-empty');
  await openTab(page, 'Review');
  await recorder.captureState('review-empty');
  await openTab(page, 'Customers');
  await recorder.captureState('customers-empty');
  await openTab(page, 'Admin');
  await recorder.captureState('admin-checklist');
  await pressButton(page, /^Delivery days/);
  await recorder.captureState('delivery-days-empty');
});

test('about me', async ({ page, recorder }) => {
  await signIn(page, 'buyer@parkrow.example');
  await expectText(page, 'Choose an account');
  await recorder.captureState('context-picker');
  await selectRadio(page, /^Harbour/);
  await openTab(page, 'About me');
  await recorder.captureState('about-me');
  await recorder.captureState('about-me-end', page.getByLabel('Sign out'));
  await recorder.captureDialog('about-me-name-dialog', 'Change your name');
  await recorder.captureDialog(
    'about-me-invitation-dialog',
    /^Accept an invitation/,
  );
  await recorder.captureDialog('about-me-sign-out-dialog', 'Sign out');

  await recorder.captureQueryStates('email-notices', () =>
    pressButton(page, /^Email notices/),
  );
  await pressButton(page, 'Back');
  await pressButton(page, /^Delete my account/);
  await recorder.captureState('account-deletion');
  await pressButton(page, 'Back');
  await pressButton(page, 'Change password');
  await recorder.captureState('change-password');
  await pressButton(page, 'Save new password');
  await recorder.captureState('change-password-field-errors');
  await pressButton(page, 'Back');

  const unlockSwitch = page.getByRole('switch', { name: /^Unlock with/ });
  page.once('dialog', biometricPrompt => biometricPrompt.accept());
  await unlockSwitch.click();
  await expect(unlockSwitch).toBeChecked();
  await page.reload();
  await expectText(page, 'Not recognised');
  await recorder.captureState('unlock-failed');
});
