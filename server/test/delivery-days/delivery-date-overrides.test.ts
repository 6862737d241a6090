import {
  createOpenOrder,
  createOrderRequest,
  sendOrderRequest,
} from '../support/order-factories.js';
import { fetchOrder } from '../support/run-factories.js';
import {
  closeDate,
  findScheduledDay,
  openDate,
} from '../support/schedule-actions.js';
import { createPatternInput } from '../support/supplier-inputs.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { AFTER_CUTOFF, DELIVERY_DATE } from '../support/test-dates.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('closing a date', () => {
  it('rejects orders for the date', async () => {
    const tenant = await createTestTenant(server);

    await closeDate(tenant, DELIVERY_DATE);

    expect((await sendOrderRequest(tenant)).body.code).toBe(
      'DELIVERY_DATE_UNAVAILABLE',
    );
  });

  it('returns 409 with the order count while the date has orders', async () => {
    const tenant = await createTestTenant(server);
    await createOpenOrder(tenant);

    const { body } = await closeDate(tenant, DELIVERY_DATE);

    expect(body).toMatchObject({
      statusCode: 409,
      code: 'DELIVERY_DATE_HAS_ORDERS',
      details: { count: 1 },
    });
  });

  it('ignores cancelled orders', async () => {
    const tenant = await createTestTenant(server);
    const { id, version } = await createOpenOrder(tenant);
    await tenant.customer.post(`/orders/${id}/cancel`, { version });

    expect((await closeDate(tenant, DELIVERY_DATE)).status).toBe(204);
  });

  it('keeps a date beyond 8 weeks closed once the job reaches it', async () => {
    const tenant = await createTestTenant(server);
    await closeDate(tenant, '2027-03-26');
    server.clock.setNow('2027-03-01T12:00:00Z');

    await server.executeJob('generate-delivery-days');

    expect((await findScheduledDay(tenant, '2027-03-26')).open).toBe(false);
  });

  it('rejects either the closure or a concurrent placement', async () => {
    const tenant = await createTestTenant(server);
    const request = await createOrderRequest(tenant);

    const responses = await Promise.all([
      tenant.customer.post('/orders', request),
      closeDate(tenant, DELIVERY_DATE),
    ]);

    expect(responses.filter(({ status }) => status === 409)).toHaveLength(1);
  });

  it.each(['2027-01-10', '2028-06-01', '2027-02-30'])(
    'returns 400 for date %s',
    async date => {
      const tenant = await createTestTenant(server);

      expect((await closeDate(tenant, date)).status).toBe(400);
    },
  );
});

describe('opening a date', () => {
  it('accepts orders for a date outside the pattern', async () => {
    const tenant = await createTestTenant(server);
    await tenant.staff.put(
      '/delivery-schedule/pattern',
      createPatternInput([]),
    );

    await openDate(tenant, DELIVERY_DATE, '22:00');

    expect((await sendOrderRequest(tenant)).status).toBe(200);
  });

  it("removes the override when the cut-off equals the pattern's", async () => {
    const tenant = await createTestTenant(server);
    await closeDate(tenant, DELIVERY_DATE);

    await openDate(tenant, DELIVERY_DATE, '22:00');

    expect(await findScheduledDay(tenant, DELIVERY_DATE)).toMatchObject({
      open: true,
      isOverride: false,
    });
  });
});

describe('changing a cut-off', () => {
  it('keeps open orders open until the later cut-off', async () => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);

    await openDate(tenant, DELIVERY_DATE, '23:00');
    server.clock.setNow(AFTER_CUTOFF);

    expect((await fetchOrder(tenant, order)).status).toBe('open');
  });

  it('closes open orders when the new cut-off has passed', async () => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);

    await openDate(tenant, DELIVERY_DATE, '20:00');

    expect((await fetchOrder(tenant, order)).status).toBe('closed');
  });

  it("closes the date's orders before it moves a passed cut-off later", async () => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);
    server.clock.setNow(AFTER_CUTOFF);

    await openDate(tenant, DELIVERY_DATE, '23:00');

    expect((await fetchOrder(tenant, order)).status).toBe('closed');
  });

  it('accepts new orders after a passed cut-off moves later', async () => {
    const tenant = await createTestTenant(server);
    server.clock.setNow(AFTER_CUTOFF);

    await openDate(tenant, DELIVERY_DATE, '23:00');

    expect((await sendOrderRequest(tenant)).body.status).toBe('open');
  });
});
