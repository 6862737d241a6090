import { expect, type Page } from '@playwright/test';
import type { ParsedMail } from 'mailparser';
import {
  DEMO_PASSWORD,
  expectText,
  fillField,
  openTab,
  pressButton,
} from './appActions';
import { runServerScript } from './serverProcess';

const CODE_PATTERN = /^\w{5}-\w{5}$/m;

interface Backend {
  environment: NodeJS.ProcessEnv;
  emails: ParsedMail[];
}

/** Runs the operator's command, which also invites `email` as staff. */
export function createSupplier(
  backend: Backend,
  { name, email }: { name: string; email: string },
) {
  return runServerScript(
    ['operator', '--', 'create-supplier', '--name', name, '--email', email],
    backend.environment,
  );
}

/** Waits for an email with a code, and removes it from the inbox so that it is read once. */
export async function readEmailedCode({ emails }: Backend, recipient: string) {
  const findIndex = () =>
    emails.findIndex(
      ({ to, text }) => to.text === recipient && CODE_PATTERN.test(text),
    );
  await expect.poll(findIndex).not.toBe(-1);
  const [{ text }] = emails.splice(findIndex(), 1);
  return text.match(CODE_PATTERN)[0];
}

/** Starts signed out, and ends signed in as a new user with DEMO_PASSWORD. */
export async function acceptInvitation(
  page: Page,
  backend: Backend,
  { name, email }: { name: string; email: string },
) {
  await page.goto('/');
  await fillField(page, 'Email', email);
  await pressButton(page, 'I have an invitation');
  await fillField(page, 'Code', await readEmailedCode(backend, email));
  await pressButton(page, 'Continue');
  await fillField(page, 'Your name', name);
  await fillField(page, 'New password', DEMO_PASSWORD);
  await pressButton(page, 'Accept invitation');
  await expect(page.getByRole('tab', { name: 'About me' })).toBeVisible();
}

/** Starts and ends on a staff tab. */
export async function inviteUser(
  page: Page,
  {
    email,
    role,
    customerName,
  }: {
    email: string;
    role: 'customer' | 'staff' | 'driver';
    customerName?: string;
  },
) {
  await openTab(page, 'Admin');
  await pressButton(page, /^Users/);
  await pressButton(page, 'Invite');
  await fillField(page, 'Email', email);
  await page.getByRole('radio', { name: new RegExp(`^${role},`, 'i') }).click();
  if (customerName) {
    await pressButton(page, /^Orders for/);
    await page.getByRole('radio', { name: customerName }).click();
  }
  await pressButton(page, 'Send invitation');
  await expect(page.getByLabel('Send invitation')).toBeHidden();
  await expectText(page, email);
  await pressButton(page, 'Back');
}

export async function signOut(page: Page) {
  await openTab(page, 'About me');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}
