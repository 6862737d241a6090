import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Printer from 'lucide-react-native/icons/printer';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DayView } from '../../../api/api.generated';
import {
  Column,
  Icon,
  ListSummary,
  MIN_TOUCH_SIZE,
  ProgressBar,
  Row,
  spacing,
  type SummaryAction,
  Text,
  Touchable,
  useIsLargeText,
} from '../../../design-system';
import { formatDate } from '../../../domain/dates';
import { formatWholePounds } from '../../../domain/money';
import { formatCount, formatQuantity } from '../../../domain/quantities';
import { useSupplierTime } from '../../../hooks/useSupplierTime';
import { describeCutoff, summarizeDay } from './dayTotals';
import type { Grouping } from './useDay';

interface DayHeadlineProps {
  cutoffText: string;
  title: string;
  valueLabel: string;
  valueText: string;
}

function DayHeadline({
  cutoffText,
  title,
  valueLabel,
  valueText,
}: DayHeadlineProps): ReactNode {
  const isStacked = useIsLargeText();
  const valueCaption = (
    <Text
      variant="caption"
      color="onGradientSecondary"
      maxFontSizeMultiplier={1.3}
    >
      {valueLabel}
    </Text>
  );
  const value = (
    <Text variant="title" color="onGradient">
      {valueText}
    </Text>
  );
  return (
    <Column>
      <Row align="flex-start">
        <Text variant="caption" color="onGradientSecondary" fill>
          {cutoffText}
        </Text>
        {!isStacked && valueCaption}
      </Row>
      <Row wrap justify="space-between" align="baseline">
        <Text variant="display" color="onGradient">
          {title}
        </Text>
        {!isStacked && value}
      </Row>
      {isStacked && (
        <Row wrap justify="space-between" align="baseline">
          {valueCaption}
          {value}
        </Row>
      )}
    </Column>
  );
}

interface DaySummaryProps {
  date: string;
  groupBy: Grouping;
  dayView: DayView;
}

export function DaySummary({
  date,
  groupBy,
  dayView,
}: DaySummaryProps): ReactNode {
  const navigation = useNavigation();
  const cutoffText = useSupplierTime(now =>
    describeCutoff(dayView.cutoffAt, now),
  );
  const totals = summarizeDay(dayView.statusTotals);
  const title = formatCount(totals.orderCount, 'order');
  const valueText = formatWholePounds(totals.totalMinor);

  function openPickList(): void {
    navigation.navigate('PdfViewer', {
      title: `Pick list by ${groupBy}`,
      subtitle: formatDate(date),
      path: `/day-view/pick-list?date=${date}&groupBy=${groupBy}`,
      fileName: `pick-list-${date}-by-${groupBy}.pdf`,
    });
  }

  const actions: SummaryAction[] = [
    { label: 'Pick list', icon: Printer, onPress: openPickList },
    {
      label: 'Runs',
      icon: Truck,
      onPress: () => navigation.navigate('Runs', { date }),
    },
  ];
  return (
    <ListSummary
      compactText={{
        title,
        caption: `${totals.isEstimate ? 'est. ' : ''}${valueText} · ${formatQuantity(totals.approvedCount)} approved`,
      }}
      actions={actions}
    >
      <DayHeadline
        cutoffText={cutoffText}
        title={title}
        valueLabel={totals.isEstimate ? 'Estimated value' : 'Value'}
        valueText={valueText}
      />
      <ProgressBar
        label="Orders approved"
        value={totals.approvedCount}
        total={totals.orderCount}
        color="gold"
        trackColor="onGradientTint"
      />
      <Row>
        <Text variant="labelMedium" color="onGradient" fill>
          {totals.statusText}
        </Text>
        {totals.closedCount > 0 && (
          <Touchable
            label={`Review ${formatCount(totals.closedCount, 'order')}`}
            onPress={() =>
              navigation.navigate('Tabs', {
                screen: 'Review',
                params: { date },
              })
            }
            style={styles.reviewLink}
          >
            <Text
              variant="label"
              color="gold"
            >{`Review ${formatQuantity(totals.closedCount)}`}</Text>
            <Icon icon={ChevronRight} color="gold" size={16} />
          </Touchable>
        )}
      </Row>
    </ListSummary>
  );
}

const styles = StyleSheet.create({
  reviewLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
  },
});
