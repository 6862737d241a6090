import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';
import type { ColorName } from '../tokens/colors';
import { radius } from '../tokens/layout';
import { Row } from './Flex';

const MAX_SEGMENT_COUNT = 16;

interface ProgressBarProps {
  label: string;
  value: number;
  total: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  value,
  total,
  color = 'brand',
  trackColor = 'track',
}: ProgressBarProps): ReactNode {
  const colors = useColors();
  const segmentCount = Math.min(Math.max(total, 1), MAX_SEGMENT_COUNT);
  const filledCount = Math.floor((value * segmentCount) / Math.max(total, 1));
  return (
    <Row
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              backgroundColor: colors[index < filledCount ? color : trackColor],
            },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: radius.full },
});
