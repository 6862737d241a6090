import {
  addUsualProducts,
  CUSTOMER_EMAIL,
  expectText,
  fillField,
  openCustomer,
  openTab,
  pressButton,
  pressFirstButton,
  selectRadio,
  signIn,
} from './support/actions';
import { startRun } from './support/deliveries';
import { test } from './support/fixtures';

test('orders', async ({ api, page, recorder, request }) => {
  await startRun(request);
  await signIn(page, CUSTOMER_EMAIL);
  await recorder.captureQueryStates('orders', () => openTab(page, 'Orders'));
  await recorder.captureEmptyState('orders', '/orders');
  await selectRadio(page, /^Upcoming/);
  await recorder.captureQueryStates('order-out-for-delivery', () =>
    page
      .getByRole('button', { name: /^Details of order/ })
      .last()
      .click(),
  );
  await pressButton(page, 'Back');

  await selectRadio(page, 'Delivered');
  await api.waitUntilIdle();
  await pressFirstButton(page, /^Details of order/);
  await recorder.captureState('order-delivered');
  await recorder.captureState(
    'order-delivered-end',
    page.getByText('Site', { exact: true }),
  );
  await pressButton(page, 'Back');
  await selectRadio(page, 'Cancelled');
  await api.waitUntilIdle();
  await pressFirstButton(page, /^Details of order/);
  await recorder.captureState('order-cancelled');
  await pressButton(page, 'Back');
  await pressButton(page, 'Search orders');
  await fillField(page, 'Product, order or PO number', 'zzz');
  await expectText(page, 'No matching orders');
  await recorder.captureState('orders-no-results');
});

test('documents and reporting a problem', async ({
  api,
  context,
  page,
  recorder,
}) => {
  await signIn(page, CUSTOMER_EMAIL);
  await recorder.captureQueryStates('documents', () =>
    openTab(page, 'Documents'),
  );
  await recorder.captureEmptyState('documents', '/documents');
  await pressButton(page, 'Search documents');
  await fillField(page, 'Invoice, order or PO number', 'zzz');
  await expectText(page, 'No matching documents');
  await recorder.captureState('documents-no-results');
  await pressButton(page, 'Close search');

  await selectRadio(page, 'Invoices');

  await api.waitUntilIdle();
  await context.setOffline(true);
  await pressFirstButton(page, /^Invoice, /);
  await recorder.captureState('pdf-viewer-no-connection');
  await context.setOffline(false);
  await pressButton(page, 'Back');
  await pressFirstButton(page, /^Invoice, /);
  await page
    .getByRole('img', { name: /Invoice/i })
    .first()
    .waitFor();
  await recorder.captureState('pdf-viewer');
  await pressButton(page, 'Back');

  await pressFirstButton(page, /^Open order/);
  await recorder.captureQueryStates('report-problem', /^Report a problem/);
  await page.getByRole('checkbox').first().click();
  await recorder.captureState('report-problem-selection');
  await pressButton(page, 'Continue');
  await recorder.captureState('report-problem-note-dialog');
  await recorder.captureSavingStates(
    'report-problem-note-dialog',
    'Send report',
  );
  await recorder.captureToast(
    'report-problem-sent',
    'Send report',
    'Report sent',
  );
});

test('repeating an order', async ({ api, page, recorder }) => {
  const repeatOrder = () => pressFirstButton(page, /^Repeat/);
  await signIn(page, CUSTOMER_EMAIL);
  await addUsualProducts(page, 2);
  await openTab(page, 'Orders');
  await recorder.captureDialog('repeat-basket-dialog', repeatOrder);
  await api.overrideResponse('/catalogue', { products: [] });
  await recorder.captureDialog('repeat-unavailable-dialog', repeatOrder);
});

test('reopening an order', async ({ page, recorder }) => {
  await openCustomer(page, /^The Anchor/);
  await selectRadio(page, 'Orders');
  await pressFirstButton(page, /Approved/);
  await recorder.captureState('staff-order-approved');
  await pressButton(page, 'Reopen');
  await recorder.captureState('staff-order-reopen-dialog');
  await recorder.captureToast(
    'staff-order-reopened',
    'Reopen order',
    'reopened',
  );
  await pressButton(page, 'Review this order');
  await recorder.captureState('staff-order-review');
});
