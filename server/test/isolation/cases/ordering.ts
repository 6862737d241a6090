import {
  createOpenOrder,
  createOrderRequest,
  createRequestedLine,
} from '../../support/order-factories.js';
import { createTestProduct } from '../../support/product-factories.js';
import type { RouteCases } from '../route-case.js';

async function createPlacement(tenant, overrides = {}) {
  return {
    method: 'POST',
    url: '/orders',
    body: await createOrderRequest(tenant, overrides),
  } as const;
}

async function createUpdate(tenant, overrides = {}) {
  const { id, version, lines } = await createOpenOrder(tenant);
  return {
    method: 'PUT',
    url: `/orders/${id}`,
    body: { version, lines, ...overrides },
  } as const;
}

async function createLines(tenant) {
  return [createRequestedLine(await createTestProduct(tenant))];
}

export const cases: RouteCases = {
  getOrderingTerms: {
    access: ['customer', 'staff'],
    target: 'resource',
    createRequest: ({ siteId }) => ({
      url: `/ordering-terms?siteId=${siteId}`,
    }),
    foreignReferences: {
      siteId: (_tenant, other) => ({
        url: `/ordering-terms?siteId=${other.siteId}`,
      }),
    },
  },
  placeOrder: {
    access: ['customer', 'staff'],
    target: 'resource',
    createRequest: createPlacement,
    foreignReferences: {
      siteId: (tenant, other) =>
        createPlacement(tenant, { siteId: other.siteId }),
      productId: async (tenant, other) =>
        createPlacement(tenant, { lines: await createLines(other) }),
      repeatedFromId: async (tenant, other) =>
        createPlacement(tenant, {
          repeatedFromId: (
            await createOpenOrder(other, { deliveryDate: '2027-01-13' })
          ).id,
        }),
    },
  },
  updateOrder: {
    access: ['customer', 'staff'],
    target: 'resource',
    createRequest: createUpdate,
    foreignReferences: {
      productId: async (tenant, other) =>
        createUpdate(tenant, { lines: await createLines(other) }),
    },
  },
};
