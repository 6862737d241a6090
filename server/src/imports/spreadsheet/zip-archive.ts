import { Unzip, UnzipInflate } from 'fflate';
import { MAX_UNZIPPED_BYTES } from '../import-limits.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const UNZIP_CHUNK_BYTES = 4_096;

export function isZipArchive(content: Buffer): boolean {
  return content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** Counts the inflated bytes, because the sizes that an archive declares can be false. */
export function assertUnzippedSize(content: Buffer): void {
  let byteCount = 0;
  const unzip = new Unzip(entry => {
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      byteCount += chunk.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < content.length; offset += UNZIP_CHUNK_BYTES) {
    unzip.push(content.subarray(offset, offset + UNZIP_CHUNK_BYTES));
    if (byteCount > MAX_UNZIPPED_BYTES) {
      throw new Error(`Unzipped size exceeds ${MAX_UNZIPPED_BYTES} bytes`);
    }
  }
}
