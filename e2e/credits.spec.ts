import { expect } from '@playwright/test';
import {
  expectText,
  fillField,
  openTab,
  pressButton,
  signIn,
} from './support/appActions';
import { test } from './support/fixtures';

test('a reported problem becomes a credit note that the customer opens', async ({
  page,
  browser,
  baseURL,
}) => {
  await signIn(page, 'chef@anchor.example');
  await openTab(page, 'Documents');
  await page.getByRole('radio', { name: 'Invoices' }).click();
  await page
    .getByRole('button', { name: /^Open order/ })
    .first()
    .click();
  await pressButton(page, /^Report a problem/);
  await page.getByRole('checkbox').first().click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Send report');
  await expectText(page, 'Harbour Foods will answer here.');

  const staffPage = await browser.newPage({ baseURL });
  await signIn(staffPage, 'staff@harbour.example');
  await openTab(staffPage, 'Review');
  await pressButton(staffPage, 'Answer');
  await pressButton(staffPage, /^The Anchor.*Waiting$/);
  await pressButton(staffPage, /^Credit £/);
  await fillField(staffPage, /^Message to print on it/, 'Left on the van');
  await pressButton(staffPage, 'Issue credit note');
  await expectText(staffPage, 'Credit note issued');
  await staffPage.close();

  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Credit note, CN-0002/ }).click();
  await expect(
    page.getByRole('img', { name: /Against invoice.*Left on the van/ }),
  ).toBeVisible();
});
