import { type ReactNode, useState } from 'react';
import type { SalesReport } from '../../../api/api.generated';
import {
  Card,
  Column,
  Divider,
  Row,
  SummaryCard,
  Text,
  ValueRow,
} from '../../../design-system';
import { formatDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { formatCount } from '../../../domain/quantities';
import { useToday } from '../../../hooks/useSupplierTime';
import { SalesChart } from './SalesChart';

export function SalesOverview({ report }: { report: SalesReport }): ReactNode {
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<string>();
  const { days, netMinor, vatMinor, creditedNetMinor } = report;
  const bestDay = days.reduce((best, day) =>
    day.netMinor > best.netMinor ? day : best,
  );
  const selectedDay = days.find(day => day.date === selectedDate) ?? bestDay;
  return (
    <>
      <SummaryCard>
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
        <SalesChart
          days={days}
          selectedIndex={days.indexOf(selectedDay)}
          onSelect={index => setSelectedDate(days[index].date)}
        />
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
