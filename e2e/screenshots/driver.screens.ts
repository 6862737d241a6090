import type { Page } from '@playwright/test';
import {
  DRIVER_EMAIL,
  expectText,
  openTab,
  pressButton,
  pressFirstButton,
  signIn,
} from './support/actions';
import { completeRun, removeFirstStop } from './support/deliveries';
import { test } from './support/fixtures';
import { createErrorResponder } from './support/responders';

/** A wide window selects the current stop, which then covers the list in a narrow one. */
async function closeSelectedStop(page: Page) {
  if (await page.getByRole('button', { name: 'Back' }).isVisible()) {
    await pressButton(page, 'Back');
  }
}

test('driver run before the start', async ({ page, recorder }) => {
  await recorder.captureQueryStates('driver-run', () =>
    signIn(page, DRIVER_EMAIL),
  );
  await closeSelectedStop(page);
  // The offline state above shows the selected stop, so this replaces it with the list's.
  await recorder.captureOfflineState('driver-run-offline');
  await closeSelectedStop(page);
  await openTab(page, 'Load');
  await recorder.captureState('driver-load');
  await recorder.captureEmptyState('driver-load', '/runs/today');
  await openTab(page, 'Run');
  await closeSelectedStop(page);
  await pressButton(page, /^Stop 2,/);
  await recorder.captureState('driver-stop-before-start');
  await recorder.captureVariant(
    'driver-stop-unapproved',
    '/runs/today',
    ({ items: [run] }) => {
      const stops = run.stops.map(stop => ({
        ...stop,
        isApproved: false,
        lines: [],
      }));
      return { items: [{ ...run, stops }] };
    },
  );
});

test('driver stops', async ({ context, page, recorder }) => {
  await signIn(page, DRIVER_EMAIL);
  await pressButton(page, 'Start run');
  await pressButton(page, 'Open stop');
  await pressFirstButton(page, /^Decrease/);
  await recorder.captureState('driver-stop');
  await recorder.captureDialog('driver-stop-maps-dialog', 'Navigate');
  await recorder.captureDialog('driver-stop-skip-dialog', 'Can’t deliver');
  await recorder.captureDialog(
    'driver-stop-proof-dialog',
    'Add a name or signature',
  );

  await context.setOffline(true);
  await pressButton(page, 'Complete');
  await recorder.captureState('driver-run-unsent');
  await closeSelectedStop(page);
  await openTab(page, 'About me');
  await recorder.captureDialog('driver-sign-out-dialog', 'Sign out');
  await openTab(page, 'Run');
  await closeSelectedStop(page);
  await pressButton(page, '1 to send');
  await recorder.captureState('driver-outbox');
  await page.route('**/complete', createErrorResponder(403, 'FORBIDDEN'));
  await context.setOffline(false);
  await expectText(page, /^Not sent\./);
  await recorder.captureState('driver-outbox-rejected');
  await recorder.captureDialog('driver-outbox-discard-dialog', /^Discard /);
  await page.unroute('**/complete');
  await pressButton(page, /^Retry /);
  await expectText(page, 'Nothing left to send');
  await recorder.captureState('driver-outbox-empty');
});

test('driver run after the last stop', async ({ page, recorder, request }) => {
  await completeRun(request);
  await signIn(page, DRIVER_EMAIL);
  await expectText(page, 'The office has everything.');
  await recorder.captureState('driver-run-finished');
  await recorder.captureEmptyState('driver-run', '/runs/today');
  await pressButton(page, /^Stop 1,/);
  await recorder.captureState('driver-stop-recorded');
  await pressButton(page, 'Back');
  await openTab(page, 'Load');
  await recorder.captureState('driver-load-finished');
});

test('driver stop that the office removed', async ({
  api,
  page,
  recorder,
  request,
}) => {
  await signIn(page, DRIVER_EMAIL);
  await pressButton(page, 'Start run');
  await pressButton(page, 'Open stop');
  await removeFirstStop(request);
  await api.refetchQueries();
  await recorder.captureState('driver-stop-removed');
  await pressButton(page, 'Complete');
  await expectText(page, 'The office changed');
  await recorder.captureState('driver-run-conflict');
  await closeSelectedStop(page);
  await pressButton(page, 'Details');
  await recorder.captureState('driver-outbox-conflict');
});

test('driver with unreadable storage', async ({ page, recorder }) => {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.getAllKeys = () => {
      throw new Error('Simulated storage failure');
    };
  });
  await signIn(page, DRIVER_EMAIL);
  await expectText(page, 'Your saved deliveries didn’t load.');
  await recorder.captureState('driver-run-storage-error');
});
