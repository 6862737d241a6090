import { expect } from '@playwright/test';
import { openTab, signIn } from './support/appActions';
import { test } from './support/fixtures';

test('keeps the session across a restart', async ({ page }) => {
  await signIn(page, 'chef@anchor.example');
  await openTab(page, 'Orders');

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Catalogue' })).toBeVisible();
});
