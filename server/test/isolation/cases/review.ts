import { createClosedOrder } from '../../support/order-factories.js';
import {
  createTestProduct,
  createWeighedProduct,
} from '../../support/product-factories.js';
import {
  createApprovedOrder,
  createClosedOrderOf,
} from '../../support/review-factories.js';
import type { TestTenant } from '../../support/tenant-factories.js';
import type { MemberRouteCase, RouteCases } from '../route-case.js';

function createReviewCase(
  method: 'POST' | 'PUT',
  action: string,
): MemberRouteCase {
  async function createRequest(tenant: TestTenant, lineOverrides = {}) {
    const { id, version, lines } = await createClosedOrder(tenant);
    const { id: productId, unitPriceMinor } = await createTestProduct(tenant);
    const edit = {
      productId,
      unitPriceMinor,
      approvedQty: 1,
      substitutesProductId: lines[0].productId,
      ...lineOverrides,
    };
    return {
      method,
      url: `/orders/${id}/${action}`,
      body: { version, lines: [edit] },
    };
  }
  return {
    access: ['staff'],
    target: 'resource',
    createRequest,
    foreignReferences: {
      productId: async (tenant, other) =>
        createRequest(tenant, {
          productId: (await createTestProduct(other)).id,
        }),
      substitutesProductId: async (tenant, other) =>
        createRequest(tenant, {
          substitutesProductId: (await createTestProduct(other)).id,
        }),
    },
  };
}

async function createBulkApproval(tenant: TestTenant) {
  const { id, version } = await createClosedOrder(tenant);
  return {
    method: 'POST',
    url: '/review-queue/approve',
    body: { orders: [{ id, version }] },
  } as const;
}

async function createWeighing(tenant: TestTenant, overrides = {}) {
  const product = await createWeighedProduct(tenant);
  const order = await createClosedOrderOf(tenant, product, 2);
  const weight = {
    orderId: order.id,
    actualWeightKg: 2.35,
    previousQty: 2,
    previousWeightKg: null,
  };
  return {
    method: 'POST',
    url: '/review-queue/weights',
    body: { productId: product.id, weights: [weight], ...overrides },
  } as const;
}

export const cases: RouteCases = {
  approveOrder: createReviewCase('POST', 'approve'),
  saveOrderReview: createReviewCase('PUT', 'review'),
  reopenOrder: {
    access: ['staff'],
    target: 'resource',
    async createRequest(tenant) {
      const { id, version } = await createApprovedOrder(tenant);
      return { method: 'POST', url: `/orders/${id}/reopen`, body: { version } };
    },
  },
  getReviewQueue: {
    access: ['staff'],
    target: 'collection',
    async createRequest(tenant) {
      await createClosedOrder(tenant);
      return { url: '/review-queue' };
    },
  },
  approveReadyOrders: {
    access: ['staff'],
    target: 'resource',
    createRequest: createBulkApproval,
    foreignReferences: { id: (_tenant, other) => createBulkApproval(other) },
  },
  saveProductWeights: {
    access: ['staff'],
    target: 'resource',
    createRequest: createWeighing,
    foreignReferences: {
      productId: async (tenant, other) =>
        createWeighing(tenant, {
          productId: (await createWeighedProduct(other)).id,
        }),
      orderId: async (tenant, other) =>
        createWeighing(other, {
          productId: (await createWeighedProduct(tenant)).id,
        }),
    },
  },
};
