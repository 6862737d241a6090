import type { Page } from '@playwright/test';
import {
  expectText,
  fillField,
  openTab,
  pressButton,
  pressFirstButton,
  selectRadio,
  signIn,
  STAFF_EMAIL,
  waitForToastToClose,
} from './support/actions';
import { test } from './support/fixtures';

/** Makes one order of the queue ready to approve. */
async function saveEstimatedWeights(page: Page) {
  await pressFirstButton(page, /, 1\sto\sweigh/);
  const weightField = page.getByLabel(/^Weight for /);
  const estimate = await weightField.getAttribute('placeholder');
  await weightField.fill(estimate.replace('est. ', ''));
  await pressButton(page, 'Save');
  await waitForToastToClose(page, 'Saved');
  await pressButton(page, 'Back');
}

test('day view', async ({ page, recorder }) => {
  await recorder.captureQueryStates('day', () => signIn(page, STAFF_EMAIL));
  await recorder.captureDialog('day-date-dialog', 'Choose a date');
  await recorder.captureQueryStates('day-product', () =>
    pressFirstButton(page, /to\sweigh/),
  );
  await recorder.captureDialog(
    'day-product-batch-dialog',
    'Add batch reference',
  );
  await pressButton(page, 'Back');
  await selectRadio(page, 'By customer');
  await recorder.captureState('day-by-customer');
  await pressButton(page, 'Search this day');
  await fillField(page, 'Customer or order number', 'zzz');
  await expectText(page, 'Nothing matches');
  await recorder.captureState('day-no-results');
});

test('review queue', async ({ page, recorder }) => {
  await signIn(page, STAFF_EMAIL);
  await recorder.captureQueryStates('review', () => openTab(page, 'Review'));
  await pressButton(page, 'Search orders');
  await fillField(page, 'Customer or order number', 'zzz');
  await expectText(page, 'No matching orders');
  await recorder.captureState('review-no-results');
  await pressButton(page, 'Close search');
  await pressButton(page, 'Weigh by product');
  await recorder.captureState('weigh-by-product');
  await recorder.captureEmptyState('weigh-by-product', '/day-view', {
    products: [],
  });
  await pressButton(page, 'Back');

  await saveEstimatedWeights(page);
  await pressButton(page, 'Approve all ready');
  await recorder.captureState('review-bulk-approval-dialog');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Approve/ })
    .click();
  await expectText(page, 'left to review');
  await recorder.captureState('review-bulk-result-dialog');
});

test('order review', async ({ page, recorder }) => {
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'Review');
  await recorder.captureQueryStates('order-review', () =>
    pressFirstButton(page, /Order\s\d+.*to\sweigh/),
  );
  await pressButton(page, 'Approve');
  await recorder.captureState('order-review-field-errors');
  const weightField = page.getByLabel(/^Weight for /).first();
  await weightField.fill('250');
  await weightField.press('Enter');
  await recorder.captureState('order-review-unusual-weight');
  await pressButton(page, 'Confirm');

  await pressFirstButton(page, /^Options for /);
  await recorder.captureState('order-review-line-sheet');
  await pressButton(page, /^Substitute, /);
  await recorder.captureState('order-review-substitute-dialog');
  await pressButton(page, 'Close');
  await recorder.captureDialog('order-review-cancel-dialog', 'Cancel order');
  await recorder.captureSavingStates(
    'order-review',
    () => pressButton(page, 'Save'),
    'VERSION_CONFLICT',
  );
});
