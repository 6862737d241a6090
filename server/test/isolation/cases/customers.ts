import {
  createCustomerInput,
  createSiteInput,
} from '../../support/customer-inputs.js';
import { createTestSite } from '../../support/tenant-factories.js';
import { getSuccessBody } from '../../support/test-client.js';
import type { RouteCases } from '../route-case.js';

function createInsertion(tenant, priceListOwner = tenant) {
  return {
    method: 'POST',
    url: '/customers',
    body: createCustomerInput(priceListOwner),
  } as const;
}

function createUpdate(tenant, priceListOwner = tenant) {
  return {
    method: 'PUT',
    url: `/customers/${tenant.customerId}`,
    body: createCustomerInput(priceListOwner),
  } as const;
}

function createUnusedCustomer(tenant, name: string) {
  return getSuccessBody(
    tenant.staff.post('/customers', createCustomerInput(tenant, { name })),
  );
}

export const cases: RouteCases = {
  listCustomers: {
    access: ['staff'],
    target: 'collection',
    createRequest: () => ({ url: '/customers?filter=all' }),
  },
  getCustomer: {
    access: ['staff'],
    target: 'resource',
    createRequest: ({ customerId }) => ({ url: `/customers/${customerId}` }),
  },
  createCustomer: {
    access: ['staff'],
    target: 'collection',
    createRequest: createInsertion,
    foreignReferences: { priceListId: createInsertion },
  },
  updateCustomer: {
    access: ['staff'],
    target: 'resource',
    createRequest: createUpdate,
    foreignReferences: { priceListId: createUpdate },
  },
  updateTradingTerms: {
    access: ['staff'],
    target: 'resource',
    createRequest: ({ customerId }) => ({
      method: 'PUT',
      url: `/customers/${customerId}/trading-terms`,
      body: {
        minimumOrderMinor: 0,
        deliveryWeekdays: [1, 2, 3, 4, 5, 6, 7],
        onHold: false,
      },
    }),
  },
  setCustomerArchived: {
    access: ['staff'],
    target: 'resource',
    async createRequest(tenant) {
      const { id } = await createUnusedCustomer(tenant, 'Archived Ltd');
      return {
        method: 'PUT',
        url: `/customers/${id}/archived`,
        body: { archived: true },
      };
    },
  },
  deleteCustomer: {
    access: ['staff'],
    target: 'resource',
    async createRequest(tenant) {
      const { id } = await createUnusedCustomer(tenant, 'Deleted Ltd');
      return { method: 'DELETE', url: `/customers/${id}` };
    },
  },
  createSite: {
    access: ['staff'],
    target: 'resource',
    createRequest: ({ customerId }) => ({
      method: 'POST',
      url: `/customers/${customerId}/sites`,
      body: createSiteInput(),
    }),
  },
  updateSite: {
    access: ['staff'],
    target: 'resource',
    createRequest: ({ siteId }) => ({
      method: 'PUT',
      url: `/sites/${siteId}`,
      body: createSiteInput({ name: 'Renamed site' }),
    }),
  },
  setSiteArchived: {
    access: ['staff'],
    target: 'resource',
    createRequest: async tenant => ({
      method: 'PUT',
      url: `/sites/${await createTestSite(tenant)}/archived`,
      body: { archived: true },
    }),
  },
  deleteSite: {
    access: ['staff'],
    target: 'resource',
    createRequest: async tenant => ({
      method: 'DELETE',
      url: `/sites/${await createTestSite(tenant)}`,
    }),
  },
};
