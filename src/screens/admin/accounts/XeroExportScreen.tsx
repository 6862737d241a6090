import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Percent from 'lucide-react-native/icons/percent';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import {
  type SalesReport,
  useGetSalesReportQuery,
} from '../../../api/api.generated';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { QueryView } from '../../../components/QueryView';
import {
  ActionBar,
  Button,
  Card,
  Column,
  FormTextField,
  Header,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScreenScroll,
  SectionTitle,
  SummaryCard,
  Text,
} from '../../../design-system';
import { formatMoney } from '../../../domain/money';
import { formatCount } from '../../../domain/quantities';
import { useToday } from '../../../hooks/useSupplierTime';
import type { ScreenProps } from '../../../navigation/routeParams';
import { formatDateRange } from './dateRanges';
import { useXeroExport, type XeroExport } from './useXeroExport';

const IMPORT_STEPS = [
  {
    icon: FileUp,
    title: '1. Import the file',
    subtitle: 'Sales, then Invoices, then Import',
  },
  {
    icon: Percent,
    title: '2. Choose “tax exclusive”',
    subtitle: 'Prices in the file exclude VAT',
  },
  {
    icon: ListChecks,
    title: '3. Approve the drafts',
    subtitle: 'Xero skips invoice numbers it already has',
  },
];

function ExportSummary({ report }: { report: SalesReport }): ReactNode {
  return (
    <SummaryCard gap="xs">
      <Column>
        <Text variant="caption" color="onGradientSecondary">
          Total to expect in Xero
        </Text>
        <Text variant="display" color="onGradient">
          {formatMoney(report.netMinor + report.vatMinor)}
        </Text>
      </Column>
      <Text
        variant="labelMedium"
        color="onGradient"
      >{`${formatCount(report.invoiceCount, 'invoice')} · ${formatCount(report.creditNoteCount, 'credit note')}`}</Text>
    </SummaryCard>
  );
}

function FileList({
  fileCount,
  xeroExport,
}: {
  fileCount: number;
  xeroExport: XeroExport;
}): ReactNode {
  const fileNumbers = Array.from(
    { length: fileCount },
    (_, index) => index + 1,
  );
  return (
    <>
      <SectionTitle title={`Split into ${fileCount} files for Xero`} />
      <RowGroup>
        {fileNumbers.map(fileNumber => (
          <ListRow
            key={fileNumber}
            leading={<IconTile icon={FileSpreadsheet} tone="green" />}
            title={`File ${fileNumber}`}
            trailing={
              <Button
                label="Share"
                accessibilityLabel={`Share file ${fileNumber}`}
                icon={Share}
                size="small"
                isLoading={xeroExport.pendingFileNumber === fileNumber}
                onPress={() => xeroExport.shareFile(fileNumber)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

export function XeroExportScreen({
  route: { params: range },
}: ScreenProps<'XeroExport'>): ReactNode {
  const today = useToday();
  const query = useGetSalesReportQuery(range);
  const xeroExport = useXeroExport(range);
  const footer = (
    <>
      <ErrorBanner error={xeroExport.error} />
      {query.currentData?.xeroFileCount === 1 && (
        <ActionBar>
          <Button
            label="Share CSV file"
            icon={Share}
            fill
            isLoading={xeroExport.pendingFileNumber === 1}
            onPress={() => xeroExport.shareFile(1)}
          />
        </ActionBar>
      )}
    </>
  );
  return (
    <Screen
      header={
        <Header
          title="Export for Xero"
          subtitle={formatDateRange(range, today)}
        />
      }
      footer={footer}
    >
      <QueryView query={query}>
        {report => (
          <ScreenScroll>
            <ExportSummary report={report} />
            <Card>
              <FormTextField
                form={xeroExport.form}
                name="accountCode"
                label="Sales account code"
                hint="As it appears in your chart of accounts in Xero."
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="done"
              />
            </Card>
            {report.xeroFileCount > 1 && (
              <FileList
                fileCount={report.xeroFileCount}
                xeroExport={xeroExport}
              />
            )}
            <SectionTitle title="Then, in Xero" />
            <RowGroup>
              {IMPORT_STEPS.map(({ icon, ...step }) => (
                <ListRow
                  key={step.title}
                  leading={<IconTile icon={icon} />}
                  {...step}
                />
              ))}
            </RowGroup>
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
