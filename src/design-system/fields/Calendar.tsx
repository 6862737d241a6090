import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import { createContext, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { type DateData, Calendar as MonthGrid } from 'react-native-calendars';
import { IconButton } from '../components/Button';
import { Column, Row } from '../components/Flex';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStylesHook, useColors } from '../theme';
import type { ColorName } from '../tokens/colors';
import { MIN_TOUCH_SIZE, radius } from '../tokens/layout';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

/** Dates are YYYY-MM-DD. */
export interface CalendarProps {
  today: string;
  value: string | undefined;
  onChange: (date: string) => void;
  isDateEnabled?: (date: string) => boolean;
  /** A dot under the date, and the words that a screen reader adds for it. */
  getMarker?: (
    date: string,
  ) => { color: ColorName; label: string; isCrossedOut?: boolean } | undefined;
  onMonthChange?: (date: string) => void;
}

// The grid memoises its days, so they read the current props from a context.
const CalendarContext = createContext<CalendarProps | null>(null);

function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const calendar = useContext(CalendarContext);
  const colors = useColors();
  const styles = useStyles();
  if (!calendar || !date) {
    return null;
  }
  const { dateString, day } = date;
  const isSelected = dateString === calendar.value;
  const marker = calendar.getMarker?.(dateString);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[moment(dateString).format('dddd D MMMM'), marker?.label]
        .filter(Boolean)
        .join(', ')}
      disabled={calendar.isDateEnabled?.(dateString) === false}
      onPress={() => calendar.onChange(dateString)}
      style={[
        styles.day,
        dateString === calendar.today && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <Text
        variant="bodyStrong"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={1.3}
        style={marker?.isCrossedOut && styles.crossedOut}
      >
        {day}
      </Text>
      {marker && (
        <View
          style={[
            styles.marker,
            {
              backgroundColor: colors[isSelected ? 'onPrimary' : marker.color],
            },
          ]}
        />
      )}
    </Touchable>
  );
}

function CalendarHeader({
  month,
  addMonth,
}: {
  month: { toString(format: string): string };
  addMonth: (count: number) => void;
}): ReactNode {
  return (
    <Column gap="md">
      <Row>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => addMonth(-1)}
        />
        <Text role="heading" variant="heading" align="center" fill>
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row gap="none">
        {WEEKDAY_LABELS.map(label => (
          <Text
            key={label}
            variant="small"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            fill
          >
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

export function Calendar(props: CalendarProps): ReactNode {
  const styles = useStyles();
  return (
    <CalendarContext value={props}>
      <MonthGrid
        current={props.value ?? props.today}
        firstDay={1}
        hideExtraDays
        theme={GRID_THEME}
        style={styles.grid}
        dayComponent={CalendarDay}
        customHeader={CalendarHeader}
        onMonthChange={month => props.onMonthChange?.(month.dateString)}
      />
    </CalendarContext>
  );
}

const useStyles = createStylesHook(colors => ({
  grid: { paddingLeft: 0, paddingRight: 0 },
  day: {
    alignSelf: 'stretch',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  today: { backgroundColor: colors.brandTint },
  selected: { backgroundColor: colors.primary },
  crossedOut: { textDecorationLine: 'line-through' },
  marker: {
    position: 'absolute',
    bottom: 5,
    width: 5,
    height: 5,
    borderRadius: radius.full,
  },
}));
