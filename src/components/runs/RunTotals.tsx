import type { ReactNode } from 'react';
import type { StopStatus } from '../../api/api.generated';
import { Column, Row, Text } from '../../design-system';

function Total({ label, count }: { label: string; count: number }): ReactNode {
  return (
    <Column accessible aria-label={`${label}: ${count}`} fill>
      <Text variant="display" color="onGradient">
        {count}
      </Text>
      <Text
        variant="caption"
        color="onGradientSecondary"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Column>
  );
}

interface RunTotalsProps {
  stops: { status: StopStatus }[];
  shortStopCount: number;
}

/** The outcomes of a run's stops, for a SummaryCard. */
export function RunTotals({
  stops,
  shortStopCount,
}: RunTotalsProps): ReactNode {
  const countStops = (status: StopStatus): number =>
    stops.filter(stop => stop.status === status).length;
  return (
    <Row align="flex-start" gap="xs">
      <Total label="Delivered" count={countStops('delivered')} />
      <Total label="Short" count={shortStopCount} />
      <Total label="Not delivered" count={countStops('skipped')} />
    </Row>
  );
}
