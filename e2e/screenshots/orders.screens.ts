import {
  CUSTOMER_EMAIL,
  expectText,
  fillField,
  openAdmin,
  openTab,
  pressButton,
  pressFirstButton,
  selectRadio,
  signIn,
  waitForToastToClose,
} from './support/actions';
import { startRun } from './support/deliveries';
import { test } from './support/fixtures';

test('orders', async ({ page, recorder, request }) => {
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
  await recorder.waitUntilIdle();
  await pressFirstButton(page, /^Details of order/);
  await recorder.captureState('order-delivered');
  await recorder.captureState(
    'order-delivered-end',
    page.getByText('Site', { exact: true }),
  );
  await pressButton(page, 'Back');
  await pressButton(page, 'Search orders');
  await fillField(page, 'Product, order or PO number', 'zzz');
  await expectText(page, 'No matching orders');
  await recorder.captureState('orders-no-results');
});

test('documents and reporting a problem', async ({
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

  await recorder.waitUntilIdle();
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
  await recorder.captureQueryStates('report-problem', () =>
    pressButton(page, /^Report a problem/),
  );
  await page.getByRole('checkbox').first().click();
  await recorder.captureState('report-problem-selection');
  await pressButton(page, 'Continue');
  await recorder.captureState('report-problem-note-dialog');
  await pressButton(page, 'Send report');
  await waitForToastToClose(page, /^Report sent/);
  await recorder.captureState('report-problem-sent');
});

test('problems and credits', async ({ page, recorder }) => {
  await openAdmin(page);
  await recorder.captureQueryStates('problem-reports', () =>
    pressButton(page, /^Problems and credits/),
  );
  await recorder.captureEmptyState('problem-reports', '/problem-reports');
  await recorder.captureQueryStates('problem-report', () =>
    pressFirstButton(page, /Waiting$/),
  );
  await recorder.captureDialog('problem-report-credit-dialog', /^Credit £/);
  await recorder.captureDialog('problem-report-decline-dialog', 'Decline');
  await pressButton(page, 'Back');
  await selectRadio(page, 'Answered');
  await pressFirstButton(page, /Credited/);
  await recorder.captureState('problem-report-credited');
});
