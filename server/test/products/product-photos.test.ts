import sharp, { type Sharp } from 'sharp';
import { MAX_PHOTO_BYTES } from '../../src/products/photo-processing.js';
import {
  createProductRequest,
  createProductWithPhoto,
  createTestImage,
  getPhotoUrl,
  sendPhotoUpload,
} from '../support/product-admin-factories.js';
import { createTestProduct } from '../support/product-factories.js';
import {
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { getSuccessBody } from '../support/test-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let tenant: TestTenant;

beforeEach(async () => {
  tenant = await createTestTenant(server);
});

/** Uploads `image` as staff, and returns the photo that a customer then downloads. */
async function roundTripPhoto(image: Sharp) {
  const product = await createProductWithPhoto(tenant, image);
  return sharp(await getSuccessBody(tenant.customer.get(getPhotoUrl(product))));
}

function putPhoto(productId: string, photoBase64?: string | null) {
  return getSuccessBody(
    tenant.staff.put(
      `/products/${productId}`,
      createProductRequest({ photoBase64 }),
    ),
  );
}

async function listStoragePaths() {
  const files = await server.database
    .selectFrom('files')
    .select('storagePath')
    .where('supplierId', '=', tenant.supplierId)
    .execute();
  return files.map(file => file.storagePath);
}

describe('processing', () => {
  it.each(['jpeg', 'png', 'webp'] as const)(
    'converts %s to a WebP of 480 by 480 pixels',
    async format => {
      const photo = await roundTripPhoto(
        createTestImage(1600, 1200).toFormat(format),
      );

      expect(await photo.metadata()).toMatchObject({
        format: 'webp',
        width: 480,
        height: 480,
      });
    },
  );

  it('strips EXIF metadata', async () => {
    const image = createTestImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 27/1 0/1' } })
      .jpeg();

    const photo = await roundTripPhoto(image);

    expect((await photo.metadata()).exif).toBeUndefined();
  });

  it('applies the EXIF orientation to the pixels', async () => {
    const upsideDownImage = createTestImage(40, 20)
      .extend({ bottom: 20, background: 'black' })
      .withMetadata({ orientation: 3 })
      .jpeg();

    const photo = await roundTripPhoto(upsideDownImage);

    const [topLeftBrightness] = await photo.greyscale().raw().toBuffer();
    expect(topLeftBrightness).toBeLessThan(50);
  });
});

describe('validation', () => {
  it('returns 415 for an SVG', async () => {
    const svg = Buffer.from('<svg width="10" height="10"></svg>');

    const { status } = await sendPhotoUpload(tenant, svg);

    expect(status).toBe(415);
  });

  it('rejects a truncated JPEG', async () => {
    const jpeg = await createTestImage().jpeg().toBuffer();

    const { body } = await sendPhotoUpload(tenant, jpeg.subarray(0, 100));

    expect(body.code).toBe('FILE_UNREADABLE');
  });

  it('rejects a photo of more than 50 megapixels', async () => {
    const jpeg = await createTestImage(7100, 7100).jpeg().toBuffer();

    const { body } = await sendPhotoUpload(tenant, jpeg);

    expect(body.code).toBe('FILE_UNREADABLE');
  });

  it.each([
    [200, MAX_PHOTO_BYTES],
    [413, MAX_PHOTO_BYTES + 1],
  ])(
    'returns %i for a photo of %i bytes',
    async (expectedStatus, byteCount) => {
      const jpeg = await createTestImage().jpeg().toBuffer();

      const { status } = await sendPhotoUpload(
        tenant,
        Buffer.concat([jpeg], byteCount),
      );

      expect(status).toBe(expectedStatus);
    },
  );

  it('creates no product when its photo is rejected', async () => {
    await sendPhotoUpload(tenant, Buffer.from('plain text'));

    const { body } = await tenant.staff.get('/products');
    expect(body.items).toEqual([]);
  });
});

describe('storage', () => {
  it('keeps the photo when photoBase64 is absent', async () => {
    const product = await createProductWithPhoto(tenant);

    const updatedProduct = await putPhoto(product.id);

    expect(updatedProduct.photoStoragePath).toBe(product.photoStoragePath);
  });

  it('deletes a replaced file', async () => {
    const product = await createProductWithPhoto(tenant);
    const png = await createTestImage().png().toBuffer();

    const updatedProduct = await putPhoto(product.id, png.toString('base64'));

    expect(await listStoragePaths()).toEqual([updatedProduct.photoStoragePath]);
  });

  it('deletes the file when photoBase64 is null', async () => {
    const product = await createProductWithPhoto(tenant);

    await putPhoto(product.id, null);

    expect(await listStoragePaths()).toEqual([]);
  });

  it('keeps a file that another product shows', async () => {
    const { id, photoStoragePath } = await createProductWithPhoto(tenant);
    await createTestProduct(tenant, { photoStoragePath });

    await putPhoto(id, null);

    expect(await listStoragePaths()).toEqual([photoStoragePath]);
  });

  it('returns 400 for a storagePath that is not a product photo', async () => {
    const { status } = await tenant.staff.get(
      '/product-photos?storagePath=documents/invoice.pdf',
    );

    expect(status).toBe(400);
  });
});
