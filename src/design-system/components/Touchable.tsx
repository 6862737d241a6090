import { type ReactNode, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../tokens/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a required label, and press feedback. */
export function Touchable({
  label,
  style,
  disabled,
  ...props
}: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const pressedOpacity = isPressed ? 0.75 : 1;
  const feedbackStyle = {
    opacity: disabled ? 0.45 : pressedOpacity,
    transform: [
      { scale: isPressed && !isMotionReduced ? motion.pressedScale : 1 },
    ],
    transitionProperty: 'transform' as const,
    transitionDuration: motion.pressDurationMs,
  };
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, feedbackStyle]}
      {...props}
    />
  );
}
