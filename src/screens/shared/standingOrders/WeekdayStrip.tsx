import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  type ColorName,
  Column,
  radius,
  Row,
  Text,
  useColors,
} from '../../../design-system';
import { getShortWeekdayName, WEEKDAYS } from '../../../domain/weekdays';

type DayColors = Record<
  'included' | 'excluded',
  { background: ColorName; text: ColorName }
>;

const COLORS_BY_SURFACE: Record<'card' | 'gradient', DayColors> = {
  card: {
    included: { background: 'primary', text: 'onPrimary' },
    excluded: { background: 'muted', text: 'textSecondary' },
  },
  gradient: {
    included: { background: 'gold', text: 'night' },
    excluded: { background: 'onGradientTint', text: 'onGradient' },
  },
};

interface WeekdayStripProps {
  weekdays: number[];
  surface: keyof typeof COLORS_BY_SURFACE;
}

/** A picture of the week, for a place that also names the days in text. */
export function WeekdayStrip({
  weekdays,
  surface,
}: WeekdayStripProps): ReactNode {
  const colors = useColors();
  const { included, excluded } = COLORS_BY_SURFACE[surface];
  return (
    <Row aria-hidden gap="xs">
      {WEEKDAYS.map(weekday => {
        const { background, text } = weekdays.includes(weekday)
          ? included
          : excluded;
        return (
          <Column
            key={weekday}
            fill
            align="center"
            style={[styles.day, { backgroundColor: colors[background] }]}
          >
            <Text variant="badge" color={text} allowFontScaling={false}>
              {getShortWeekdayName(weekday)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: 6, borderRadius: radius.badge },
});
