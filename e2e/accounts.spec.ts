import { expect } from '@playwright/test';
import {
  acceptInvitation,
  createSupplier,
  inviteUser,
  readEmailedCode,
  signOut,
} from './support/accountActions';
import {
  expectText,
  fillField,
  pressButton,
  signIn,
} from './support/appActions';
import { test } from './support/fixtures';

test.describe('from an empty database', () => {
  test.use({ hasDemoData: false });

  test("a new supplier's first staff user invites a driver, who signs in", async ({
    page,
    backend,
  }) => {
    const staff = { name: 'Priya Shah', email: 'priya@quay.example' };
    const driver = { name: 'Dev Patel', email: 'dev@quay.example' };
    await createSupplier(backend, { name: 'Quay Fish', email: staff.email });
    await acceptInvitation(page, backend, staff);

    await inviteUser(page, { email: driver.email, role: 'driver' });
    await signOut(page);
    await acceptInvitation(page, backend, driver);
    await signOut(page);
    await signIn(page, driver.email);

    await expectText(page, 'No run assigned today.');
  });
});

test('a user resets a forgotten password with the emailed code', async ({
  page,
  backend,
}) => {
  const email = 'chef@anchor.example';
  const newPassword = 'three random words';
  await page.goto('/');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Email me a code');

  await fillField(page, 'Code', await readEmailedCode(backend, email));
  await fillField(page, 'New password', newPassword);
  await pressButton(page, 'Save new password');
  await expectText(page, 'Password changed');
  await signIn(page, email, newPassword);

  await expect(page.getByRole('tab', { name: 'Catalogue' })).toBeVisible();
});
