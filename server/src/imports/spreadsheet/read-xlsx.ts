import { Unzip, UnzipInflate } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { ApiError } from '../../common/api-error.js';
import { MAX_UNZIPPED_BYTES } from '../import-limits.js';
import { createSheetRow, type SheetRow } from './sheet-row.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const UNZIP_CHUNK_BYTES = 4_096;
const EXCEL_SIGNIFICANT_DIGITS = 15;

export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export function isZipArchive(content: Buffer): boolean {
  return content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** Counts the inflated bytes, because the sizes that an archive declares can be false. */
function assertUnzippedSize(content: Buffer): void {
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

/** Drops binary rounding noise as Excel does: 0.30000000000000004 is 0.3. */
function roundStoredNumber(text: string): string {
  return String(Number(Number(text).toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
}

function formatCell(value: unknown): string {
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  return typeof value === 'string' || typeof value === 'boolean'
    ? String(value)
    : '';
}

export async function readXlsx(content: Buffer): Promise<Sheet[]> {
  try {
    assertUnzippedSize(content);
    const sheets = await readExcelFile(content, {
      parseNumber: roundStoredNumber,
    });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap(
        (cells, index) =>
          createSheetRow(index + 1, cells.map(formatCell)) ?? [],
      ),
    }));
  } catch (error) {
    throw new ApiError('FILE_UNREADABLE', `Invalid XLSX: ${String(error)}`);
  }
}
