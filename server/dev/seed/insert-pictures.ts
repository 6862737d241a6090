import { readFile } from 'node:fs/promises';
import type { IconifyJSON } from '@iconify-json/noto';
import type { Kysely } from 'kysely';
import sharp from 'sharp';
import type { DB } from '../../src/database/tables.generated.js';
import {
  createPhotoFile,
  PHOTO_SIZE_PIXELS,
  type PhotoFile,
} from '../../src/products/photo-processing.js';
import type { DemoSupplier } from './demo-supplier.js';

// The pictures are Noto Emoji by Google Inc., under the Apache License 2.0.
const ICON_SET_URL = new URL(
  import.meta.resolve('@iconify-json/noto/icons.json'),
);

/** The icons are 128 units square; this adds a margin of 24 on each side. */
const VIEW_BOX = '-24 -24 176 176';

async function renderPicture(
  iconSet: IconifyJSON,
  iconName: string,
): Promise<PhotoFile> {
  const icon = iconSet.icons[iconName];
  if (!icon) {
    throw new Error(`Unknown Noto icon: iconName=${iconName}`);
  }
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${VIEW_BOX}"
    width="${PHOTO_SIZE_PIXELS}" height="${PHOTO_SIZE_PIXELS}">${icon.body}</svg>`;
  const png = await sharp(Buffer.from(svg))
    .png({ compressionLevel: 0 })
    .toBuffer();
  return createPhotoFile(png);
}

/** Gives the demo products their pictures. Products with the same icon share one file. */
export async function insertPictures(
  database: Kysely<DB>,
  { id: supplierId, products }: DemoSupplier,
): Promise<void> {
  const iconSet: IconifyJSON = JSON.parse(await readFile(ICON_SET_URL, 'utf8'));
  const iconNames = new Set(products.map(product => product.iconName));
  iconNames.delete('');
  const pictures = await Promise.all(
    [...iconNames].map(async iconName => ({
      file: await renderPicture(iconSet, iconName),
      skus: products
        .filter(product => product.iconName === iconName)
        .map(product => product.sku),
    })),
  );
  for (const { file, skus } of pictures) {
    await database
      .insertInto('files')
      .values({ ...file, supplierId })
      .execute();
    await database
      .updateTable('products')
      .set({ photoStoragePath: file.storagePath })
      .where('supplierId', '=', supplierId)
      .where('sku', 'in', skus)
      .execute();
  }
}
