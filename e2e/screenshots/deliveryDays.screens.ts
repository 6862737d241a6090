import {
  fillField,
  openAdmin,
  pressButton,
  toggleSwitch,
  waitForToastToClose,
} from './support/actions';
import { test } from './support/fixtures';

test('weekly pattern', async ({ api, page, recorder }) => {
  await openAdmin(page);
  await recorder.captureQueryStates('delivery-days', /^Delivery days/);
  await pressButton(page, 'Change days and cut-offs');
  await recorder.captureState('delivery-pattern');
  await recorder.captureDialog(
    'delivery-pattern-cutoff-dialog',
    /^Orders close:/,
  );
  await recorder.captureDialog('delivery-pattern-time-dialog', /^At:/);
  await toggleSwitch(page, 'The same every day');
  await recorder.captureState(
    'delivery-pattern-by-weekday',
    page.getByText('Tuesday closes'),
  );
  await recorder.captureSavingStates(
    'delivery-pattern',
    'Save delivery days',
    'RECORD_CHANGED',
  );
  await api.overrideResponse('/delivery-schedule/pattern', {
    keptDates: ['2030-01-06', '2030-01-13'],
  });
  await pressButton(page, 'Save delivery days');
  await waitForToastToClose(page, 'Delivery days saved');
  await recorder.captureState('delivery-pattern-kept-dates-dialog');
});

test('closing a date', async ({ page, recorder }) => {
  await openAdmin(page);
  await pressButton(page, /^Delivery days/);
  await page
    .getByRole('radio', { name: /Delivery day/, disabled: false })
    .first()
    .click();
  await recorder.captureState('delivery-date');
  await recorder.captureQueryStates('close-date', 'Close date');
  await recorder.captureDialog('close-date-cancel-dialog', /^Cancel \d/);
  await recorder.captureDialog('close-date-move-dialog', /^Move \d/);
  await recorder.captureSavingStates(
    'close-date',
    async () => {
      await pressButton(page, /^Move \d/);
      await pressButton(page, /^Move to /);
    },
    'DELIVERY_DATE_UNAVAILABLE',
  );

  await pressButton(page, /^Cancel \d/);
  await fillField(page, 'Reason', 'The depot is closed for snow.');
  await recorder.captureSavingStates(
    'close-date-cancel-dialog',
    'Confirm cancellation',
  );
  await recorder.captureToast(
    'close-date-empty',
    'Confirm cancellation',
    /orders cancelled/,
  );
  await recorder.captureToast(
    'delivery-date-closed',
    'Close this date',
    'is closed',
  );
  await recorder.captureSavingStates('delivery-date', 'Open this date');
});
