import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { type ReactNode, useState } from 'react';
import {
  Column,
  createStylesHook,
  Field,
  type FieldProps,
  Icon,
  MIN_TOUCH_SIZE,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
} from '../design-system';
import { toggleItem } from '../domain/arrays';
import {
  getShortWeekdayName,
  getWeekdayName,
  WEEKDAYS,
} from '../domain/weekdays';

const TILE_MARGIN = 2;
/** Lets seven targets share one line of a card in a 360 point window. */
const HIT_SLOP = 1;
const SINGLE_ROW_MIN_WIDTH = WEEKDAYS.length * (MIN_TOUCH_SIZE - 2 * HIT_SLOP);

interface WeekdayPickerProps extends FieldProps {
  /** ISO weekdays in ascending order. */
  value: number[];
  onChange: (weekdays: number[]) => void;
  isWeekdayEnabled?: (weekday: number) => boolean;
}

export function WeekdayPicker({
  value,
  onChange,
  isWeekdayEnabled,
  ...fieldProps
}: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  const [hasTwoRows, setHasTwoRows] = useState(false);

  function toggleWeekday(weekday: number): void {
    onChange(toggleItem(value, weekday).sort((a, b) => a - b));
  }

  return (
    <Field {...fieldProps}>
      <Row
        gap="none"
        wrap
        style={styles.row}
        onLayout={event =>
          setHasTwoRows(event.nativeEvent.layout.width < SINGLE_ROW_MIN_WIDTH)
        }
      >
        {WEEKDAYS.map(weekday => {
          const isSelected = value.includes(weekday);
          const color = isSelected ? 'onPrimary' : 'textSecondary';
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              label={getWeekdayName(weekday)}
              disabled={!isSelected && isWeekdayEnabled?.(weekday) === false}
              onPress={() => toggleWeekday(weekday)}
              hitSlop={HIT_SLOP}
              style={[styles.target, hasTwoRows && styles.wideTarget]}
            >
              <Column
                align="center"
                style={[styles.tile, isSelected && styles.selected]}
              >
                <Text variant="badge" color={color} maxFontSizeMultiplier={1.3}>
                  {getShortWeekdayName(weekday)}
                </Text>
                <Icon
                  icon={isSelected ? Check : Minus}
                  color={color}
                  size={16}
                />
              </Column>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { margin: -TILE_MARGIN },
  target: { width: '14.28%', padding: TILE_MARGIN },
  wideTarget: { width: '25%' },
  tile: {
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  selected: { backgroundColor: colors.primary },
}));
