import type {
  ImportColumn,
  ImportField,
  ImportKind,
  ImportMapping,
} from '../../../api/api.generated';
import { IMPORT_FIELDS } from './importFields';
import { IMPORT_KINDS } from './importKinds';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Where a field's value comes from. With neither property, the field is not imported. */
export interface FieldSource {
  column?: ImportColumn;
  defaultText?: string;
}

export type FieldSources = Partial<Record<ImportField, FieldSource>>;

export function createDefaultSource(field: ImportField): FieldSource {
  return { defaultText: IMPORT_FIELDS[field].defaultInput?.initialText };
}

export function proposeSources(
  kind: ImportKind,
  columns: ImportColumn[],
): FieldSources {
  const sources: FieldSources = {};
  for (const field of IMPORT_KINDS[kind].defaultedFields) {
    sources[field] = createDefaultSource(field);
  }
  for (const column of columns) {
    if (column.proposedField) {
      sources[column.proposedField] = { column };
    }
  }
  return sources;
}

export function toImportMapping(
  sources: FieldSources,
  priceListName: string,
): ImportMapping {
  const mapping: ImportMapping = {
    columnIndexByField: {},
    defaultTextByField: {},
    priceListName,
  };
  for (const [field, { column, defaultText }] of Object.entries(sources)) {
    if (column) {
      mapping.columnIndexByField[field] = column.index;
    } else if (defaultText) {
      mapping.defaultTextByField[field] = defaultText;
    }
  }
  return mapping;
}

export function findUnusedColumns(
  sources: FieldSources,
  columns: ImportColumn[],
): ImportColumn[] {
  const usedIndexes = Object.values(sources).map(
    source => source.column?.index,
  );
  return columns.filter(column => !usedIndexes.includes(column.index));
}

/** Returns "A" for 0 and "AA" for 26. */
function formatColumnLetters(index: number): string {
  const prefixIndex = Math.floor(index / ALPHABET.length) - 1;
  const prefix = prefixIndex < 0 ? '' : formatColumnLetters(prefixIndex);
  return prefix + ALPHABET[index % ALPHABET.length];
}

export function getColumnName({ heading, index }: ImportColumn): string {
  return heading || `Column ${formatColumnLetters(index)}`;
}
