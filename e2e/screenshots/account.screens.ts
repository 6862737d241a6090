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

test('about me', async ({ page, recorder }) => {
  await signIn(page, 'buyer@parkrow.example');
  await expectText(page, 'Choose an account');
  await recorder.captureState('context-picker');
  await selectRadio(page, /^Harbour/);
  await openTab(page, 'About me');
  await recorder.captureState('about-me');
  await recorder.captureState('about-me-end', page.getByLabel('Sign out'));
  await recorder.captureDialog('about-me-sign-out-dialog', 'Sign out');

  await pressButton(page, 'Change your name');
  await recorder.captureState('about-me-name-dialog');
  await recorder.captureSavingStates('about-me-name-dialog', 'Save name');
  await pressButton(page, 'Close');
  await pressButton(page, /^Accept an invitation/);
  await recorder.captureState('about-me-invitation-dialog');
  await fillField(page, 'Code', 'ABCDE-23456');
  await recorder.captureSavingStates(
    'about-me-invitation-dialog',
    'Accept invitation',
    'CODE_INVALID',
  );
});

test('account settings', async ({ page, recorder }) => {
  await signIn(page, CUSTOMER_EMAIL);
  await openTab(page, 'About me');
  await recorder.captureQueryStates('email-notices', /^Email notices/);
  await recorder.captureSavingStates('email-notices', () =>
    page.getByRole('switch').first().click(),
  );
  await pressButton(page, 'Back');
  await pressButton(page, /^Delete my account/);
  await recorder.captureState('account-deletion');
  await pressButton(page, 'Back');

  await pressButton(page, 'Change password');
  await recorder.captureState('change-password');
  await pressButton(page, 'Save new password');
  await recorder.captureState('change-password-field-errors');
  await fillField(page, 'Current password', DEMO_PASSWORD);
  await fillField(page, 'New password', 'a new demo password');
  await recorder.captureSavingStates('change-password', 'Save new password');
  await recorder.captureToast(
    'change-password-saved',
    'Save new password',
    'Password changed',
  );
});
