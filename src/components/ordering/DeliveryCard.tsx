import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  Icon,
  Row,
  spacing,
  SummaryCard,
  Text,
  Touchable,
} from '../../design-system';
import { formatCountdown, hasPassed } from '../../domain/cutoff';
import {
  formatDate,
  formatInstant,
  formatRelativeDate,
} from '../../domain/dates';
import { useSupplierTime, useToday } from '../../hooks/useSupplierTime';
import { usePaneLayout } from './usePaneLayout';

function CutoffCountdown({ cutoffAt }: { cutoffAt: string }): ReactNode {
  const today = useToday();
  const countdown = useSupplierTime(now =>
    hasPassed(cutoffAt, now) ? undefined : formatCountdown(cutoffAt, now),
  );
  // A narrow card then wraps before the date, not before the time.
  const cutoffText = formatInstant(cutoffAt, today).replace(', ', ',\u00a0');
  return (
    <Column align="flex-end" style={styles.countdown}>
      <Text
        variant="caption"
        color="onGradientSecondary"
        align="right"
        maxFontSizeMultiplier={1.2}
      >
        {`${countdown ? 'Order by' : 'Cut-off'} ${cutoffText}`}
      </Text>
      <Row
        gap="xs"
        justify="space-between"
        style={countdown?.endsWith('s') && styles.ticking}
      >
        <Icon icon={Clock} color="gold" size={16} />
        <Text variant="heading" color="gold" maxFontSizeMultiplier={1.4}>
          {countdown ?? 'Passed'}
        </Text>
      </Row>
    </Column>
  );
}

interface DeliveryCardProps {
  caption: string;
  delivery: { date: string; cutoffAt: string } | undefined;
  /** Shown instead of a date. */
  placeholder?: string;
  onChangeDate?: () => void;
}

/** A delivery date with the time left until its cut-off. */
export function DeliveryCard({
  caption,
  delivery,
  placeholder,
  onChangeDate,
}: DeliveryCardProps): ReactNode {
  const today = useToday();
  const { columnCount, isCompact } = usePaneLayout();
  const formatDeliveryDate = isCompact ? formatDate : formatRelativeDate;
  const dateText = delivery
    ? formatDeliveryDate(delivery.date, today)
    : placeholder;
  const dateBlock = (
    <>
      <Row gap="xs">
        <Text
          variant="caption"
          color="onGradientSecondary"
          maxFontSizeMultiplier={1.4}
        >
          {caption}
        </Text>
        {onChangeDate && (
          <Icon icon={ChevronDown} color="onGradientSecondary" size={15} />
        )}
      </Row>
      <Text variant="title" color="onGradient" maxFontSizeMultiplier={1.4}>
        {dateText}
      </Text>
    </>
  );
  return (
    <SummaryCard
      padding="none"
      justify="center"
      style={columnCount > 1 ? styles.headerHeight : styles.regularHeight}
    >
      <Row style={styles.content}>
        {onChangeDate ? (
          <Touchable
            label={`${caption}, ${dateText}. Change date`}
            onPress={onChangeDate}
            hitSlop={spacing.sm}
            style={styles.date}
          >
            {dateBlock}
          </Touchable>
        ) : (
          <Column fill>{dateBlock}</Column>
        )}
        {delivery && <CutoffCountdown cutoffAt={delivery.cutoffAt} />}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  regularHeight: { minHeight: 70 },
  // Over a grid, the card sits beside the header.
  headerHeight: { minHeight: 60 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  date: { flex: 1 },
  countdown: { maxWidth: '55%', gap: 2 },
  // The font has no tabular figures, so without a fixed width the icon would move each second.
  ticking: { minWidth: 90 },
});
