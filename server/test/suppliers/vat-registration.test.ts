import { readDocumentText } from '../support/document-factories.js';
import { createRequestedLine } from '../support/order-factories.js';
import { createTestProduct } from '../support/product-factories.js';
import { createApprovedOrder } from '../support/review-factories.js';
import { deliverOrder, fetchOrder } from '../support/run-factories.js';
import { createBusinessDetailsInput } from '../support/supplier-inputs.js';
import {
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { useTestServer } from '../support/test-server.js';

const VAT_NUMBER = 'GB123456789';

const server = useTestServer();

/** Approves an order of £10.00 of a product with 20% VAT. */
async function createStandardRatedOrder(vatNumber: string | null) {
  const tenant = await createTestTenant(server, { vatNumber });
  const product = await createTestProduct(tenant, {
    unitPriceMinor: 1000,
    vatRate: 20,
  });
  const order = await createApprovedOrder(tenant, {
    lines: [createRequestedLine(product)],
  });
  return { tenant, order };
}

function setVatNumber({ staff }: TestTenant, vatNumber: string | null) {
  return getSuccessBody(
    staff.put('/supplier', createBusinessDetailsInput({ vatNumber })),
  );
}

describe.each([
  {
    change: 'removing',
    from: VAT_NUMBER,
    to: null,
    vatMinor: 0,
    total: '£10.00',
  },
  {
    change: 'adding',
    from: null,
    to: VAT_NUMBER,
    vatMinor: 200,
    total: '£12.00',
  },
])('$change the VAT number', ({ from, to, vatMinor, total }) => {
  it('recalculates an undelivered order', async () => {
    const { tenant, order } = await createStandardRatedOrder(from);

    await setVatNumber(tenant, to);

    expect(await fetchOrder(tenant, order)).toMatchObject({ vatMinor });
  });

  it('applies to the invoice of that order', async () => {
    const { tenant, order } = await createStandardRatedOrder(from);
    await setVatNumber(tenant, to);

    await deliverOrder(tenant, order);

    expect(await readDocumentText(tenant, order, 'invoice')).toContain(
      `Total due ${total}`,
    );
  });

  it('leaves a delivered order unchanged', async () => {
    const { tenant, order } = await createStandardRatedOrder(from);
    const deliveredOrder = await deliverOrder(tenant, order);

    await setVatNumber(tenant, to);

    expect(await fetchOrder(tenant, order)).toEqual(deliveredOrder);
  });
});
