import { expect, type Page } from '@playwright/test';

export const DEMO_PASSWORD = 'dawnrun-demo';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page: Page, label: string | RegExp, text: string) {
  return page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .fill(text);
}

export function expectText(page: Page, text: string | RegExp) {
  return expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
}

export async function signIn(
  page: Page,
  email: string,
  password = DEMO_PASSWORD,
) {
  await page.goto('/');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}
