import { createOfferRequest } from '../../support/product-admin-factories.js';
import {
  createTestOffer,
  createTestProduct,
} from '../../support/product-factories.js';
import type { TestTenant } from '../../support/tenant-factories.js';
import type { MemberRouteCase, RouteCases } from '../route-case.js';

async function createOfferUrl(tenant: TestTenant) {
  const { id: productId } = await createTestProduct(tenant);
  const offer = await createTestOffer(tenant, { productId, priceMinor: 100 });
  return `/offers/${offer.id}`;
}

function createSaveRequests(
  method: 'POST' | 'PUT',
  createUrl: (tenant: TestTenant) => string | Promise<string>,
): Pick<MemberRouteCase, 'createRequest' | 'foreignReferences'> {
  async function createRequest(tenant: TestTenant, overrides = {}) {
    return {
      method,
      url: await createUrl(tenant),
      body: await createOfferRequest(tenant, overrides),
    };
  }
  return {
    createRequest,
    foreignReferences: {
      productId: async (tenant, other) =>
        createRequest(tenant, {
          productId: (await createTestProduct(other)).id,
        }),
      customerIds: (tenant, other) =>
        createRequest(tenant, { customerIds: [other.customerId] }),
    },
  };
}

export const cases: RouteCases = {
  listOffers: {
    access: ['staff'],
    target: 'collection',
    async createRequest(tenant) {
      await createOfferUrl(tenant);
      return { method: 'GET', url: '/offers' };
    },
  },
  getOffer: {
    access: ['staff'],
    target: 'resource',
    createRequest: async tenant => ({
      method: 'GET',
      url: await createOfferUrl(tenant),
    }),
  },
  createOffer: {
    access: ['staff'],
    target: 'resource',
    ...createSaveRequests('POST', () => '/offers'),
  },
  updateOffer: {
    access: ['staff'],
    target: 'resource',
    ...createSaveRequests('PUT', createOfferUrl),
  },
  deleteOffer: {
    access: ['staff'],
    target: 'resource',
    createRequest: async tenant => ({
      method: 'DELETE',
      url: await createOfferUrl(tenant),
    }),
  },
};
