import { memo, type ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../theme';
import { radius } from '../tokens/layout';
import { RowGroup } from './Card';
import { Column, Row } from './Flex';

const pulseAnimation = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

function SkeletonBlock({
  width,
  height,
}: {
  width: DimensionValue;
  height: number;
}): ReactNode {
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius.control,
        backgroundColor: useColors().track,
      }}
    />
  );
}

function SkeletonContent({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={isMotionReduced ? undefined : pulseAnimation}
    >
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} padding="lg" gap="md">
            <SkeletonBlock width={44} height={44} />
            <Column fill gap="sm">
              <SkeletonBlock
                width={index % 2 === 0 ? '70%' : '55%'}
                height={14}
              />
              <SkeletonBlock width="35%" height={12} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </Animated.View>
  );
}

export const Skeleton = memo(SkeletonContent);
