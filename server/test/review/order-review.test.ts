import {
  createTestProduct,
  createWeighedProduct,
} from '../support/product-factories.js';
import {
  createClosedOrderOf,
  sendReview,
} from '../support/review-factories.js';
import {
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

/** Creates a closed order for 2 of a product that is sold by weight, unless overridden. */
async function createFixture(productOverrides = {}) {
  const tenant = await createTestTenant(server);
  const product = await createWeighedProduct(tenant, productOverrides);
  const order = await createClosedOrderOf(tenant, product, 2);
  return { tenant, order, productId: product.id };
}

async function createAddition(tenant: TestTenant, productOverrides = {}) {
  const { id } = await createTestProduct(tenant, {
    name: 'Burgers',
    unitPriceMinor: 500,
    ...productOverrides,
  });
  return { productId: id, approvedQty: 3, unitPriceMinor: 500 };
}

describe('editing a line', () => {
  it('saves a weight without approving', async () => {
    const { tenant, order, productId } = await createFixture();

    const response = await sendReview(tenant, order, [
      { productId, actualWeightKg: 2.35 },
    ]);

    expect(response.body).toMatchObject({ status: 'closed', netMinor: 1880 });
  });

  it('sets approvedQty of loose goods to their weight', async () => {
    const { tenant, order, productId } = await createFixture({ unit: 'kg' });

    const response = await sendReview(tenant, order, [
      { productId, actualWeightKg: 2.35 },
    ]);

    expect(response.body.lines).toMatchObject([
      { approvedQty: 2.35, lineTotalMinor: 1880 },
    ]);
  });

  it('keeps the weight when only batchReference changes', async () => {
    const { tenant, order, productId } = await createFixture();
    const weighedOrder = await getSuccessBody(
      sendReview(tenant, order, [{ productId, actualWeightKg: 2.35 }]),
    );

    const response = await sendReview(tenant, weighedOrder, [
      { productId, batchReference: 'LOT-7' },
    ]);

    expect(response.body.lines).toMatchObject([
      { actualWeightKg: 2.35, batchReference: 'LOT-7' },
    ]);
  });

  it('clears the weight when approvedQty changes', async () => {
    const { tenant, order, productId } = await createFixture();
    const weighedOrder = await getSuccessBody(
      sendReview(tenant, order, [{ productId, actualWeightKg: 2.35 }]),
    );

    const response = await sendReview(tenant, weighedOrder, [
      { productId, approvedQty: 1 },
    ]);

    expect(response.body.lines[0].actualWeightKg).toBeNull();
  });

  it.each([0, -1, 2.3456, 100_001])(
    'rejects actualWeightKg=%d',
    async actualWeightKg => {
      const { tenant, order, productId } = await createFixture();

      const response = await sendReview(tenant, order, [
        { productId, actualWeightKg },
      ]);

      expect(response.body.details.fields[0].path).toBe(
        'lines.0.actualWeightKg',
      );
    },
  );

  it('rejects a fractional quantity of a product that is not sold by weight', async () => {
    const { tenant, order, productId } = await createFixture({
      soldByWeight: false,
    });

    const response = await sendReview(tenant, order, [
      { productId, approvedQty: 1.5 },
    ]);

    expect(response.body.code).toBe('WHOLE_QUANTITY_REQUIRED');
  });

  it('returns 409 when version is stale', async () => {
    const { tenant, order, productId } = await createFixture();
    await sendReview(tenant, order, [{ productId, actualWeightKg: 2.1 }]);

    const response = await sendReview(tenant, order, [
      { productId, actualWeightKg: 2.2 },
    ]);

    expect(response.body).toMatchObject({
      statusCode: 409,
      code: 'VERSION_CONFLICT',
    });
  });
});

describe('adding a product', () => {
  it('appends a line at the customer’s price with orderedQty 0', async () => {
    const { tenant, order } = await createFixture();

    const response = await sendReview(tenant, order, [
      await createAddition(tenant),
    ]);

    expect(response.body.lines[1]).toMatchObject({
      name: 'Burgers',
      orderedQty: 0,
      lineTotalMinor: 1500,
    });
  });

  it('removes an added line that is set to 0', async () => {
    const { tenant, order } = await createFixture();
    const addition = await createAddition(tenant);
    const editedOrder = await getSuccessBody(
      sendReview(tenant, order, [addition]),
    );

    const response = await sendReview(tenant, editedOrder, [
      { ...addition, approvedQty: 0 },
    ]);

    expect(response.body).toMatchObject({
      lineCount: 1,
      lines: [{ name: 'Beef mince' }],
    });
  });

  it('rejects a product without a price by name', async () => {
    const { tenant, order } = await createFixture();
    const addition = await createAddition(tenant, { unitPriceMinor: null });

    const response = await sendReview(tenant, order, [addition]);

    expect(response.body).toMatchObject({
      code: 'PRODUCT_UNAVAILABLE',
      details: { products: [{ name: 'Burgers' }] },
    });
  });

  it('rejects a price other than the current one', async () => {
    const { tenant, order } = await createFixture();
    const addition = await createAddition(tenant, { unitPriceMinor: 550 });

    const response = await sendReview(tenant, order, [addition]);

    expect(response.body.code).toBe('PRICE_CHANGED');
  });

  it('records the product that a substitute replaces', async () => {
    const { tenant, order, productId } = await createFixture();
    const addition = await createAddition(tenant);

    const response = await sendReview(tenant, order, [
      { productId, approvedQty: 0 },
      { ...addition, substitutesProductId: productId },
    ]);

    expect(response.body.lines[1].substitutesProductId).toBe(productId);
  });

  it('rejects a substitute for a product that was not ordered', async () => {
    const { tenant, order } = await createFixture();
    const addition = await createAddition(tenant);
    const milk = await createTestProduct(tenant);

    const response = await sendReview(tenant, order, [
      { ...addition, substitutesProductId: milk.id },
    ]);

    expect(response.body.details.fields[0].path).toBe(
      'lines.0.substitutesProductId',
    );
  });
});
