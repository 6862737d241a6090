import type {
  ImportFile,
  ImportReport,
  ImportRow,
} from '../../src/api/api.generated';

export function createTestImportFile(
  overrides: Partial<ImportFile> = {},
): ImportFile {
  return {
    id: 'import-1',
    sheetName: '',
    sheetNames: [''],
    headerRowNumber: 1,
    rowCount: 1,
    columns: [
      { index: 0, heading: 'Code', samples: ['001'], proposedField: 'sku' },
      {
        index: 1,
        heading: 'Item',
        samples: ['Whole milk'],
        proposedField: 'name',
      },
      { index: 2, heading: 'January', samples: ['1.68'] },
    ],
    ...overrides,
  };
}

function createRowGroup(rows: Partial<ImportRow>[] = []) {
  return {
    rowCount: rows.length,
    rows: rows.map(row => ({
      rowNumber: 2,
      name: 'Whole milk',
      reference: '001',
      changes: [],
      ...row,
    })),
  };
}

export function createTestImportReport(
  rowsByOutcome: Partial<Record<keyof ImportReport, Partial<ImportRow>[]>>,
): ImportReport {
  return {
    added: createRowGroup(rowsByOutcome.added),
    changed: createRowGroup(rowsByOutcome.changed),
    unchanged: createRowGroup(rowsByOutcome.unchanged),
    skipped: createRowGroup(rowsByOutcome.skipped),
  };
}
