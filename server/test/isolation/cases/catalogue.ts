import { createOpenOrder } from '../../support/order-factories.js';
import { createTestProduct } from '../../support/product-factories.js';
import type { RouteCases } from '../route-case.js';

export const cases: RouteCases = {
  getCatalogue: {
    access: ['customer', 'staff'],
    target: 'resource',
    async createRequest(tenant) {
      await createTestProduct(tenant);
      return { url: `/catalogue?customerId=${tenant.customerId}` };
    },
    foreignReferences: {
      customerId: (_tenant, other) => ({
        url: `/catalogue?customerId=${other.customerId}`,
      }),
    },
  },
  listUsualProducts: {
    access: ['customer', 'staff'],
    target: 'resource',
    async createRequest(tenant) {
      await createOpenOrder(tenant);
      return { url: `/catalogue/usuals?siteId=${tenant.siteId}` };
    },
    foreignReferences: {
      siteId: (_tenant, other) => ({
        url: `/catalogue/usuals?siteId=${other.siteId}`,
      }),
    },
  },
  getProductInformation: {
    access: ['customer', 'staff'],
    target: 'shared-resource',
    async createRequest(tenant) {
      const { id } = await createTestProduct(tenant);
      return { url: `/catalogue/products/${id}` };
    },
  },
};
