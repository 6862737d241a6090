import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import {
  type SalesReport,
  useGetSalesReportQuery,
} from '../../../api/api.generated';
import { ToolbarDateField } from '../../../components/DateField';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { QueryView } from '../../../components/QueryView';
import {
  ActionBar,
  Avatar,
  Button,
  Card,
  Chip,
  ChipRow,
  Column,
  EmptyState,
  Header,
  MIN_TOUCH_SIZE,
  Row,
  Screen,
  ScreenScroll,
  useIsNarrow,
  useIsWide,
} from '../../../design-system';
import { useToday } from '../../../hooks/useSupplierTime';
import {
  type DateRange,
  formatDateRange,
  RANGE_PRESETS,
  type RangePreset,
  setEndDate,
  setStartDate,
} from './dateRanges';
import { SalesOverview } from './SalesOverview';
import { SalesRanking } from './SalesRanking';

/** Without a preset, the user chooses the dates. */
interface Period {
  preset?: RangePreset;
  range: DateRange;
}

function PeriodPicker({
  period: { preset, range },
  onChange,
}: {
  period: Period;
  onChange: (period: Period) => void;
}): ReactNode {
  const today = useToday();
  const isNarrow = useIsNarrow();
  const Fields = isNarrow ? Column : Row;
  const isDateEnabled = (date: string): boolean => date <= today;
  return (
    <>
      <ChipRow>
        {RANGE_PRESETS.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option === preset}
            onPress={() =>
              onChange({ preset: option, range: option.getRange(today) })
            }
          />
        ))}
        <Chip
          label="Dates"
          isSelected={!preset}
          onPress={() => onChange({ range })}
        />
      </ChipRow>
      {!preset && (
        <Card padding="md">
          <Fields gap="sm" align="stretch">
            <ToolbarDateField
              label="From"
              fill={!isNarrow}
              value={range.startDate}
              isDateEnabled={isDateEnabled}
              onChange={date => onChange({ range: setStartDate(range, date) })}
            />
            <ToolbarDateField
              label="To"
              fill={!isNarrow}
              value={range.endDate}
              isDateEnabled={isDateEnabled}
              onChange={date => onChange({ range: setEndDate(range, date) })}
            />
          </Fields>
        </Card>
      )}
    </>
  );
}

function ReportContent({ report }: { report: SalesReport }): ReactNode {
  const isWide = useIsWide();
  if (report.invoiceCount + report.creditNoteCount === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title="No sales in this period"
        message="An order counts here once it is delivered and invoiced. Try other dates."
      />
    );
  }
  const Rankings = isWide ? Row : Column;
  return (
    <>
      <SalesOverview report={report} />
      <Rankings gap="md" align="stretch">
        <SalesRanking
          title="Top products"
          items={report.topProducts}
          renderLeading={product => <ProductThumbnail product={product} />}
          fill={isWide}
        />
        <SalesRanking
          title="Top customers"
          items={report.topCustomers}
          renderLeading={({ name }) => (
            <Avatar name={name} size={MIN_TOUCH_SIZE} />
          )}
          fill={isWide}
        />
      </Rankings>
    </>
  );
}

export function AccountsScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const [period, setPeriod] = useState<Period>({
    preset: RANGE_PRESETS[0],
    range: RANGE_PRESETS[0].getRange(today),
  });
  const query = useGetSalesReportQuery(period.range);
  const footer = Boolean(query.currentData?.xeroFileCount) && (
    <ActionBar>
      <Button
        label="Export for Xero"
        icon={FileSpreadsheet}
        fill
        onPress={() => navigation.navigate('XeroExport', period.range)}
      />
    </ActionBar>
  );
  return (
    <Screen
      header={
        <Header
          title="Accounts"
          subtitle={formatDateRange(period.range, today)}
        />
      }
      toolbar={<PeriodPicker period={period} onChange={setPeriod} />}
      footer={footer}
    >
      <QueryView query={query}>
        {report => (
          <ScreenScroll onRefresh={query.refetch}>
            <ReportContent report={report} />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
