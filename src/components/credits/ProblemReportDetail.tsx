import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import {
  type ProblemReport,
  useGetProblemReportQuery,
} from '../../api/api.generated';
import {
  ActionBar,
  Badge,
  Button,
  Header,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
} from '../../design-system';
import { formatRelativeDate } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import { useToday } from '../../hooks/useSupplierTime';
import { DocumentRow } from '../documents/DocumentRow';
import { useOpenDocument } from '../documents/useOpenDocument';
import { QueryList } from '../QueryList';
import { REPORT_STATUSES } from './problemLabels';
import { ReportedLineRow } from './ReportedLineRow';
import { ReportMessages, ReportSummary } from './ReportSummary';
import { useReportResolution } from './useReportResolution';

/** One problem report, as a screen or a detail pane. Staff accept, change or decline it here. */
export function ProblemReportDetail({
  reportId,
}: {
  reportId: string;
}): ReactNode {
  const query = useGetProblemReportQuery({ id: reportId });
  const report = query.currentData;
  const resolution = useReportResolution(reportId, report);
  return (
    <Screen
      header={
        <Header
          title={report?.isRaisedByStaff ? 'Credit' : 'Problem report'}
          subtitle={report && `Order ${report.orderNumber}`}
          trailing={report && <Badge {...REPORT_STATUSES[report.status]} />}
        />
      }
      footer={
        resolution.canResolve && (
          <ActionBar>
            <Button
              label="Decline"
              variant="danger"
              fill
              onPress={resolution.declineReport}
            />
            <Button
              label={`Credit ${formatMoney(resolution.totalMinor)}`}
              fill
              disabled={!resolution.canAccept}
              onPress={resolution.acceptReport}
            />
          </ActionBar>
        )
      }
    >
      <QueryList
        query={query}
        items={report?.lines}
        getKey={line => line.productId}
        renderItem={line => (
          <ReportedLineRow line={line} resolution={resolution} />
        )}
        header={
          report && (
            <>
              <ReportSummary report={report} />
              <ReportMessages report={report} />
            </>
          )
        }
        footer={report && <ReportLinks report={report} />}
      />
    </Screen>
  );
}

function ReportLinks({ report }: { report: ProblemReport }): ReactNode {
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  const today = useToday();
  const creditNote =
    report.creditNote &&
    ({ ...report.creditNote, kind: 'credit_note' } as const);
  return (
    <RowGroup>
      {creditNote && (
        <DocumentRow
          document={creditNote}
          onPress={() => openDocument(creditNote)}
        />
      )}
      <ListRow
        leading={<IconTile icon={ReceiptText} />}
        title={`Order ${report.orderNumber}`}
        subtitle={formatRelativeDate(report.deliveryDate, today)}
        onPress={() =>
          navigation.navigate('OrderDetail', { orderId: report.orderId })
        }
      />
    </RowGroup>
  );
}
