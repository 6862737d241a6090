import { screen } from '@testing-library/react-native';
import { createTestRunOrder } from '../../../../test/factories/runFactories';
import { pressControl } from '../../../../test/renderApp';
import { openRunPlan } from '../../../../test/runPlanActions';
import type { DeliveryConflict } from '../../../api/api.generated';

const SETTLE_ROUTE = 'POST /delivery-conflicts/:id/settle';

async function openConflict(overrides: Partial<DeliveryConflict> = {}) {
  const conflict: DeliveryConflict = {
    id: 'conflict-1',
    reason: 'order_changed',
    order: createTestRunOrder(1),
    runName: 'Harbour run',
    reporterName: 'Dan Price',
    status: 'delivered',
    completedAt: '2027-01-11T06:41:00.000+00:00',
    comment: '',
    recipientName: '',
    signaturePath: null,
    lines: [
      {
        lineId: 'line-1',
        name: 'Whole milk',
        unit: 'bottle',
        reportedQty: 3,
        approvedQty: 2,
      },
    ],
    canAccept: true,
    ...overrides,
  };
  const { api } = await openRunPlan({}, [conflict]);
  api.setHandler(SETTLE_ROUTE, () => undefined);
  await pressControl('Settle');
  return api;
}

it("sets the driver's quantity beside the order's", async () => {
  await openConflict();

  expect(screen.getByText('3 bottles')).toBeOnTheScreen();
  expect(screen.getByText('2 bottles on the order')).toBeOnTheScreen();
});

it.each([
  ['accepted', /^Accept the record/, 'Accept and invoice'],
  ['dismissed', /^Dismiss the record/, 'Dismiss record'],
])(
  'settles a conflict as %s after confirmation',
  async (resolution, label, confirmLabel) => {
    const api = await openConflict();

    await pressControl(label);
    await pressControl(confirmLabel);

    expect(api.getRequests(SETTLE_ROUTE)).toMatchObject([
      { body: { resolution } },
    ]);
  },
);

it('marks Accept as busy while its request is in flight', async () => {
  const api = await openConflict();
  api.setHandler(SETTLE_ROUTE, () => new Promise(() => {}));

  await pressControl(/^Accept the record/);
  await pressControl('Accept and invoice');

  expect(screen.getByLabelText(/^Accept the record/)).toBeBusy();
});

it('explains how to charge for a cancelled order instead of offering Accept', async () => {
  await openConflict({
    reason: 'order_cancelled',
    order: createTestRunOrder(1, { status: 'cancelled' }),
    canAccept: false,
  });

  expect(
    screen.getByText(/take a new order for the customer/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Accept the record/)).toBeNull();
});
