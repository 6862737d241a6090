import { randomUUID } from 'node:crypto';
import { createOpenReport, sendReport } from '../support/document-factories.js';
import { createApprovedOrder } from '../support/review-factories.js';
import { createDeliveredOrder } from '../support/run-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('reporting', () => {
  it("leaves a customer's report open, without a credit note", async () => {
    const tenant = await createTestTenant(server);
    const order = await createDeliveredOrder(tenant);

    const response = await sendReport(tenant.customer, order, 1, {
      note: 'Leaking',
    });

    expect(response.body).toMatchObject({
      status: 'open',
      note: 'Leaking',
      creditNote: null,
      productNames: ['Whole milk'],
      lines: [{ reason: 'damaged', reportedQty: 1, acceptedQty: null }],
    });
  });

  it('returns 404 for an order that is not delivered', async () => {
    const tenant = await createTestTenant(server);
    const order = await createApprovedOrder(tenant);

    const response = await sendReport(tenant.customer, order);

    expect(response.status).toBe(404);
  });

  it('rejects a fraction of a product that is not sold by weight', async () => {
    const tenant = await createTestTenant(server);
    const order = await createDeliveredOrder(tenant);

    const response = await sendReport(tenant.customer, order, 0.5);

    expect(response.body.code).toBe('WHOLE_QUANTITY_REQUIRED');
  });

  it('reserves the quantity of an open report', async () => {
    const tenant = await createTestTenant(server);
    const { orderId } = await createOpenReport(tenant);

    const response = await tenant.customer.get(
      `/orders/${orderId}/creditable-invoice`,
    );

    expect(response.body.lines).toMatchObject([
      { invoicedQty: 2, pendingQty: 1, availableQty: 1 },
    ]);
  });

  it.each(['customer', 'staff'] as const)(
    'creates one report when %s sends a clientId twice at once',
    async role => {
      const tenant = await createTestTenant(server);
      const order = await createDeliveredOrder(tenant);
      const overrides = { clientId: randomUUID() };

      const [first, second] = await Promise.all([
        sendReport(tenant[role], order, 1, overrides),
        sendReport(tenant[role], order, 1, overrides),
      ]);

      expect(second).toMatchObject({ status: 200, body: first.body });
    },
  );
});

describe('resolving', () => {
  it('credits the reported quantity on accept', async () => {
    const tenant = await createTestTenant(server);
    const { id } = await createOpenReport(tenant);

    const response = await tenant.staff.post(
      `/problem-reports/${id}/accept`,
      {},
    );

    expect(response.body).toMatchObject({
      status: 'accepted',
      lines: [{ acceptedQty: 1 }],
      creditNote: { reference: 'CN-0001', totalMinor: -168 },
    });
  });

  it('credits a quantity that staff changed', async () => {
    const tenant = await createTestTenant(server);
    const { id, lines } = await createOpenReport(tenant);

    const response = await tenant.staff.post(`/problem-reports/${id}/accept`, {
      lines: [{ productId: lines[0].productId, acceptedQty: 2 }],
    });

    expect(response.body).toMatchObject({
      lines: [{ reportedQty: 1, acceptedQty: 2 }],
      creditNote: { totalMinor: -336 },
    });
  });

  it.each([
    [0, 'VALIDATION_FAILED'],
    [3, 'CREDIT_EXCEEDS_INVOICE'],
  ])('rejects accepting %d of 2 with %s', async (acceptedQty, expectedCode) => {
    const tenant = await createTestTenant(server);
    const { id, lines } = await createOpenReport(tenant);

    const response = await tenant.staff.post(`/problem-reports/${id}/accept`, {
      lines: [{ productId: lines[0].productId, acceptedQty }],
    });

    expect(response.body.code).toBe(expectedCode);
  });

  it('shows the customer why a report was declined', async () => {
    const tenant = await createTestTenant(server);
    const { id } = await createOpenReport(tenant);
    await tenant.staff.post(`/problem-reports/${id}/decline`, {
      response: 'Signed for in full',
    });

    const response = await tenant.customer.get(`/problem-reports/${id}`);

    expect(response.body).toMatchObject({
      status: 'declined',
      response: 'Signed for in full',
      creditNote: null,
    });
  });

  it('requires a response to decline', async () => {
    const tenant = await createTestTenant(server);
    const { id } = await createOpenReport(tenant);

    const response = await tenant.staff.post(`/problem-reports/${id}/decline`, {
      response: ' ',
    });

    expect(response.status).toBe(400);
  });

  it('releases the quantity of a declined report', async () => {
    const tenant = await createTestTenant(server);
    const order = await createDeliveredOrder(tenant);
    const { id } = await createOpenReport(tenant, order, 2);
    await tenant.staff.post(`/problem-reports/${id}/decline`, {
      response: 'Signed for in full',
    });

    const response = await sendReport(tenant.customer, order, 2);

    expect(response.status).toBe(200);
  });

  it('returns 409 to one of two concurrent acceptances', async () => {
    const tenant = await createTestTenant(server);
    const url = `/problem-reports/${(await createOpenReport(tenant)).id}/accept`;

    const responses = await Promise.all([
      tenant.staff.post(url, {}),
      tenant.staff.post(url, {}),
    ]);

    expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
      { status: 409, body: { code: 'ALREADY_RESOLVED' } },
    ]);
  });
});

describe('queue', () => {
  it('pages through open reports, oldest first', async () => {
    const tenant = await createTestTenant(server);
    const order = await createDeliveredOrder(tenant);
    const older = await createOpenReport(tenant, order);
    server.clock.setNow('2027-01-12T09:00:00.000Z');
    const newer = await createOpenReport(tenant, order);
    const url = '/problem-reports?filter=open&limit=1';

    const firstPage = (await tenant.staff.get(url)).body;
    const lastPage = (
      await tenant.staff.get(`${url}&cursor=${firstPage.nextCursor}`)
    ).body;

    expect([...firstPage.items, ...lastPage.items]).toMatchObject([
      { id: older.id },
      { id: newer.id },
    ]);
  });

  it.each([
    ['open', 'open'],
    ['resolved', 'accepted'],
  ])('filters by %s', async (filter, expectedStatus) => {
    const tenant = await createTestTenant(server);
    const order = await createDeliveredOrder(tenant);
    await sendReport(tenant.customer, order);
    await sendReport(tenant.staff, order);

    const response = await tenant.staff.get(
      `/problem-reports?filter=${filter}`,
    );

    expect(response.body.items).toMatchObject([{ status: expectedStatus }]);
  });

  it("counts only the supplier's open reports", async () => {
    await createOpenReport(await createTestTenant(server));
    const tenant = await createTestTenant(server);
    const order = await createDeliveredOrder(tenant);
    await sendReport(tenant.customer, order);
    await sendReport(tenant.staff, order);

    const response = await tenant.staff.get('/problem-reports/open-count');

    expect(response.body).toEqual({ count: 1 });
  });
});
