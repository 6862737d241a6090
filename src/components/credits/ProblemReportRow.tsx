import type { ReactNode } from 'react';
import type { ProblemReportSummary } from '../../api/api.generated';
import {
  Badge,
  type ListRowProps,
  StackableRow,
  Text,
} from '../../design-system';
import { formatMoney } from '../../domain/money';
import { REPORT_STATUSES } from './problemLabels';

/** Returns "Whole milk" or "Whole milk and 2 more". */
export function describeReportedProducts({
  productNames: [firstName, ...otherNames],
}: ProblemReportSummary): string {
  return otherNames.length > 0
    ? `${firstName} and ${otherNames.length} more`
    : firstName;
}

export function ProblemReportRow({
  report,
  detail,
  ...rowProps
}: ListRowProps & {
  report: ProblemReportSummary;
  detail?: string;
}): ReactNode {
  const status = REPORT_STATUSES[report.status];
  const creditText =
    report.creditNote && formatMoney(Math.abs(report.creditNote.totalMinor));
  return (
    <StackableRow
      accessibilityDetails={[detail, status.label, creditText]}
      trailing={
        <>
          <Badge {...status} />
          {creditText ? (
            <Text variant="label" color="brand">
              {creditText}
            </Text>
          ) : null}
        </>
      }
      {...rowProps}
    >
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </StackableRow>
  );
}
