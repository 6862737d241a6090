import {
  CUSTOMER_EMAIL,
  expectText,
  openTab,
  pressButton,
  selectRadio,
  signIn,
} from './support/actions';
import { test } from './support/fixtures';
import { createErrorResponder } from './support/responders';

test('launch', async ({ page, recorder }) => {
  // The open connection blocks the deletion, and the app's first storage read queues behind it.
  await page.addInitScript(() => {
    Object.assign(window, { blockingRequest: indexedDB.open('dawnrun') });
    indexedDB.deleteDatabase('dawnrun');
  });
  await page.goto('/');
  await page.getByLabel('Opening Dawnrun').waitFor();
  await recorder.captureState('launch');
});

test('crash and expired session', async ({ api, page, recorder }) => {
  await signIn(page, CUSTOMER_EMAIL);
  await openTab(page, 'Orders');
  await api.overrideResponse('/orders', { items: [{ id: 'malformed' }] });
  await expectText(page, 'Start again');
  await recorder.captureState('crash');

  await api.setResponder(createErrorResponder(401, 'UNAUTHENTICATED'));
  await pressButton(page, 'Start again');
  await expectText(page, 'Your session has ended.');
  await recorder.captureState('sign-in-after-expiry');
});

test('lost access', async ({ api, page, recorder }) => {
  await signIn(page, 'buyer@parkrow.example');
  await selectRadio(page, /^Mendip/);
  await api.overrideResponse('/me', ({ memberships }) => ({
    memberships: memberships.map(membership => ({ ...membership, sites: [] })),
  }));
  await expectText(page, 'No delivery site yet');
  await recorder.captureState('catalogue-no-site');

  await recorder.captureToast(
    'membership-removed',
    () =>
      api.overrideResponse('/me', ({ memberships }) => ({
        memberships: memberships.filter(
          ({ supplier }) => supplier.name === 'Harbour Foods',
        ),
      })),
    'has ended',
  );
  await api.overrideResponse('/me', { memberships: [] });
  await expectText(page, 'Your access has ended');
  await recorder.captureState('access-ended');
});
