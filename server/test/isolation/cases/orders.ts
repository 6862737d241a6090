import { createOpenOrder } from '../../support/order-factories.js';
import type { RouteCases } from '../route-case.js';

export const cases: RouteCases = {
  listOrders: {
    access: ['customer', 'staff'],
    target: 'collection',
    async createRequest(tenant) {
      await createOpenOrder(tenant);
      return { url: `/orders?customerId=${tenant.customerId}` };
    },
    foreignReferences: {
      async customerId(_tenant, other) {
        await createOpenOrder(other);
        return { url: `/orders?customerId=${other.customerId}` };
      },
      async siteId(_tenant, other) {
        await createOpenOrder(other);
        return { url: `/orders?siteId=${other.siteId}` };
      },
    },
  },
  getOrder: {
    access: ['customer', 'staff'],
    target: 'resource',
    async createRequest(tenant) {
      const order = await createOpenOrder(tenant);
      return { url: `/orders/${order.id}` };
    },
  },
  cancelOrder: {
    access: ['customer', 'staff'],
    target: 'resource',
    async createRequest(tenant) {
      const { id, version } = await createOpenOrder(tenant);
      return {
        method: 'POST',
        url: `/orders/${id}/cancel`,
        body: { version, reason: 'Duplicate' },
      };
    },
  },
};
