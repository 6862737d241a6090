import { createClosedOrder } from '../support/order-factories.js';
import { readPdfPages } from '../support/pdf-text.js';
import { createApprovedOrder } from '../support/review-factories.js';
import { createPlannedRun } from '../support/run-factories.js';
import { createTestTenant } from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it("renders the approved orders' notes in stop order", async () => {
  const tenant = await createTestTenant(server);
  const lastOrder = await createApprovedOrder(tenant, { note: 'Last stop' });
  const firstOrder = await createApprovedOrder(tenant, { note: 'First stop' });
  const run = await createPlannedRun(tenant, [
    firstOrder,
    await createClosedOrder(tenant),
    lastOrder,
  ]);

  const response = await tenant.staff.get(`/runs/${run.id}/delivery-notes`);

  expect(await readPdfPages(response.body)).toEqual([
    expect.stringContaining('First stop'),
    expect.stringContaining('Last stop'),
  ]);
});

it('returns 409 when no order of the run is approved', async () => {
  const tenant = await createTestTenant(server);
  const run = await createPlannedRun(tenant, [await createClosedOrder(tenant)]);

  const response = await tenant.staff.get(`/runs/${run.id}/delivery-notes`);

  expect(response.body.code).toBe('ORDER_NOT_APPROVED');
});
