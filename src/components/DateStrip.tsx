import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo, type ReactNode } from 'react';
import { DateDialog } from './DateField';
import {
  createStylesHook,
  Icon,
  MIN_TOUCH_SIZE,
  radius,
  Row,
  shadows,
  spacing,
  Text,
  Touchable,
  useDialogs,
  useIsShort,
} from '../design-system';
import {
  addDays,
  countDaysBetween,
  formatDate,
  formatRelativeDate,
} from '../domain/dates';
import { useToday } from '../hooks/useSupplierTime';

const DATE_COUNT = 5;

/** Returns the page of dates that holds `date`. Pages are fixed, so a tap never shifts the strip. */
function listDates(date: string, today: string): string[] {
  const yesterday = addDays(today, -1);
  const pageIndex = Math.floor(countDaysBetween(yesterday, date) / DATE_COUNT);
  return Array.from({ length: DATE_COUNT }, (_, index) =>
    addDays(yesterday, pageIndex * DATE_COUNT + index),
  );
}

interface DateStripProps {
  value: string;
  onChange: (date: string) => void;
}

function DateStripContent({ value, onChange }: DateStripProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const dialogs = useDialogs();
  const isShort = useIsShort();
  const tileStyle = [styles.tile, isShort && styles.compactTile];

  function showCalendar(): void {
    dialogs.showDialog(closeDialog => (
      <DateDialog
        title="Delivery date"
        value={value}
        onChange={onChange}
        onClose={closeDialog}
      />
    ));
  }

  return (
    <Row align="stretch" style={styles.strip}>
      {listDates(value, today).map(date => {
        const [weekday, dayOfMonth] = formatDate(date).split(' ');
        const isSelected = date === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            label={formatRelativeDate(date, today)}
            onPress={() => onChange(date)}
            style={[tileStyle, isSelected && styles.selected]}
          >
            <Text variant="small" color={color} maxFontSizeMultiplier={1.2}>
              {date === today ? 'Today' : weekday}
            </Text>
            <Text
              variant={isShort ? 'heading' : 'title'}
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {dayOfMonth}
            </Text>
          </Touchable>
        );
      })}
      <Touchable label="Choose a date" onPress={showCalendar} style={tileStyle}>
        <Icon icon={CalendarDays} color="brand" />
      </Touchable>
    </Row>
  );
}

export const DateStrip = memo(DateStripContent);

const useStyles = createStylesHook(colors => ({
  strip: { gap: 0, justifyContent: 'space-between' },
  tile: {
    width: '15.3%',
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  compactTile: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 0,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
