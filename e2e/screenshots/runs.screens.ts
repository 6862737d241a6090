import {
  expectText,
  fillField,
  pressButton,
  pressFirstButton,
  selectRadio,
  signIn,
  STAFF_EMAIL,
} from './support/actions';
import { recordDeliveries } from './support/deliveries';
import { test } from './support/fixtures';

test('run planning', async ({ page, recorder, request }) => {
  await recordDeliveries(request);
  await signIn(page, STAFF_EMAIL);
  await expectText(page, 'not delivered.');
  await recorder.captureState('day-with-alerts');
  await recorder.captureQueryStates('runs', 'Runs');
  await recorder.captureEmptyState('runs', '/runs', {
    runs: [],
    unassignedOrders: [],
  });
  await pressFirstButton(page, /Order\s\d+/);
  await recorder.captureState('runs-order-sheet');
  await pressButton(page, 'Close');
  await recorder.captureSavingStates(
    'runs',
    'Plan like last time',
    'RUN_CHANGED',
  );
  await pressButton(page, 'Reload');
  await selectRadio(page, /^Tomorrow/);
  await recorder.captureState('runs-unplanned');
});

test('new run', async ({ page, recorder }) => {
  await signIn(page, STAFF_EMAIL);
  await pressButton(page, 'Runs');
  await pressButton(page, 'New run');
  await pressButton(page, 'Create run');
  await recorder.captureState('runs-new-dialog-field-errors');
  await fillField(page, 'Name', 'City centre');
  await pressButton(page, /^Driver:/);
  await recorder.captureState('runs-driver-dialog');
  await selectRadio(page, 'No driver yet');
  await recorder.captureSavingStates(
    'runs-new-dialog',
    'Create run',
    'NAME_TAKEN',
  );
  await pressButton(page, 'Create run');
  await expectText(page, 'Select all');
  await pressButton(page, 'Back');
  await expectText(page, 'No stops yet');
  await recorder.captureState('run-detail-empty');
  await pressButton(page, 'Change name or driver');
  await recorder.captureState('run-edit-dialog');
  await recorder.captureSavingStates(
    'run-edit-dialog',
    'Save',
    'RECORD_CHANGED',
  );
  await pressButton(page, 'Close');
  await recorder.captureDialog('run-delete-dialog', 'Delete run');
  await recorder.captureVariant('run-detail-deleted', '/runs', { runs: [] });
});

test('delivery conflicts', async ({ page, recorder, request }) => {
  await recordDeliveries(request);
  await signIn(page, STAFF_EMAIL);
  await pressButton(page, 'Settle');
  await recorder.captureState('delivery-conflicts');
  await recorder.captureEmptyState('delivery-conflicts', '/delivery-conflicts');
  await recorder.captureDialog(
    'delivery-conflicts-dismiss-dialog',
    /^Dismiss the record/,
  );
  await recorder.captureDialog(
    'delivery-conflicts-accept-dialog',
    /^Accept the record/,
  );
  await recorder.captureSavingStates(
    'delivery-conflicts',
    async () => {
      await pressButton(page, /^Accept the record/);
      await pressButton(page, 'Accept and invoice');
    },
    'ALREADY_RESOLVED',
  );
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
  await recorder.captureSavingStates('add-stops', /^Add \d/, 'RUN_CHANGED');
  await recorder.captureEmptyState('add-stops', '/runs', {
    unassignedOrders: [],
  });
  await pressButton(page, 'Back');
  await pressButton(page, /^Stop 3,/);
  await recorder.captureState('run-detail-pending-stop-sheet');
  await pressButton(page, 'Take off this run');
  await recorder.captureState('run-detail-remove-stop-dialog');
  await pressButton(page, 'Go back');
  await pressButton(page, /^Stop 3,/);
  await pressButton(page, /^Record the delivery/);
  await recorder.captureState('record-delivery');
  await recorder.captureSavingStates(
    'record-delivery',
    'Complete',
    'RUN_CHANGED',
  );
});
