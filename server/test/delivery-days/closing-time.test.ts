import { createOpenOrder } from '../support/order-factories.js';
import { fetchOrder } from '../support/run-factories.js';
import { openDate } from '../support/schedule-actions.js';
import {
  createBusinessDetailsInput,
  createPatternInput,
} from '../support/supplier-inputs.js';
import {
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { AFTER_CUTOFF, DELIVERY_DATE, TODAY } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

/** After the placement, and before the original cut-off. */
const CHANGE_TIME = '2027-01-11T21:30:00.000Z';

const CHANGES = {
  "move the date's cut-off to before the placement": (tenant: TestTenant) =>
    openDate(tenant, DELIVERY_DATE, '20:00'),
  "move the date's cut-off to just after the placement": (tenant: TestTenant) =>
    openDate(tenant, DELIVERY_DATE, '21:15'),
  "move the weekly pattern's cut-off into the past": ({ staff }: TestTenant) =>
    staff.put('/delivery-schedule/pattern', createPatternInput([2], '20:00')),
  'choose a time zone in which the cut-off has passed': ({
    staff,
  }: TestTenant) =>
    staff.put(
      '/supplier',
      createBusinessDetailsInput({ timezone: 'Europe/Athens' }),
    ),
  'move it to a date whose cut-off has passed': (
    { staff }: TestTenant,
    orderId: string,
  ) =>
    staff.post(`/delivery-schedule/dates/${DELIVERY_DATE}/orders/move`, {
      orderIds: [orderId],
      newDate: TODAY,
    }),
};

const server = useTestServer();

it.each(Object.entries(CHANGES))(
  'closes an order at the time when staff %s',
  async (_name, sendChange) => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);
    server.clock.setNow(CHANGE_TIME);

    await getSuccessBody(sendChange(tenant, order.id));

    server.clock.setNow(AFTER_CUTOFF);
    const { events } = await fetchOrder(tenant, order);
    const closingTimes = events
      .filter(({ kind }) => kind === 'closed')
      .map(({ occurredAt }) => new Date(occurredAt).toISOString());
    expect(closingTimes).toEqual([CHANGE_TIME]);
  },
);
