import { prepareImport } from '../../support/import-factories.js';
import type { TestTenant } from '../../support/tenant-factories.js';
import type { RouteCases } from '../route-case.js';

const CSV = 'SKU,Name,Price\n001,Whole milk,1.68';

async function createImportRequest(tenant: TestTenant, action: string) {
  const { url, mapping } = await prepareImport(tenant, CSV);
  const body = {
    ...mapping,
    defaultTextByField: { unit: 'bottle', ...mapping.defaultTextByField },
  };
  return { method: 'POST', url: `${url}/${action}`, body } as const;
}

export const cases: RouteCases = {
  uploadImportFile: {
    access: ['staff'],
    target: 'collection',
    createRequest: () => ({
      method: 'POST',
      url: '/imports',
      body: { kind: 'products', contentBase64: btoa(CSV) },
    }),
  },
  previewImport: {
    access: ['staff'],
    target: 'resource',
    createRequest: tenant => createImportRequest(tenant, 'preview'),
  },
  applyImport: {
    access: ['staff'],
    target: 'resource',
    createRequest: tenant => createImportRequest(tenant, 'apply'),
  },
  exportPriceList: {
    access: ['staff'],
    target: 'resource',
    createRequest: ({ priceListId }) => ({
      method: 'GET',
      url: `/price-lists/${priceListId}/export`,
    }),
  },
};
