import { openCustomer, pressButton, pressFirstButton } from './support/actions';
import { test } from './support/fixtures';

test('standing orders', async ({ page, recorder }) => {
  await openCustomer(page, /^Park Row/);
  await recorder.captureQueryStates('standing-orders', () =>
    pressFirstButton(page, /^Standing orders for/),
  );
  await recorder.captureEmptyState('standing-orders', '/standing-orders');
  await pressFirstButton(page, /^Every/);
  await recorder.captureState('standing-order');
  await recorder.captureVariant('standing-order-ended', '/standing-orders', {
    items: [],
  });
  await recorder.captureDialog(
    'standing-order-end-dialog',
    'End standing order',
  );
  await pressButton(page, 'Back');
  await pressButton(page, 'New standing order');
  await recorder.captureState('standing-order-new');
});

test('changing a standing order', async ({ page, recorder }) => {
  await openCustomer(page, /^Park Row/);
  await pressFirstButton(page, /^Standing orders for/);
  await pressFirstButton(page, /^Every/);
  await pressButton(page, 'Pause');
  await recorder.captureState('standing-order-pause-dialog');
  await recorder.captureSavingStates(
    'standing-order-pause-dialog',
    'Pause these dates',
  );
  await recorder.captureToast(
    'standing-order-paused',
    'Pause these dates',
    'Standing order paused',
  );
  await pressButton(page, 'Edit');
  await recorder.captureState('standing-order-edit');
  await recorder.captureSavingStates(
    'standing-order-edit',
    'Save',
    'VERSION_CONFLICT',
  );
});
