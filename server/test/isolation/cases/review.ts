import { createClosedOrder } from '../../support/order-factories.js';
import { createTestProduct } from '../../support/product-factories.js';
import { createApprovedOrder } from '../../support/review-factories.js';
import type { RouteCases } from '../route-case.js';

async function createApproval(tenant, overrides = {}) {
  const { id, version } = await createClosedOrder(tenant);
  return {
    method: 'POST',
    url: `/orders/${id}/approve`,
    body: { version, ...overrides },
  } as const;
}

export const cases: RouteCases = {
  approveOrder: {
    access: ['staff'],
    target: 'resource',
    createRequest: createApproval,
    foreignReferences: {
      productId: async (tenant, other) =>
        createApproval(tenant, {
          lines: [{ productId: (await createTestProduct(other)).id }],
        }),
    },
  },
  reopenOrder: {
    access: ['staff'],
    target: 'resource',
    async createRequest(tenant) {
      const { id, version } = await createApprovedOrder(tenant);
      return { method: 'POST', url: `/orders/${id}/reopen`, body: { version } };
    },
  },
};
