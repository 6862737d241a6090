import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describePosition } from '../../../components/runs/describeStops';
import { ProgressBar, Row, Text } from '../../../design-system';
import { formatDate } from '../../../domain/dates';
import type { TrackedRun } from '../../../store/deliveryQueue/trackedRuns';

/** The position and progress at the top of the run's SummaryCard. */
export function RunHeading({ run }: { run: TrackedRun }): ReactNode {
  const { name, date, doneCount, stops } = run;
  return (
    <>
      <Row wrap gap="xs" justify="space-between">
        <Text role="heading" variant="display" color="onGradient">
          {describePosition(doneCount, stops.length)}
        </Text>
        <Text
          variant="caption"
          color="onGradientSecondary"
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {`${name} · ${formatDate(date)}`}
        </Text>
      </Row>
      <ProgressBar
        label="Stops done"
        value={doneCount}
        total={stops.length}
        color="gold"
        trackColor="onGradientTint"
      />
    </>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
