import { createTestCategory } from '../../support/product-admin-factories.js';
import type { TestTenant } from '../../support/tenant-factories.js';
import type { RouteCases } from '../route-case.js';

const body = { name: 'Fish', icon: 'fish' };

async function createCategoryUrl(tenant: TestTenant) {
  return `/categories/${(await createTestCategory(tenant)).id}`;
}

async function createReordering(tenant: TestTenant) {
  return {
    method: 'PUT',
    url: '/categories/order',
    body: { categoryIds: [(await createTestCategory(tenant)).id] },
  } as const;
}

export const cases: RouteCases = {
  listCategories: {
    access: ['staff'],
    target: 'collection',
    async createRequest(tenant) {
      await createTestCategory(tenant);
      return { method: 'GET', url: '/categories' };
    },
  },
  createCategory: {
    access: ['staff'],
    target: 'collection',
    createRequest: () => ({ method: 'POST', url: '/categories', body }),
  },
  reorderCategories: {
    access: ['staff'],
    target: 'resource',
    createRequest: createReordering,
    foreignReferences: {
      categoryIds: (_tenant, other) => createReordering(other),
    },
  },
  updateCategory: {
    access: ['staff'],
    target: 'resource',
    createRequest: async tenant => ({
      method: 'PUT',
      url: await createCategoryUrl(tenant),
      body,
    }),
  },
  deleteCategory: {
    access: ['staff'],
    target: 'resource',
    createRequest: async tenant => ({
      method: 'DELETE',
      url: await createCategoryUrl(tenant),
    }),
  },
};
