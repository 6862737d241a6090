import type { ReactNode } from 'react';
import type {
  ImportKind,
  ImportReport,
  ImportRow,
} from '../../../api/api.generated';
import {
  Badge,
  Column,
  ListRow,
  ScreenList,
  Text,
} from '../../../design-system';
import { formatCount, formatQuantity } from '../../../domain/quantities';
import { IMPORT_KINDS } from './importKinds';
import { type Outcome, OUTCOME_STYLES } from './outcomes';
import {
  describeChange,
  describeIssue,
  formatValue,
  summarizeAddition,
} from './reportText';

interface ReportRowProps {
  kind: ImportKind;
  row: ImportRow;
  outcome: Outcome;
}

function ReportRow({ kind, row, outcome }: ReportRowProps): ReactNode {
  const reference =
    row.reference && IMPORT_KINDS[kind].referencePrefix + row.reference;
  const additions = outcome === 'added' ? row.changes : [];
  // A row that adds a site can also change the details of its customer.
  const edits = row.changes.filter(
    change => outcome === 'changed' || change.from !== undefined,
  );
  const price = additions.find(change => change.field === 'price');
  return (
    <ListRow
      title={row.name || 'No name'}
      subtitle={[reference, ...summarizeAddition(additions)]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Column align="flex-end" gap="xs">
          <Badge
            label={`Row ${row.rowNumber}`}
            tone={OUTCOME_STYLES[outcome].tone}
          />
          {price && (
            <Text variant="bodyStrong">
              {formatValue(price.field, price.to)}
            </Text>
          )}
        </Column>
      }
    >
      {edits.map(change => (
        <Text
          key={change.field}
          variant="labelMedium"
          color="brand"
          numberOfLines={3}
        >
          {describeChange(change)}
        </Text>
      ))}
      {row.issue && (
        <Text variant="labelMedium" color="danger">
          {describeIssue(row.issue)}
        </Text>
      )}
    </ListRow>
  );
}

interface ReportListProps {
  kind: ImportKind;
  report: ImportReport;
  outcome: Outcome;
  header: ReactNode;
  empty?: ReactNode;
}

export function ReportList({
  kind,
  report,
  outcome,
  ...listProps
}: ReportListProps): ReactNode {
  const { rows, rowCount } = report[outcome];
  return (
    <ScreenList
      items={rows}
      getKey={row => String(row.rowNumber)}
      renderItem={row => <ReportRow kind={kind} row={row} outcome={outcome} />}
      footer={
        rows.length < rowCount && (
          <Text
            variant="caption"
            align="center"
          >{`Showing the first ${formatQuantity(rows.length)} of ${formatCount(rowCount, 'row')}`}</Text>
        )
      }
      {...listProps}
    />
  );
}
