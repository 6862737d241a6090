import type { Page } from '@playwright/test';
import { openTab, pressButton, signIn } from '../../support/appActions';

export * from '../../support/appActions';

export const CUSTOMER_EMAIL = 'chef@anchor.example';
export const STAFF_EMAIL = 'staff@harbour.example';
export const DRIVER_EMAIL = 'driver@harbour.example';

export function pressFirstButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

export function selectRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).first().click();
}

export async function openAdmin(page: Page) {
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'Admin');
}

export async function discardChanges(page: Page) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard changes');
}

/** A toast would appear in only the first screenshots of a state. */
export async function waitForToastToClose(page: Page, text: string | RegExp) {
  const toast = page.getByText(text, { exact: true });
  await toast.waitFor();
  await toast.waitFor({ state: 'detached' });
}
