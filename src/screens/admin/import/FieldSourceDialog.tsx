import type { ReactNode } from 'react';
import type {
  ImportColumn,
  ImportField,
  ImportKind,
} from '../../../api/api.generated';
import { type Option, OptionDialog } from '../../../design-system';
import {
  createDefaultSource,
  type FieldSource,
  getColumnName,
} from './fieldSources';
import { IMPORT_FIELDS } from './importFields';
import { IMPORT_KINDS } from './importKinds';

export interface FieldSourceProps {
  kind: ImportKind;
  field: ImportField;
  columns: ImportColumn[];
  source: FieldSource;
  onChange: (source: FieldSource) => void;
}

function listOptions({
  kind,
  field,
  columns,
  source,
}: FieldSourceProps): Option<FieldSource>[] {
  const { rowNoun, keyField, defaultedFields } = IMPORT_KINDS[kind];
  const options: Option<FieldSource>[] = [];
  if (field !== keyField && !defaultedFields.includes(field)) {
    options.push({
      value: {},
      label: 'Leave out',
      description: 'Keeps what you have now',
    });
  }
  if (IMPORT_FIELDS[field].defaultInput) {
    options.push({
      value:
        source.defaultText === undefined ? createDefaultSource(field) : source,
      label: 'Set one value',
      description: `For every new ${rowNoun}`,
    });
  }
  return [
    ...options,
    ...columns.map(column => ({
      value: { column },
      label: getColumnName(column),
      description: column.samples[0] ?? 'Empty',
    })),
  ];
}

export function FieldSourceDialog({
  onClose,
  ...props
}: FieldSourceProps & { onClose: () => void }): ReactNode {
  const { field, source, onChange } = props;
  const options = listOptions(props);
  const selectedValues = options
    .map(option => option.value)
    .filter(
      ({ column, defaultText }) =>
        column === source.column && defaultText === source.defaultText,
    );
  return (
    <OptionDialog
      title={IMPORT_FIELDS[field].label}
      options={options}
      selectedValues={selectedValues}
      onSelect={onChange}
      onClose={onClose}
    />
  );
}
