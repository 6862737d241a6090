import {
  createOpenReport,
  createReportRequest,
} from '../../support/document-factories.js';
import { createDeliveredOrder } from '../../support/run-factories.js';
import type { TestTenant } from '../../support/tenant-factories.js';
import type { RouteCases } from '../route-case.js';

async function createSubmission(tenant: TestTenant, overrides = {}) {
  const order = await createDeliveredOrder(tenant);
  return {
    method: 'POST',
    url: `/orders/${order.id}/problem-reports`,
    body: { ...createReportRequest(order), ...overrides },
  } as const;
}

async function createResolution(
  tenant: TestTenant,
  action: 'accept' | 'decline',
  overrides = {},
) {
  const { id, lines } = await createOpenReport(tenant);
  return {
    method: 'POST',
    url: `/problem-reports/${id}/${action}`,
    body: {
      response: 'Checked with the driver',
      lines: [{ productId: lines[0].productId, acceptedQty: 1 }],
      ...overrides,
    },
  } as const;
}

export const cases: RouteCases = {
  getCreditableInvoice: {
    access: ['customer', 'staff'],
    target: 'resource',
    async createRequest(tenant) {
      const order = await createDeliveredOrder(tenant);
      return { url: `/orders/${order.id}/creditable-invoice` };
    },
  },
  createProblemReport: {
    access: ['customer', 'staff'],
    target: 'resource',
    createRequest: createSubmission,
    foreignReferences: {
      productId: async (tenant, other) =>
        createSubmission(
          tenant,
          createReportRequest(await createDeliveredOrder(other)),
        ),
    },
  },
  listProblemReports: {
    access: ['customer', 'staff'],
    target: 'collection',
    async createRequest(tenant) {
      const { orderId } = await createOpenReport(tenant);
      return { url: `/problem-reports?orderId=${orderId}` };
    },
    foreignReferences: {
      async orderId(_tenant, other) {
        const { orderId } = await createOpenReport(other);
        return { url: `/problem-reports?orderId=${orderId}` };
      },
    },
  },
  countOpenProblemReports: {
    access: ['staff'],
    target: 'collection',
    createRequest: () => ({ url: '/problem-reports/open-count' }),
  },
  getProblemReport: {
    access: ['customer', 'staff'],
    target: 'resource',
    async createRequest(tenant) {
      const { id } = await createOpenReport(tenant);
      return { url: `/problem-reports/${id}` };
    },
  },
  acceptProblemReport: {
    access: ['staff'],
    target: 'resource',
    createRequest: tenant => createResolution(tenant, 'accept'),
    foreignReferences: {
      async productId(tenant, other) {
        const [{ productId }] = (await createOpenReport(other)).lines;
        return createResolution(tenant, 'accept', {
          lines: [{ productId, acceptedQty: 1 }],
        });
      },
    },
  },
  declineProblemReport: {
    access: ['staff'],
    target: 'resource',
    createRequest: tenant => createResolution(tenant, 'decline'),
  },
};
