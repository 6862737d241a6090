import { Fragment, type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import type { DailySales } from '../../../api/api.generated';
import { spacing, typography, useColors } from '../../../design-system';
import { formatDate } from '../../../domain/dates';
import { formatMoney, formatWholePounds } from '../../../domain/money';
import { calculateTicks } from './chartScale';

const PLOT_TOP = 8;
const PLOT_HEIGHT = 132;
const CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT + 24;
const LABEL_CHARACTER_WIDTH = 7.5;
const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 36;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SalesChartProps {
  days: DailySales[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function Plot({
  days,
  selectedIndex,
  width,
  plotWidth,
  ticks,
}: Omit<SalesChartProps, 'onSelect'> & {
  width: number;
  plotWidth: number;
  ticks: number[];
}): ReactNode {
  const colors = useColors();
  const { fontFamily, fontSize } = typography.small;
  const labelProps = { fontFamily, fontSize, fill: colors.onGradientSecondary };
  const dayWidth = plotWidth / days.length;
  const barWidth = Math.min(dayWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const minMinor = Math.min(0, ...days.map(day => day.netMinor));
  const pointsPerPenny = PLOT_HEIGHT / (ticks[0] - minMinor);
  const getY = (amountMinor: number): number =>
    PLOT_TOP + (ticks[0] - amountMinor) * pointsPerPenny;
  const getX = (index: number): number => (index + 0.5) * dayWidth;
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {ticks.map(tick => (
        <Fragment key={tick}>
          <Line
            x2={plotWidth}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={colors.onGradientTint}
          />
          <SvgText
            x={width}
            y={getY(tick) + fontSize / 3}
            textAnchor="end"
            {...labelProps}
          >
            {formatWholePounds(tick)}
          </SvgText>
        </Fragment>
      ))}
      <Line
        x1={getX(selectedIndex)}
        x2={getX(selectedIndex)}
        y1={PLOT_TOP}
        y2={PLOT_TOP + PLOT_HEIGHT}
        stroke={colors.onGradientSecondary}
        strokeDasharray="2 4"
      />
      {days.map(({ date, netMinor }, index) => (
        <Rect
          key={date}
          x={getX(index) - barWidth / 2}
          y={getY(Math.max(netMinor, 0))}
          width={barWidth}
          height={Math.abs(netMinor) * pointsPerPenny}
          rx={Math.min(barWidth / 2, spacing.xs)}
          fill={index === selectedIndex ? colors.onGradient : colors.gold}
        />
      ))}
      <SvgText y={CHART_HEIGHT - spacing.xs} {...labelProps}>
        {formatDate(days[0].date)}
      </SvgText>
      {days.length > 1 && (
        <SvgText
          x={plotWidth}
          y={CHART_HEIGHT - spacing.xs}
          textAnchor="end"
          {...labelProps}
        >
          {formatDate(days[days.length - 1].date)}
        </SvgText>
      )}
    </Svg>
  );
}

/** A bar for each day. A tap or a slide selects a day, and a screen reader steps through them. */
export function SalesChart({
  days,
  selectedIndex,
  onSelect,
}: SalesChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const ticks = calculateTicks(days.map(day => day.netMinor));
  const labelLength = Math.max(
    ...ticks.map(tick => formatWholePounds(tick).length),
  );
  const plotWidth = width - labelLength * LABEL_CHARACTER_WIDTH - spacing.xs;
  const selectedDay = days[selectedIndex];

  function selectIndex(index: number): void {
    onSelect(Math.min(Math.max(index, 0), days.length - 1));
  }

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.floor((nativeEvent.locationX / plotWidth) * days.length));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Sales by day"
      aria-valuemin={0}
      aria-valuemax={days.length - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={`${formatDate(selectedDay.date)}: ${formatMoney(selectedDay.netMinor)}`}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(
          selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
        )
      }
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedDay}
      onResponderMove={selectTouchedDay}
      style={styles.chart}
    >
      {plotWidth > 0 && (
        <Plot
          days={days}
          selectedIndex={selectedIndex}
          width={width}
          plotWidth={plotWidth}
          ticks={ticks}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches must target this view, because locationX is relative to the target.
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
});
