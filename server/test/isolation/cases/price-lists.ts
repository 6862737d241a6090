import { createEmptyPriceList } from '../../support/product-admin-factories.js';
import { createTestProduct } from '../../support/product-factories.js';
import type { TestTenant } from '../../support/tenant-factories.js';
import type { RouteCases } from '../route-case.js';

async function createPriceUpdate(tenant: TestTenant, productOwner = tenant) {
  const product = await createTestProduct(productOwner);
  return {
    method: 'POST',
    url: `/price-lists/${tenant.priceListId}/prices`,
    body: { prices: [{ productId: product.id, unitPriceMinor: 200 }] },
  } as const;
}

async function createAssignment(tenant: TestTenant, customerOwner = tenant) {
  return {
    method: 'POST',
    url: `/price-lists/${(await createEmptyPriceList(tenant)).id}/customers`,
    body: { customerIds: [customerOwner.customerId] },
  } as const;
}

function createCopy({ priceListId }: TestTenant) {
  return {
    method: 'POST',
    url: '/price-lists',
    body: { name: 'Hotels', copyFromId: priceListId },
  } as const;
}

export const cases: RouteCases = {
  listPriceLists: {
    access: ['staff'],
    target: 'collection',
    createRequest: () => ({ method: 'GET', url: '/price-lists' }),
  },
  getPriceList: {
    access: ['staff'],
    target: 'resource',
    createRequest: ({ priceListId }) => ({
      method: 'GET',
      url: `/price-lists/${priceListId}`,
    }),
  },
  createPriceList: {
    access: ['staff'],
    target: 'resource',
    createRequest: createCopy,
    foreignReferences: { copyFromId: (_tenant, other) => createCopy(other) },
  },
  renamePriceList: {
    access: ['staff'],
    target: 'resource',
    createRequest: ({ priceListId }) => ({
      method: 'PUT',
      url: `/price-lists/${priceListId}`,
      body: { name: 'Trade' },
    }),
  },
  deletePriceList: {
    access: ['staff'],
    target: 'resource',
    createRequest: async tenant => ({
      method: 'DELETE',
      url: `/price-lists/${(await createEmptyPriceList(tenant)).id}`,
    }),
  },
  updatePrices: {
    access: ['staff'],
    target: 'resource',
    createRequest: createPriceUpdate,
    foreignReferences: { productId: createPriceUpdate },
  },
  assignPriceListCustomers: {
    access: ['staff'],
    target: 'resource',
    createRequest: createAssignment,
    foreignReferences: { customerIds: createAssignment },
  },
};
