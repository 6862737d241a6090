import {
  createProductRequest,
  createProductWithPhoto,
  createTestCategory,
  getPhotoUrl,
} from '../../support/product-admin-factories.js';
import { createTestProduct } from '../../support/product-factories.js';
import { createPlannedRun } from '../../support/run-factories.js';
import type { TestTenant } from '../../support/tenant-factories.js';
import type { MemberRouteCase, RouteCases } from '../route-case.js';

async function createProductUrl(tenant: TestTenant) {
  return `/products/${(await createTestProduct(tenant)).id}`;
}

function createSaveRequests(
  method: 'POST' | 'PUT',
  createUrl: (tenant: TestTenant) => string | Promise<string>,
): Pick<MemberRouteCase, 'createRequest' | 'foreignReferences'> {
  async function createRequest(tenant: TestTenant, overrides = {}) {
    return {
      method,
      url: await createUrl(tenant),
      body: createProductRequest({
        prices: [{ priceListId: tenant.priceListId, unitPriceMinor: 100 }],
        ...overrides,
      }),
    };
  }
  return {
    createRequest,
    foreignReferences: {
      categoryId: async (tenant, other) =>
        createRequest(tenant, {
          categoryId: (await createTestCategory(other)).id,
        }),
      priceListId: (tenant, { priceListId }) =>
        createRequest(tenant, {
          prices: [{ priceListId, unitPriceMinor: 100 }],
        }),
    },
  };
}

export const cases: RouteCases = {
  listProducts: {
    access: ['staff'],
    target: 'collection',
    async createRequest(tenant) {
      await createTestProduct(tenant);
      return { method: 'GET', url: '/products' };
    },
  },
  getProduct: {
    access: ['staff'],
    target: 'resource',
    createRequest: async tenant => ({
      method: 'GET',
      url: await createProductUrl(tenant),
    }),
  },
  listCustomerPrices: {
    access: ['staff'],
    target: 'resource',
    createRequest: async tenant => ({
      method: 'GET',
      url: `${await createProductUrl(tenant)}/customer-prices`,
    }),
  },
  createProduct: {
    access: ['staff'],
    target: 'collection',
    ...createSaveRequests('POST', () => '/products'),
  },
  updateProduct: {
    access: ['staff'],
    target: 'resource',
    ...createSaveRequests('PUT', createProductUrl),
  },
  getProductPhoto: {
    access: ['customer', 'staff', 'driver'],
    target: 'shared-resource',
    async createRequest(tenant) {
      await createPlannedRun(tenant);
      return {
        method: 'GET',
        url: getPhotoUrl(await createProductWithPhoto(tenant)),
      };
    },
  },
};
