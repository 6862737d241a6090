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

export async function openCustomer(page: Page, name: RegExp) {
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'Customers');
  await pressButton(page, name);
}

export async function discardChanges(page: Page) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard changes');
}

export function pressDialogButton(page: Page, name: string | RegExp) {
  return page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

export function toggleSwitch(page: Page, name: string | RegExp) {
  return page.getByRole('switch', { name }).first().click();
}

export async function addUsualProducts(page: Page, productCount: number) {
  for (let index = 0; index < productCount; index += 1) {
    await pressFirstButton(page, /as last time$/);
  }
}

/** The label of a date with an open order continues after a comma. */
export async function chooseDateWithoutOrder(page: Page) {
  await pressButton(page, /Change date$/);
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /^[^,]+$/, disabled: false })
    .last()
    .click();
}

/** A toast would appear in only the first screenshots of a state. */
export async function waitForToastToClose(page: Page, text: string) {
  const toast = page.getByText(text, { exact: true });
  await toast.waitFor();
  await toast.waitFor({ state: 'detached' });
}
