import { expect } from '@playwright/test';
import { createSupplier, readEmailedCode } from '../support/accountActions';
import {
  CUSTOMER_EMAIL,
  DEMO_PASSWORD,
  expectText,
  fillField,
  openTab,
  pressButton,
  signIn,
} from './support/actions';
import { test } from './support/fixtures';

test('sign-in', async ({ page, recorder }) => {
  await page.goto('/');
  await expectText(page, 'Forgot password?');
  await recorder.captureState('sign-in');
  await pressButton(page, 'Sign in');
  await recorder.captureState('sign-in-field-errors');
  await fillField(page, 'Email', CUSTOMER_EMAIL);
  await fillField(page, 'Password', 'incorrect password');
  await recorder.captureSavingStates('sign-in', 'Sign in');
  await pressButton(page, 'Sign in');
  await recorder.captureState('sign-in-rejected');
});

test('password reset', async ({ backend, page, recorder }) => {
  await page.goto('/');
  await fillField(page, 'Email', CUSTOMER_EMAIL);
  await pressButton(page, 'Forgot password?');
  await recorder.captureState('forgot-password');
  await recorder.captureSavingStates('forgot-password', 'Email me a code');
  await pressButton(page, 'Email me a code');
  await recorder.captureState('reset-password');
  await pressButton(page, 'Save new password');
  await recorder.captureState('reset-password-field-errors');

  await fillField(page, 'Code', await readEmailedCode(backend, CUSTOMER_EMAIL));
  await fillField(page, 'New password', 'a new demo password');
  await recorder.captureSavingStates('reset-password', 'Save new password');
  await pressButton(page, 'Save new password');
  await expectText(page, 'Password changed.');
  await recorder.captureState('sign-in-after-reset');
});

test('invitation', async ({ backend, page, recorder }) => {
  const email = 'priya@severn.example';
  await createSupplier(backend, { name: 'Severn Dairy', email });
  await page.goto('/');
  await fillField(page, 'Email', email);
  await pressButton(page, 'I have an invitation');
  await recorder.captureState('invitation-code');
  await pressButton(page, 'Continue');
  await recorder.captureState('invitation-code-field-errors');
  await fillField(page, 'Code', await readEmailedCode(backend, email));
  await recorder.captureSavingStates('invitation-code', 'Continue');

  await pressButton(page, 'Continue');
  await recorder.captureState('invitation-acceptance');
  await pressButton(page, 'Accept invitation');
  await recorder.captureState('invitation-acceptance-field-errors');
  await fillField(page, 'Your name', 'Priya Shah');
  await fillField(page, 'New password', DEMO_PASSWORD);
  await recorder.captureSavingStates(
    'invitation-acceptance',
    'Accept invitation',
  );
});

// Playwright dismisses each later biometric prompt, which counts as a failed match.
test('biometric unlock', async ({ api, page, recorder }) => {
  await signIn(page, CUSTOMER_EMAIL);
  await openTab(page, 'About me');
  const unlockSwitch = page.getByRole('switch', { name: /^Unlock with/ });
  page.once('dialog', biometricPrompt => biometricPrompt.accept());
  await unlockSwitch.click();
  await expect(unlockSwitch).toBeChecked();
  await api.waitUntilIdle();
  await page.reload();
  await expectText(page, 'Not recognised');
  await recorder.captureState('unlock-failed');
  await pressButton(page, /^Unlock with/);
  await expectText(page, /1\stry left/);
  await pressButton(page, /^Unlock with/);
  await expectText(page, 'Use your password instead.');
  await recorder.captureState('sign-in-after-unlock');
});
