import { CsvError, type Options, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { ApiError } from '../../common/api-error.js';
import { HEADER_SEARCH_ROW_COUNT, MAX_FILE_BYTES } from '../import-limits.js';
import { findMaxBy, type HeaderMatcher } from './header-matcher.js';
import { appendSheetRow, type SheetRow } from './sheet-row.js';

/** Excel's "CSV UTF-8", "Unicode Text" and plain "CSV". */
const ENCODINGS = ['utf-8', 'utf-16', 'windows-1252'];

/** In order of preference: a cell is less likely to contain a tab than a comma. */
const DELIMITERS = ['\t', '|', ';', ','];

function decodeText(content: Buffer): string {
  const { encoding } = chardet.detect(content, {
    includeEncodings: ENCODINGS,
    maxBytes: MAX_FILE_BYTES,
  });
  if (encoding === null) {
    throw new ApiError('FILE_UNREADABLE', 'File is neither text nor XLSX');
  }
  return iconv.decode(content, encoding);
}

function parseRows(text: string, options: Options): SheetRow[] {
  const rows: SheetRow[] = [];
  parse(text, {
    ...options,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    on_record: (cells, info) => {
      appendSheetRow(rows, info.records + info.empty_lines, cells);
      return null;
    },
  });
  return rows;
}

/** Chooses the delimiter that reveals the most headings or, without a header, splits the most rows. */
function detectDelimiter(text: string, matcher: HeaderMatcher): string {
  return findMaxBy(DELIMITERS, delimiter => {
    const rows = parseRows(text, {
      delimiter,
      to: HEADER_SEARCH_ROW_COUNT,
      skip_records_with_error: true,
    });
    const splitRowCount = rows.filter(row => row.cells.length > 1).length;
    return (
      matcher.countHeadings(rows) * HEADER_SEARCH_ROW_COUNT + splitRowCount
    );
  });
}

export function readCsv(content: Buffer, matcher: HeaderMatcher): SheetRow[] {
  const text = decodeText(content);
  try {
    return parseRows(text, { delimiter: detectDelimiter(text, matcher) });
  } catch (error) {
    throw error instanceof CsvError
      ? new ApiError('FILE_UNREADABLE', `Invalid CSV: code=${error.code}`)
      : error;
  }
}
