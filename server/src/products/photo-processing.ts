import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { ApiError } from '../common/api-error.js';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const MAX_PHOTO_PIXEL_COUNT = 50_000_000;
export const PHOTO_SIZE_PIXELS = 480;
export const PHOTO_PATH_PREFIX = 'product-photos/';
export const PHOTO_CONTENT_TYPE = 'image/webp';

/** The first bytes of JPEG, PNG and WebP, in hexadecimal. No other format reaches a decoder. */
const PHOTO_SIGNATURES = [
  /^ffd8ff/,
  /^89504e470d0a1a0a/,
  /^52494646.{8}57454250/,
];

export interface PhotoFile {
  storagePath: string;
  contentType: string;
  content: Buffer;
}

/** Validates an upload and converts it to a square WebP without metadata, under a new path. */
export async function createPhotoFile(upload: Buffer): Promise<PhotoFile> {
  if (upload.length > MAX_PHOTO_BYTES) {
    throw new ApiError(
      'PAYLOAD_TOO_LARGE',
      `Photo has ${upload.length} bytes; the limit is ${MAX_PHOTO_BYTES}`,
    );
  }
  const header = upload.toString('hex', 0, 12);
  if (!PHOTO_SIGNATURES.some(signature => signature.test(header))) {
    throw new ApiError(
      'UNSUPPORTED_MEDIA_TYPE',
      'Expected a JPEG, PNG or WebP photo',
    );
  }
  return {
    storagePath: `${PHOTO_PATH_PREFIX}${randomUUID()}.webp`,
    contentType: PHOTO_CONTENT_TYPE,
    content: await resizePhoto(upload),
  };
}

/** sharp writes no metadata unless asked, so the EXIF orientation is applied to the pixels. */
async function resizePhoto(upload: Buffer): Promise<Buffer> {
  try {
    return await sharp(upload, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_PHOTO_PIXEL_COUNT,
    })
      .resize(PHOTO_SIZE_PIXELS, PHOTO_SIZE_PIXELS, { fit: 'cover' })
      .webp({ effort: 2 })
      .toBuffer();
  } catch {
    throw new ApiError(
      'FILE_UNREADABLE',
      `Photo is corrupt or has more than ${MAX_PHOTO_PIXEL_COUNT} pixels`,
    );
  }
}
