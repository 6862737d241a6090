import { isDeepStrictEqual } from 'node:util';
import { MAX_LISTED_ROW_COUNT } from '../import-limits.js';
import type {
  ImportChange,
  ImportField,
  ImportMapping,
  ImportReport,
  ImportRow,
  ImportValue,
} from '../imports.dto.js';
import { type Table, truncateCell } from '../spreadsheet/read-table.js';
import { type FieldTexts, RowError } from './fields.js';

export interface MappedRow {
  rowNumber: number;
  texts: FieldTexts;
  /** True when an unquoted delimiter has pushed cells past the header's last column. */
  hasExtraCells: boolean;
}

export interface RowPlan {
  isNew: boolean;
  changes: ImportChange[];
}

export interface Planner {
  describeRow(row: MappedRow): Pick<ImportRow, 'name' | 'reference'>;
  /** Collects the row's writes, or throws RowError having collected none. */
  planRow(row: MappedRow): RowPlan;
}

export type ReportedValues = Partial<Record<ImportField, ImportValue | null>>;

export function mapRows(
  { header, rows }: Table,
  { columnIndexByField }: ImportMapping,
): MappedRow[] {
  const columns = Object.entries(columnIndexByField);
  return rows.map(({ rowNumber, cells }) => ({
    rowNumber,
    texts: Object.fromEntries(
      columns
        .filter(([, index]) => cells[index])
        .map(([field, index]) => [field, cells[index]]),
    ),
    hasExtraCells:
      header !== undefined && cells.slice(header.cells.length).some(Boolean),
  }));
}

function omitBlank(
  value: ImportValue | null | undefined,
): ImportValue | undefined {
  return value === null || value === '' ? undefined : value;
}

export function listChanges(
  before: ReportedValues | undefined,
  after: ReportedValues,
): ImportChange[] {
  return (Object.keys(after) as ImportField[]).flatMap(field => {
    const from = omitBlank(before?.[field]);
    const to = omitBlank(after[field]);
    return to === undefined || isDeepStrictEqual(from, to)
      ? []
      : [{ field, from, to }];
  });
}

/** Rejects every row of a duplicated key, because nothing tells which of them is right. */
export function assertUniqueRow(
  row: MappedRow,
  rowsWithSameKey: MappedRow[] | undefined,
  field: ImportField,
): void {
  const otherRow = rowsWithSameKey?.find(other => other !== row);
  if (otherRow) {
    throw new RowError({
      code: 'duplicate',
      field,
      otherRowNumber: otherRow.rowNumber,
    });
  }
}

function evaluateRow(
  row: MappedRow,
  planner: Planner,
): Pick<ImportRow, 'changes' | 'issue'> & { outcome: keyof ImportReport } {
  if (row.hasExtraCells) {
    return { outcome: 'skipped', changes: [], issue: { code: 'extra_cells' } };
  }
  try {
    const { isNew, changes } = planner.planRow(row);
    if (isNew) {
      return { outcome: 'added', changes };
    }
    return { outcome: changes.length > 0 ? 'changed' : 'unchanged', changes };
  } catch (error) {
    if (error instanceof RowError) {
      return { outcome: 'skipped', changes: [], issue: error.issue };
    }
    throw error;
  }
}

/** Passes each row to `planner`, and groups the rows by outcome. */
export function planRows(rows: MappedRow[], planner: Planner): ImportReport {
  const report: ImportReport = {
    added: { rowCount: 0, rows: [] },
    changed: { rowCount: 0, rows: [] },
    unchanged: { rowCount: 0, rows: [] },
    skipped: { rowCount: 0, rows: [] },
  };
  for (const row of rows) {
    const { outcome, ...result } = evaluateRow(row, planner);
    const group = report[outcome];
    group.rowCount += 1;
    if (group.rows.length < MAX_LISTED_ROW_COUNT) {
      const { name, reference } = planner.describeRow(row);
      group.rows.push({
        rowNumber: row.rowNumber,
        name: truncateCell(name),
        reference: truncateCell(reference),
        ...result,
      });
    }
  }
  return report;
}
