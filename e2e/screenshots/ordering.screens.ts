import type { Page } from '@playwright/test';
import {
  CUSTOMER_EMAIL,
  expectText,
  fillField,
  openTab,
  pressButton,
  pressFirstButton,
  selectRadio,
  signIn,
  STAFF_EMAIL,
} from './support/actions';
import { test } from './support/fixtures';

async function addUsualProducts(page: Page, productCount: number) {
  for (let index = 0; index < productCount; index += 1) {
    await pressFirstButton(page, /as last time$/);
  }
}

/** The label of a date with an open order continues after a comma. */
async function chooseDateWithoutOrder(page: Page) {
  await pressButton(page, /Change date$/);
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /^[^,]+$/, disabled: false })
    .last()
    .click();
}

test('catalogue', async ({ page, recorder }) => {
  await recorder.captureQueryStates('catalogue', () =>
    signIn(page, CUSTOMER_EMAIL),
  );
  await recorder.captureEmptyState('catalogue', '/catalogue', { products: [] });
  await addUsualProducts(page, 3);
  await recorder.captureState('catalogue-with-basket');
  await pressFirstButton(page, /^Quantity of/);
  await fillField(page, 'Quantity', 'two');
  await pressButton(page, 'Done');
  await recorder.captureState('catalogue-quantity-dialog-field-errors');
  await pressButton(page, 'Close');
  await recorder.captureDialog('catalogue-date-dialog', /Change date$/);

  await selectRadio(page, 'Offers');
  await recorder.captureState('catalogue-offers');
  await pressFirstButton(page, /^Offer, /);
  await recorder.captureState('catalogue-product-sheet');
  await pressButton(page, 'Close');
  await fillField(page, /^Search \d+ products/, 'zzz');
  await expectText(page, 'No matching products');
  await recorder.captureState('catalogue-no-results');
});

// A wide window leaves the Basket tab, so the tab is opened again after each capture.
test('basket and order edit', async ({ page, recorder }) => {
  await signIn(page, CUSTOMER_EMAIL);
  await openTab(page, 'Basket');
  await recorder.captureState('basket-empty');
  await openTab(page, 'Catalogue');
  await addUsualProducts(page, 4);
  await chooseDateWithoutOrder(page);
  await openTab(page, 'Basket');
  await recorder.captureState('basket');
  await openTab(page, 'Basket');
  await recorder.captureOfflineState('basket-offline');
  await openTab(page, 'Basket');
  await recorder.captureDialog('basket-note-dialog', 'Add a note or PO number');
  await openTab(page, 'Basket');
  await recorder.captureDialog('basket-clear-dialog', 'Clear');
  await openTab(page, 'Basket');
  await pressButton(page, 'Place order');
  await expectText(page, 'Order placed');
  await recorder.captureState('order-placed');

  await pressButton(page, 'View order');
  await recorder.captureState('order-open');
  await pressButton(page, 'Change order');
  await recorder.captureState('order-edit');
  await pressFirstButton(page, /^Increase/);
  await recorder.captureSavingStates(
    'order-edit',
    () => pressButton(page, 'Save'),
    'VERSION_CONFLICT',
  );
  await recorder.captureDialog('order-edit-discard-dialog', 'Back');
  await pressButton(page, 'Add products');
  await recorder.captureState('order-edit-catalogue');
});

test('phone order', async ({ page, recorder }) => {
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'Customers');
  await pressButton(page, /^The Anchor/);
  await recorder.captureQueryStates('phone-order', () =>
    pressButton(page, /^Place an order/),
  );
  await addUsualProducts(page, 4);
  await chooseDateWithoutOrder(page);
  await pressButton(page, 'View basket');
  await recorder.captureSavingStates('phone-order-basket', () =>
    pressButton(page, 'Place order'),
  );
});

test('standing orders', async ({ page, recorder }) => {
  await signIn(page, STAFF_EMAIL);
  await openTab(page, 'Customers');
  await pressButton(page, /^Park Row/);
  await recorder.captureQueryStates('standing-orders', () =>
    pressFirstButton(page, /^Standing orders for/),
  );
  await recorder.captureEmptyState('standing-orders', '/standing-orders');
  await pressFirstButton(page, /^Every/);
  await recorder.captureState('standing-order');
  await recorder.captureDialog('standing-order-pause-dialog', 'Pause');
  await recorder.captureDialog(
    'standing-order-end-dialog',
    'End standing order',
  );
  await pressButton(page, 'Edit');
  await recorder.captureState('standing-order-edit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'New standing order');
  await recorder.captureState('standing-order-new');
});
