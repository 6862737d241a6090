import { sql } from 'kysely';
import { Database } from '../../src/database/database.js';
import { runAsMember } from '../isolation/member-transaction.js';
import {
  createOpenOrder,
  createRequestedLine,
} from '../support/order-factories.js';
import {
  createProductRequest,
  createProductWithPhoto,
  getPhotoUrl,
} from '../support/product-admin-factories.js';
import { createTestProduct } from '../support/product-factories.js';
import { createApprovedOrder } from '../support/review-factories.js';
import {
  createDeliveredOrder,
  createPlannedStop,
  fetchOrder,
} from '../support/run-factories.js';
import {
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let tenant: TestTenant;

beforeEach(async () => {
  tenant = await createTestTenant(server);
});

async function createLinesWithPhoto() {
  const { photoStoragePath } = await createProductWithPhoto(tenant);
  const product = await createTestProduct(tenant, { photoStoragePath });
  return { photoStoragePath, lines: [createRequestedLine(product)] };
}

describe('photoStoragePath', () => {
  it('is on the line of an order', async () => {
    const { photoStoragePath, lines } = await createLinesWithPhoto();

    const order = await createOpenOrder(tenant, { lines });

    expect(order.lines).toMatchObject([{ photoStoragePath }]);
  });

  it('is null once staff remove the photo of an ordered product', async () => {
    const { lines } = await createLinesWithPhoto();
    const order = await createOpenOrder(tenant, { lines });

    await getSuccessBody(
      tenant.staff.put(
        `/products/${lines[0].productId}`,
        createProductRequest({ photoBase64: null }),
      ),
    );

    expect((await fetchOrder(tenant, order)).lines).toMatchObject([
      { photoStoragePath: null },
    ]);
  });

  it("is on the line of a driver's stop", async () => {
    const { photoStoragePath, lines } = await createLinesWithPhoto();
    await createPlannedStop(
      tenant,
      await createApprovedOrder(tenant, { lines }),
    );

    const { items } = await getSuccessBody(tenant.driver.get('/runs/today'));

    expect(items[0].stops[0].lines).toMatchObject([{ photoStoragePath }]);
  });

  it('is on the line of a creditable invoice', async () => {
    const { photoStoragePath, lines } = await createLinesWithPhoto();
    const { id } = await createDeliveredOrder(tenant, { lines });

    const invoice = await getSuccessBody(
      tenant.customer.get(`/orders/${id}/creditable-invoice`),
    );

    expect(invoice.lines).toMatchObject([{ photoStoragePath }]);
  });
});

describe('driver access', () => {
  it('returns 404 for a photo when the driver has no run', async () => {
    const product = await createProductWithPhoto(tenant);

    const { status } = await tenant.driver.get(getPhotoUrl(product));

    expect(status).toBe(404);
  });

  it("hides the PDFs of the driver's own stops from the driver role", async () => {
    const { photoStoragePath, lines } = await createLinesWithPhoto();
    const { documents } = await createDeliveredOrder(tenant, { lines });
    await getSuccessBody(tenant.staff.get(`/documents/${documents[0].id}`));

    const { rows } = await runAsMember(server, tenant.driver, () =>
      sql`select storage_path from files`.execute(
        server.application.get(Database).query,
      ),
    );

    expect(rows).toEqual([{ storagePath: photoStoragePath }]);
  });
});
