import {
  createStandingOrder,
  createStandingOrderRequest,
  TUESDAY,
} from '../../support/standing-order-factories.js';
import { TODAY } from '../../support/test-dates.js';
import type { RouteCases } from '../route-case.js';

async function createCreation(tenant, overrides = {}) {
  // Tuesday is due, so the request also records an occurrence.
  const body = await createStandingOrderRequest(tenant, {
    weekdays: [TUESDAY],
    ...overrides,
  });
  return { method: 'POST', url: '/standing-orders', body } as const;
}

async function createResourceUrl(tenant) {
  return `/standing-orders/${(await createStandingOrder(tenant)).id}`;
}

async function createUpdate(tenant, productOwner = tenant) {
  const body = await createStandingOrderRequest(productOwner, { version: 1 });
  return { method: 'PUT', url: await createResourceUrl(tenant), body } as const;
}

export const cases: RouteCases = {
  listStandingOrders: {
    access: ['customer', 'staff'],
    target: 'collection',
    async createRequest(tenant) {
      await createStandingOrder(tenant);
      return { url: `/standing-orders?siteId=${tenant.siteId}` };
    },
    foreignReferences: {
      async siteId(_tenant, other) {
        await createStandingOrder(other);
        return { url: `/standing-orders?siteId=${other.siteId}` };
      },
    },
  },
  createStandingOrder: {
    access: ['customer', 'staff'],
    target: 'resource',
    createRequest: createCreation,
    foreignReferences: {
      siteId: (tenant, other) =>
        createCreation(tenant, { siteId: other.siteId }),
      productId: (tenant, other) =>
        createCreation(other, { siteId: tenant.siteId }),
    },
  },
  updateStandingOrder: {
    access: ['customer', 'staff'],
    target: 'resource',
    createRequest: createUpdate,
    foreignReferences: { productId: createUpdate },
  },
  pauseStandingOrder: {
    access: ['customer', 'staff'],
    target: 'resource',
    createRequest: async tenant => ({
      method: 'PUT',
      url: `${await createResourceUrl(tenant)}/pause`,
      body: { startsOn: TODAY, endsOn: TODAY },
    }),
  },
  resumeStandingOrder: {
    access: ['customer', 'staff'],
    target: 'resource',
    createRequest: async tenant => ({
      method: 'DELETE',
      url: `${await createResourceUrl(tenant)}/pause`,
    }),
  },
  endStandingOrder: {
    access: ['customer', 'staff'],
    target: 'resource',
    createRequest: async tenant => ({
      method: 'DELETE',
      url: await createResourceUrl(tenant),
    }),
  },
};
