import type { ReactNode } from 'react';
import type { ImportReport, ImportRow } from '../../../api/api.generated';
import {
  Badge,
  Column,
  ListRow,
  ScreenList,
  Text,
} from '../../../design-system';
import { formatCount, formatQuantity } from '../../../domain/quantities';
import { type Outcome, OUTCOME_STYLES } from './outcomes';
import {
  describeChange,
  describeIssue,
  formatValue,
  summarizeAddition,
} from './reportText';

function ReportRow({
  row,
  outcome,
}: {
  row: ImportRow;
  outcome: Outcome;
}): ReactNode {
  const additions = outcome === 'added' ? row.changes : [];
  const edits = outcome === 'changed' ? row.changes : [];
  const price = additions.find(change => change.field === 'price');
  return (
    <ListRow
      title={row.name || 'No name'}
      subtitle={[row.reference, ...summarizeAddition(additions)]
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
  report: ImportReport;
  outcome: Outcome;
  header: ReactNode;
  empty?: ReactNode;
}

export function ReportList({
  report,
  outcome,
  ...listProps
}: ReportListProps): ReactNode {
  const { rows, rowCount } = report[outcome];
  return (
    <ScreenList
      items={rows}
      getKey={row => String(row.rowNumber)}
      renderItem={row => <ReportRow row={row} outcome={outcome} />}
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
