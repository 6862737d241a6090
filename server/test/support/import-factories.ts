import type {
  ImportFile,
  ImportKind,
  ImportMapping,
  ImportReport,
} from '../../src/imports/imports.dto.js';
import type { TestTenant } from './tenant-factories.js';
import { getSuccessBody } from './test-client.js';

type FileContent = string | Buffer;

export function sendUpload(
  { staff }: TestTenant,
  content: FileContent,
  overrides: object = {},
) {
  return staff.post('/imports', {
    kind: 'products',
    contentBase64: Buffer.from(content).toString('base64'),
    ...overrides,
  });
}

/** Uploads the file, and accepts the proposed columns with the app's default values. */
export async function prepareImport(
  tenant: TestTenant,
  content: FileContent,
  kind: ImportKind = 'products',
) {
  const file: ImportFile = await getSuccessBody(
    sendUpload(tenant, content, { kind }),
  );
  const mapping: ImportMapping = {
    columnIndexByField: Object.fromEntries(
      file.columns
        .filter(column => column.proposedField)
        .map(column => [column.proposedField, column.index]),
    ),
    defaultTextByField: { unit: 'each', vatRate: '0%' },
    priceListName: 'Standard',
  };
  return { url: `/imports/${file.id}`, mapping };
}

export async function importProducts(
  tenant: TestTenant,
  content: FileContent,
  overrides: Partial<ImportMapping> = {},
): Promise<ImportReport> {
  const { url, mapping } = await prepareImport(tenant, content);
  return getSuccessBody(
    tenant.staff.post(`${url}/apply`, { ...mapping, ...overrides }),
  );
}

export async function importCustomers(
  tenant: TestTenant,
  lines: string[],
): Promise<ImportReport> {
  const { url, mapping } = await prepareImport(
    tenant,
    lines.join('\n'),
    'customers',
  );
  return getSuccessBody(tenant.staff.post(`${url}/apply`, mapping));
}

/** Returns the supplier's products by SKU, each with its price on the tenant's list. */
export function readProducts({ server, supplierId, priceListId }: TestTenant) {
  return server.database
    .selectFrom('products')
    .leftJoin('categories', 'categories.id', 'products.categoryId')
    .leftJoin('priceListItems', join =>
      join
        .onRef('productId', '=', 'products.id')
        .on('priceListId', '=', priceListId),
    )
    .selectAll('products')
    .select(['unitPriceMinor', 'categories.name as categoryName', 'icon'])
    .where('products.supplierId', '=', supplierId)
    .orderBy('sku')
    .execute();
}
