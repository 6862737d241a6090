import Info from 'lucide-react-native/icons/info';
import { Fragment, type ReactNode } from 'react';
import type { ImportFile, ImportKind } from '../../../api/api.generated';
import {
  Banner,
  Card,
  type Option,
  RowGroup,
  SectionTitle,
  SelectField,
} from '../../../design-system';
import { FieldSourceRow } from './FieldSourceRow';
import { findUnusedColumns, getColumnName } from './fieldSources';
import { IMPORT_KINDS } from './importKinds';
import type { ColumnMapping } from './useColumnMapping';

interface ColumnsFormProps {
  kind: ImportKind;
  file: ImportFile;
  mapping: ColumnMapping;
  onSheetChange: (sheetName: string) => void;
}

function toOption(name: string): Option<string> {
  return { value: name, label: name };
}

export function ColumnsForm({
  kind,
  file,
  mapping,
  onSheetChange,
}: ColumnsFormProps): ReactNode {
  const { sections, priceList } = IMPORT_KINDS[kind];
  const unusedNames = findUnusedColumns(mapping.sources, file.columns).map(
    getColumnName,
  );
  return (
    <>
      <Card>
        {file.sheetNames.length > 1 && (
          <SelectField
            label="Sheet"
            options={file.sheetNames.map(toOption)}
            value={file.sheetName}
            onChange={onSheetChange}
          />
        )}
        <SelectField
          {...priceList}
          options={mapping.priceListNames.map(toOption)}
          value={mapping.importMapping.priceListName}
          onChange={mapping.setPriceListName}
        />
      </Card>
      {sections.map(({ title, fields }) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          <RowGroup>
            {fields.map(field => (
              <FieldSourceRow
                key={field}
                kind={kind}
                field={field}
                columns={file.columns}
                source={mapping.sources[field] ?? {}}
                onChange={source => mapping.setSource(field, source)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {unusedNames.length > 0 && (
        <Banner
          tone="neutral"
          icon={Info}
          message={`Columns left out: ${unusedNames.join(', ')}.`}
        />
      )}
    </>
  );
}
