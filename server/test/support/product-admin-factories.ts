import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Category } from '../../src/categories/categories.dto.js';
import type { PriceListSummary } from '../../src/price-lists/price-lists.dto.js';
import type { Product } from '../../src/products/products.dto.js';
import { createTestProduct } from './product-factories.js';
import type { TestTenant } from './tenant-factories.js';
import { getSuccessBody } from './test-client.js';
import { TODAY } from './test-dates.js';

export function createProductRequest(overrides: Record<string, unknown> = {}) {
  return {
    name: 'Whole milk',
    sku: randomUUID().slice(0, 13),
    unit: 'bottle',
    packSize: '2 litre bottle',
    soldByWeight: false,
    nominalWeightKg: null,
    vatRate: 0,
    categoryId: null,
    description: '',
    allergens: null,
    active: true,
    ...overrides,
  };
}

export async function createOfferRequest(
  tenant: TestTenant,
  overrides: Record<string, unknown> = {},
) {
  return {
    clientId: randomUUID(),
    productId: overrides.productId ?? (await createTestProduct(tenant)).id,
    priceMinor: 150,
    startsOn: TODAY,
    endsOn: TODAY,
    customerIds: null,
    ...overrides,
  };
}

export function createTestCategory(
  tenant: TestTenant,
  name = 'Dairy',
): Promise<Category> {
  return getSuccessBody(
    tenant.staff.post('/categories', { name, icon: 'dairy' }),
  );
}

export function createEmptyPriceList(
  tenant: TestTenant,
): Promise<PriceListSummary> {
  return getSuccessBody(tenant.staff.post('/price-lists', { name: 'Hotels' }));
}

export function createTestImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export function sendPhotoUpload(tenant: TestTenant, photo: Buffer) {
  return tenant.staff.post(
    '/products',
    createProductRequest({ photoBase64: photo.toString('base64') }),
  );
}

export async function createProductWithPhoto(
  tenant: TestTenant,
  image = createTestImage().jpeg(),
): Promise<Product> {
  return getSuccessBody(sendPhotoUpload(tenant, await image.toBuffer()));
}

export function getPhotoUrl({ photoStoragePath }: Product) {
  return `/product-photos?storagePath=${photoStoragePath}`;
}
