import type { ReactNode } from 'react';
import type { ProblemReport } from '../../api/api.generated';
import {
  Avatar,
  Column,
  ListRow,
  RowGroup,
  SummaryCard,
  Text,
} from '../../design-system';
import { calculateCredit } from '../../domain/creditAmounts';
import { formatInstant } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import { formatDestination } from '../../domain/orderNames';
import { useActiveContext } from '../../hooks/useActiveContext';
import { useToday } from '../../hooks/useSupplierTime';

export function ReportSummary({
  report,
}: {
  report: ProblemReport;
}): ReactNode {
  const today = useToday();
  const { role, supplier } = useActiveContext().membership;
  return (
    <SummaryCard>
      <Column gap="xs">
        <Text variant="caption" color="onGradientSecondary">
          {formatDestination(report)}
        </Text>
        <Text variant="display" color="onGradient">
          {describeOutcome(report)}
        </Text>
        <Text variant="caption" color="onGradientSecondary">
          {describeHistory(report, today)}
        </Text>
      </Column>
      {role === 'customer' && report.status === 'open' && (
        <Text
          variant="label"
          color="gold"
        >{`${supplier.name} will answer here.`}</Text>
      )}
    </SummaryCard>
  );
}

/** The customer's note and the supplier's response, where they exist. */
export function ReportMessages({
  report,
}: {
  report: ProblemReport;
}): ReactNode {
  const { supplier } = useActiveContext().membership;
  const messages = [
    { author: report.customerName, text: report.note },
    { author: supplier.name, text: report.response },
  ].filter(({ text }) => text !== '');
  return (
    messages.length > 0 && (
      <RowGroup>
        {messages.map(({ author, text }, index) => (
          <ListRow
            key={index}
            leading={<Avatar name={author} />}
            title={author}
          >
            <Text color="textSecondary">{text}</Text>
          </ListRow>
        ))}
      </RowGroup>
    )
  );
}

function describeOutcome({ status, creditNote, lines }: ProblemReport): string {
  if (creditNote) {
    return `${formatMoney(Math.abs(creditNote.totalMinor))} credited`;
  }
  if (status === 'declined') {
    return 'No credit given';
  }
  const claimedMinor = lines.reduce(
    (sum, line) => sum + calculateCredit(line, line.reportedQty),
    0,
  );
  return `${formatMoney(claimedMinor)} claimed`;
}

function describeHistory(
  { isRaisedByStaff, reportedAt, resolvedAt }: ProblemReport,
  today: string,
): string {
  const reportedText = formatInstant(reportedAt, today);
  if (isRaisedByStaff) {
    return `Raised ${reportedText}`;
  }
  return resolvedAt
    ? `Reported ${reportedText} · answered ${formatInstant(resolvedAt, today)}`
    : `Reported ${reportedText}`;
}
