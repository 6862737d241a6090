import type { Locator, Page } from '@playwright/test';
import {
  expectText,
  fillField,
  openTab,
  pressButton,
  pressDialogButton,
  pressFirstButton,
  selectRadio,
  signIn,
  STAFF_EMAIL,
  waitForToastToClose,
} from './support/actions';
import { test } from './support/fixtures';
import { VIEWPORTS } from './support/settings';

async function enterEstimatedWeight(weightField: Locator) {
  const estimate = await weightField.getAttribute('placeholder');
  await weightField.fill(estimate.replace('est. ', ''));
}

async function approveReadyOrders(page: Page) {
  await pressButton(page, 'Approve all ready');
  await pressDialogButton(page, /^Approve/);
}

test('day view', async ({ page, recorder }) => {
  await recorder.captureQueryStates('day', () => signIn(page, STAFF_EMAIL));
  await recorder.captureDialog('day-date-dialog', 'Choose a date');
  await recorder.captureVariant('day-no-orders', '/day-view', {
    products: [],
    statusTotals: [],
  });
  await pressButton(page, 'Pick list');
  await page
    .getByRole('img', { name: /Pick.list/i })
    .first()
    .waitFor();
  await recorder.captureState('pick-list');
  await pressButton(page, 'Back');
  await selectRadio(page, 'By customer');
  await recorder.captureState('day-by-customer');
  await pressButton(page, 'Search this day');
  await fillField(page, 'Customer or order number', 'zzz');
  await expectText(page, 'Nothing matches');
  await recorder.captureState('day-no-results');
});

test('weighing a product', async ({ page, recorder }) => {
  await signIn(page, STAFF_EMAIL);
  await expectText(page, /to\sweigh/);
  await recorder.captureQueryStates('day-product', () =>
    pressFirstButton(page, /to\sweigh/),
  );
  await recorder.captureDialog(
    'day-product-batch-dialog',
    'Add batch reference',
  );
  await recorder.captureEmptyState('day-product', /^\/day-view\/products\//, {
    lines: [],
  });
  await enterEstimatedWeight(page.getByLabel(/^Weight for /).first());
  await recorder.captureSavingStates(
    'day-product',
    () => pressFirstButton(page, /^Save/),
    'VERSION_CONFLICT',
  );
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

  await pressFirstButton(page, /, 1\sto\sweigh/);
  await enterEstimatedWeight(page.getByLabel(/^Weight for /));
  await pressButton(page, 'Save');
  await waitForToastToClose(page, 'Saved');
  await pressButton(page, 'Back');
  await recorder.captureDialog(
    'review-bulk-approval-dialog',
    'Approve all ready',
  );
  await recorder.captureSavingStates('review', () => approveReadyOrders(page));
  await approveReadyOrders(page);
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
  await pressFirstButton(page, /^Options for /);
  await pressButton(page, /^Batch reference/);
  await recorder.captureState('order-review-batch-dialog');
  await pressButton(page, 'Close');
  await recorder.captureDialog('order-review-add-dialog', 'Add product');
  await recorder.captureDialog('order-review-cancel-dialog', 'Cancel order');
  await recorder.captureSavingStates(
    'order-review',
    'Save',
    'VERSION_CONFLICT',
  );
});

test('approving an order', async ({ page, recorder }) => {
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'Review');
  await pressFirstButton(page, /, 1\sto\sweigh/);
  await enterEstimatedWeight(page.getByLabel(/^Weight for /));
  await recorder.captureToast('order-review-saved', 'Save', 'Saved');
  await page
    .getByRole('button', { name: /^Decrease/ })
    .last()
    .click();
  // Only a wide window shows the queue beside an order with unsaved changes.
  await page.setViewportSize(VIEWPORTS.tablet);
  await recorder.captureDialog('review-unsaved-dialog', 'Approve all ready');
  await pressButton(page, 'Approve');
  await expectText(page, /^Order\s\d+\sapproved/);
  await recorder.captureState('order-review-approved');
});
