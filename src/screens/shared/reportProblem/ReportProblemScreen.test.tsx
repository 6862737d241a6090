import { screen } from '@testing-library/react-native';
import {
  createCreditableLine,
  createTestReport,
  INVOICED_ORDER,
} from '../../../../test/factories/documentFactories';
import type { FakeApi } from '../../../../test/fakeApi/createFakeApi';
import {
  openOrderAsCustomer,
  openOrderAsStaff,
} from '../../../../test/orderDetailActions';
import {
  advanceTime,
  enterText,
  pressControl,
} from '../../../../test/renderApp';

const CREATE_ROUTE = 'POST /orders/:id/problem-reports';
const MILK_ROW = 'Whole milk, 2 bottles invoiced';

function addCreditRoutes(api: FakeApi, line = createCreditableLine()) {
  api.setHandler('GET /orders/:id/creditable-invoice', () => ({
    reference: 'INV-0001',
    orderNumber: 1001,
    lines: [line],
  }));
  api.setHandler(CREATE_ROUTE, () => createTestReport());
  api.setHandler('GET /problem-reports/:id', () => createTestReport());
}

async function openReportForm(line = createCreditableLine()) {
  const { api } = await openOrderAsCustomer(INVOICED_ORDER);
  addCreditRoutes(api, line);
  await pressControl(/^Report a problem/);
  return api;
}

it('sends the reason, quantity and note', async () => {
  const api = await openReportForm();
  await pressControl(MILK_ROW);
  await pressControl('Damaged');
  await pressControl('Increase Whole milk');
  await pressControl('Continue');
  await enterText('What happened (optional)', 'Leaking');

  await pressControl('Send report');

  expect(api.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
    note: 'Leaking',
    lines: [{ productId: 'milk', reason: 'damaged', reportedQty: 2 }],
  });
});

it('shows the report once it is sent', async () => {
  await openReportForm();
  await pressControl(MILK_ROW);
  await pressControl('Continue');

  await pressControl('Send report');

  expect(await screen.findByText('£1.68 claimed')).toBeOnTheScreen();
});

it('disables Continue until a product is chosen', async () => {
  await openReportForm();

  expect(screen.getByLabelText('Continue')).toBeDisabled();
});

it('limits the quantity to what is left to credit', async () => {
  await openReportForm(
    createCreditableLine({ creditedQty: 1, availableQty: 1 }),
  );

  await pressControl(`${MILK_ROW} · 1 credited`);

  expect(screen.getByLabelText('Increase Whole milk')).toBeDisabled();
});

it('repeats the clientId on a retry after a timeout', async () => {
  const api = await openReportForm();
  await pressControl(MILK_ROW);
  await pressControl('Continue');
  api.mode = 'slow';
  await pressControl('Send report');
  api.mode = 'normal';
  await advanceTime(15_000);

  await pressControl('Send report');

  const [first, retry] = api.getRequests(CREATE_ROUTE);
  expect(retry.body.clientId).toBe(first.body.clientId);
});

it('asks before discarding an unsent report', async () => {
  await openReportForm();
  await pressControl(MILK_ROW);

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('asks staff to confirm the amount of a credit, including VAT', async () => {
  const { api } = await openOrderAsStaff(INVOICED_ORDER);
  addCreditRoutes(api, createCreditableLine({ vatRate: 20 }));
  await pressControl(/^Raise a credit/);
  await pressControl(MILK_ROW);

  await pressControl('Continue');

  expect(screen.getByText('Credit £2.02?')).toBeOnTheScreen();
});
