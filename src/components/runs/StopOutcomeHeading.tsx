import type { ReactNode } from 'react';
import type { RunStop } from '../../api/api.generated';
import { Row, Text } from '../../design-system';
import { describeOutcome } from './describeStops';
import { StopMarker } from './StopMarker';

interface StopOutcomeHeadingProps {
  stop: Pick<RunStop, 'status' | 'completedAt'>;
  shortLineCount?: number;
}

export function StopOutcomeHeading({
  stop,
  shortLineCount,
}: StopOutcomeHeadingProps): ReactNode {
  return (
    <Row gap="md">
      <StopMarker status={stop.status} />
      <Text variant="heading" fill>
        {describeOutcome(stop, shortLineCount)}
      </Text>
    </Row>
  );
}
