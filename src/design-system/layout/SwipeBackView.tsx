import { type ReactNode, type RefObject, useEffect } from 'react';
import {
  Platform,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { shadows } from '../tokens/layout';
import { motion } from '../tokens/motion';

// These match the back swipe of React Navigation's stack.
const EDGE_WIDTH = 50;
const MIN_HORIZONTAL_OFFSET = 5;
const MAX_VERTICAL_OFFSET = 20;
const VELOCITY_PROJECTION_SECONDS = 0.3;

const TIMING = { duration: motion.transitionDurationMs };

interface SwipeBackViewProps {
  /** The swipe is disabled without it. */
  onClose: (() => void) | undefined;
  /** While true, a swipe slides the view back into position, because `onClose` asks first. */
  isUnsavedRef?: RefObject<boolean>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pane that a swipe from the left edge closes on iOS. Android sends its own swipe as Back. */
export function SwipeBackView({
  onClose,
  isUnsavedRef,
  style,
  children,
}: SwipeBackViewProps): ReactNode {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const isEnabled = Platform.OS === 'ios' && onClose !== undefined;

  useEffect(() => {
    if (!isEnabled) {
      offset.set(0);
    }
  }, [isEnabled, offset]);

  function finishSwipe(isPastThreshold: boolean): void {
    if (!isPastThreshold || !onClose) {
      offset.set(withTiming(0, TIMING));
    } else if (isUnsavedRef?.current) {
      offset.set(withTiming(0, TIMING));
      onClose();
    } else {
      offset.set(
        withTiming(width, TIMING, isFinished => {
          if (isFinished) {
            scheduleOnRN(onClose);
          }
        }),
      );
    }
  }

  const gesture = usePanGesture({
    testID: 'swipe-back',
    enabled: isEnabled,
    hitSlop: { left: 0, width: EDGE_WIDTH },
    activeOffsetX: MIN_HORIZONTAL_OFFSET,
    failOffsetY: [-MAX_VERTICAL_OFFSET, MAX_VERTICAL_OFFSET],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(Math.max(translationX, 0));
    },
    onDeactivate: ({ canceled, translationX, velocityX }) => {
      'worklet';
      const projectedOffset =
        translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      scheduleOnRN(finishSwipe, !canceled && projectedOffset > width / 2);
    },
  });
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <View style={style}>
      <GestureDetector gesture={gesture}>
        <Animated.View
          style={[styles.fill, isEnabled && styles.raised, offsetStyle]}
        >
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  raised: { boxShadow: shadows.floating },
});
