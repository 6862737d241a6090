import { createApprovedOrder } from '../../support/review-factories.js';
import type { RouteCases } from '../route-case.js';

export const cases: RouteCases = {
  listDocuments: {
    access: ['customer', 'staff'],
    target: 'collection',
    async createRequest(tenant) {
      await createApprovedOrder(tenant);
      return {
        url: `/documents?customerId=${tenant.customerId}&siteId=${tenant.siteId}`,
      };
    },
    foreignReferences: {
      async customerId(_tenant, other) {
        await createApprovedOrder(other);
        return { url: `/documents?customerId=${other.customerId}` };
      },
      async siteId(_tenant, other) {
        await createApprovedOrder(other);
        return { url: `/documents?siteId=${other.siteId}` };
      },
    },
  },
  downloadDocument: {
    access: ['customer', 'staff'],
    target: 'resource',
    async createRequest(tenant) {
      const { documents } = await createApprovedOrder(tenant);
      return { url: `/documents/${documents[0].id}` };
    },
  },
};
