import {
  addUsualProducts,
  chooseDateWithoutOrder,
  CUSTOMER_EMAIL,
  expectText,
  fillField,
  openTab,
  pressButton,
  pressDialogButton,
  pressFirstButton,
  selectRadio,
  signIn,
} from './support/actions';
import { test } from './support/fixtures';

test('catalogue', async ({ page, recorder }) => {
  await recorder.captureQueryStates('catalogue', () =>
    signIn(page, CUSTOMER_EMAIL),
  );
  await recorder.captureEmptyState('catalogue', '/catalogue', { products: [] });
  await recorder.captureVariant('catalogue-on-hold', '/ordering-terms', {
    onHold: true,
  });
  await recorder.captureVariant('catalogue-no-dates', '/ordering-terms', {
    deliveryDates: [],
  });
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
  await page.route('**/catalogue/products/*', route => route.abort());
  await pressFirstButton(page, /^Offer, /);
  await recorder.captureState('catalogue-product-sheet-error');
  await page.unroute('**/catalogue/products/*');
  await pressDialogButton(page, 'Retry');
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
  await recorder.captureDialog('basket-line-note-dialog', () =>
    pressFirstButton(page, /charged on actual weight/),
  );
  await openTab(page, 'Basket');
  await recorder.captureDialog('basket-clear-dialog', 'Clear');
  await openTab(page, 'Basket');
  await pressButton(page, 'Place order');
  await expectText(page, 'Order placed');
  await recorder.captureState('order-placed');

  await pressButton(page, 'View order');
  await recorder.captureState('order-open');
  await pressButton(page, 'Cancel order');
  await recorder.captureState('order-cancel-dialog');
  await recorder.captureSavingStates(
    'order-cancel-dialog',
    'Cancel this order',
    'CUTOFF_PASSED',
  );
  await pressButton(page, 'Close');
  await pressButton(page, 'Change order');
  await recorder.captureState('order-edit');
  await pressFirstButton(page, /^Increase/);
  await recorder.captureSavingStates('order-edit', 'Save', 'VERSION_CONFLICT');
  await recorder.captureDialog('order-edit-discard-dialog', 'Back');
  await recorder.captureVariant('order-edit-locked', /^\/orders\/[^/]+$/, {
    status: 'closed',
    allowedActions: [],
  });
  await pressButton(page, 'Add products');
  await recorder.captureState('order-edit-catalogue');
});

test('adding to an open order', async ({ page, recorder }) => {
  await signIn(page, CUSTOMER_EMAIL);
  await addUsualProducts(page, 4);
  await openTab(page, 'Basket');
  await pressButton(page, 'Place order');
  await pressButton(page, 'Done');
  await openTab(page, 'Catalogue');
  await addUsualProducts(page, 1);
  await recorder.captureState('catalogue-with-open-order');
  await openTab(page, 'Basket');
  await pressButton(page, 'Add to order');
  await recorder.captureState('order-edit-basket-offer');

  for (let index = 0; index < 4; index += 1) {
    await pressFirstButton(page, /^Quantity of/);
    await fillField(page, 'Quantity', '0');
    await pressButton(page, 'Done');
  }
  await expectText(page, 'Nothing left on this order');
  await recorder.captureState('order-edit-empty');
});
