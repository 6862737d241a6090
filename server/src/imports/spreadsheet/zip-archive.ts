import { Unzip, UnzipInflate } from 'fflate';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_ROW_COUNT,
  MAX_UNZIPPED_BYTES,
} from '../import-limits.js';
import { TooManyRowsError } from './file-errors.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const UNZIP_CHUNK_BYTES = 4_096;
/** Ends a sheet row whose last cell has content: a blank cell is a self-closing element. */
const FILLED_ROW_END = '</c></row>';

export function isZipArchive(content: Buffer): boolean {
  return content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** Returns a lower bound, which is enough to reject a long sheet without parsing it. */
function countFilledRows(chunk: Uint8Array): number {
  return Buffer.from(chunk).toString('latin1').split(FILLED_ROW_END).length - 1;
}

/** Inflates only until a limit is passed, because the sizes that an archive declares can be false. */
export function assertArchiveWithinLimits(content: Buffer): void {
  let byteCount = 0;
  let maxRowCount = 0;
  const unzip = new Unzip(entry => {
    let rowCount = 0;
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      byteCount += chunk.length;
      rowCount += countFilledRows(chunk);
      maxRowCount = Math.max(maxRowCount, rowCount);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < content.length; offset += UNZIP_CHUNK_BYTES) {
    unzip.push(content.subarray(offset, offset + UNZIP_CHUNK_BYTES));
    if (byteCount > MAX_UNZIPPED_BYTES) {
      throw new Error(`Unzipped size exceeds ${MAX_UNZIPPED_BYTES} bytes`);
    }
    if (maxRowCount > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
      throw new TooManyRowsError();
    }
  }
}
