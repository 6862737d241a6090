import type { Page } from '@playwright/test';
import {
  DRIVER_EMAIL,
  expectText,
  openTab,
  pressButton,
  pressFirstButton,
  selectRadio,
  signIn,
  STAFF_EMAIL,
} from './support/actions';
import { completeRun, recordDeliveries } from './support/deliveries';
import { test } from './support/fixtures';
import { createErrorResponder } from './support/responders';

/** A wide window selects the current stop, which then covers the list in a narrow one. */
async function closeSelectedStop(page: Page) {
  if (await page.getByRole('button', { name: 'Back' }).isVisible()) {
    await pressButton(page, 'Back');
  }
}

test('run planning', async ({ page, recorder, request }) => {
  await recordDeliveries(request);
  await signIn(page, STAFF_EMAIL);
  await recorder.captureQueryStates('runs', () => pressButton(page, 'Runs'));
  await recorder.captureEmptyState('runs', '/runs', {
    runs: [],
    unassignedOrders: [],
  });
  await pressFirstButton(page, /Order\s\d+/);
  await recorder.captureState('runs-order-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'New run');
  await pressButton(page, 'Create run');
  await recorder.captureState('runs-new-dialog-field-errors');
  await pressButton(page, 'Close');

  await pressButton(page, 'Settle');
  await recorder.captureState('delivery-conflicts');
  await recorder.captureEmptyState('delivery-conflicts', '/delivery-conflicts');
  await recorder.captureDialog(
    'delivery-conflicts-dismiss-dialog',
    /^Dismiss the record/,
  );
  await pressButton(page, 'Back');
  await selectRadio(page, /^Tomorrow/);
  await recorder.captureState('runs-unplanned');
});

test('run detail', async ({ page, recorder, request }) => {
  await recordDeliveries(request);
  await signIn(page, STAFF_EMAIL);
  await pressButton(page, 'Runs');
  await pressButton(page, /^Harbour run/);
  await recorder.captureState('run-detail');
  await recorder.captureDialog('run-detail-delivered-stop-sheet', /^Stop 1,/);
  await pressButton(page, 'Add stops');
  await pressButton(page, 'Select all');
  await recorder.captureState('add-stops');
  await recorder.captureSavingStates(
    'add-stops',
    () => pressButton(page, /^Add \d/),
    'RUN_CHANGED',
  );
  await recorder.captureEmptyState('add-stops', '/runs', {
    unassignedOrders: [],
  });
  await pressButton(page, 'Back');
  await pressButton(page, /^Stop 3,/);
  await recorder.captureState('run-detail-pending-stop-sheet');
  await pressButton(page, /^Record the delivery/);
  await recorder.captureState('record-delivery');
});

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
  await pressButton(page, '1 to send');
  await recorder.captureState('driver-outbox');
  await page.route('**/complete', createErrorResponder(403, 'FORBIDDEN'));
  await context.setOffline(false);
  await expectText(page, /^Not sent\./);
  await recorder.captureState('driver-outbox-rejected');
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
});
