import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useListProblemReportsQuery } from '../../api/api.generated';
import { RowGroup, SectionTitle } from '../../design-system';
import { formatInstant } from '../../domain/dates';
import { useRevalidation } from '../../hooks/useRevalidation';
import { useToday } from '../../hooks/useSupplierTime';
import { describeReportedProducts, ProblemReportRow } from './ProblemReportRow';

/** A section of an order's detail. Nothing is shown for an order without reports. */
export function OrderProblemReports({
  orderId,
}: {
  orderId: string;
}): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const query = useListProblemReportsQuery({ orderId, limit: 100 });
  useRevalidation(query);
  const reports = query.currentData?.items ?? [];
  if (reports.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Problems and credits" />
      <RowGroup>
        {reports.map(report => (
          <ProblemReportRow
            key={report.id}
            report={report}
            title={describeReportedProducts(report)}
            subtitle={`${report.isRaisedByStaff ? 'Raised' : 'Reported'} ${formatInstant(report.reportedAt, today)}`}
            onPress={() =>
              navigation.navigate('ProblemReport', { reportId: report.id })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
