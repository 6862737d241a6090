import {
  fillField,
  openAdmin,
  openCustomer,
  pressButton,
  pressFirstButton,
  selectRadio,
} from './support/actions';
import { test } from './support/fixtures';

test('problems and credits', async ({ page, recorder }) => {
  await openAdmin(page);
  await recorder.captureQueryStates('problem-reports', /^Problems and credits/);
  await recorder.captureEmptyState('problem-reports', '/problem-reports');
  await recorder.captureQueryStates('problem-report', () =>
    pressFirstButton(page, /Waiting$/),
  );
  await pressButton(page, /^Credit £/);
  await recorder.captureState('problem-report-credit-dialog');
  await recorder.captureSavingStates(
    'problem-report-credit-dialog',
    'Issue credit note',
    'ALREADY_RESOLVED',
  );
  await pressButton(page, 'Close');
  await pressButton(page, 'Decline');
  await recorder.captureState('problem-report-decline-dialog');
  await fillField(page, 'Reason', 'Signed for in full.');
  await recorder.captureSavingStates(
    'problem-report-decline-dialog',
    'Decline report',
  );
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await selectRadio(page, 'Answered');
  await pressFirstButton(page, /Credited/);
  await recorder.captureState('problem-report-credited');
});

test('raising a credit', async ({ page, recorder }) => {
  await openCustomer(page, /^The Anchor/);
  await selectRadio(page, 'Orders');
  await pressFirstButton(page, /Delivered/);
  await recorder.captureState('staff-order-delivered');
  await pressButton(page, /^Raise a credit/);
  await recorder.captureState('raise-credit');
  await page.getByRole('checkbox').first().click();
  await recorder.captureState('raise-credit-selection');
  await pressButton(page, 'Continue');
  await recorder.captureState('raise-credit-dialog');
  await recorder.captureSavingStates(
    'raise-credit-dialog',
    'Issue credit note',
  );
  await recorder.captureToast(
    'raise-credit-saved',
    'Issue credit note',
    'Credit note issued',
  );
});
