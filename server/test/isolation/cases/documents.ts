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
