import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { SalesReport } from '../../../api/api.generated';
import {
  Card,
  Column,
  Divider,
  Row,
  SummaryCard,
  Text,
  useIsShort,
  ValueRow,
} from '../../../design-system';
import { formatDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { formatCount } from '../../../domain/quantities';
import { useToday } from '../../../hooks/useSupplierTime';
import { SalesChart } from './SalesChart';

export function SalesOverview({ report }: { report: SalesReport }): ReactNode {
  const isShort = useIsShort();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<string>();
  const { days, netMinor, vatMinor, creditedNetMinor } = report;
  const bestDay = days.reduce((best, day) =>
    day.netMinor > best.netMinor ? day : best,
  );
  const selectedDay = days.find(day => day.date === selectedDate) ?? bestDay;
  return (
    <>
      <SummaryCard style={isShort && styles.sideBySide}>
        <Column gap="md" style={isShort && styles.sideFigures}>
          <Column>
            <Text variant="caption" color="onGradientSecondary">
              Net sales
            </Text>
            <Text variant="display" color="onGradient">
              {formatMoney(netMinor)}
            </Text>
          </Column>
          <Row wrap align="baseline">
            <Text variant="caption" color="onGradientSecondary">
              {formatDate(selectedDay.date, today)}
            </Text>
            <Text variant="heading" color="onGradient">
              {formatMoney(selectedDay.netMinor)}
            </Text>
          </Row>
        </Column>
        <Column fill={isShort}>
          <SalesChart
            days={days}
            selectedIndex={days.indexOf(selectedDay)}
            onSelect={index => setSelectedDate(days[index].date)}
          />
        </Column>
      </SummaryCard>
      <Card gap="sm">
        <ValueRow
          label={formatCount(report.invoiceCount, 'invoice')}
          value={formatMoney(netMinor - creditedNetMinor)}
        />
        <ValueRow
          label={formatCount(report.creditNoteCount, 'credit note')}
          value={formatMoney(creditedNetMinor)}
        />
        {vatMinor !== 0 && (
          <ValueRow label="VAT" value={formatMoney(vatMinor)} />
        )}
        <Divider />
        <ValueRow
          label="Total"
          value={formatMoney(netMinor + vatMinor)}
          isTotal
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  // A fixed width, so that selecting a day does not resize the chart.
  sideFigures: { width: '30%', justifyContent: 'space-between' },
});
