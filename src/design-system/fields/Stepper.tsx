import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet } from 'react-native';
import { Row } from '../components/Flex';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useColors } from '../theme';
import { MIN_TOUCH_SIZE, radius } from '../tokens/layout';

interface StepperProps {
  /** What is being counted, for the accessibility labels. */
  name: string;
  valueText: string;
  variant?: 'primary' | 'neutral';
  /** An undefined handler disables its button. */
  onDecrement?: () => void;
  onIncrement?: () => void;
  onPressValue: () => void;
  disabled?: boolean;
}

function StepperButton({
  onPress,
  disabled,
  ...props
}: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled || !onPress}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        (pressed || !onPress) && styles.dimmed,
      ]}
      {...props}
    />
  );
}

export function Stepper({
  name,
  valueText,
  variant = 'neutral',
  onDecrement,
  onIncrement,
  onPressValue,
  disabled,
}: StepperProps): ReactNode {
  const colors = useColors();
  const foreground = variant === 'primary' ? 'onPrimary' : 'text';
  return (
    <Row
      gap="none"
      style={[
        styles.stepper,
        {
          backgroundColor:
            variant === 'primary' ? colors.primary : colors.muted,
        },
      ]}
    >
      <StepperButton
        aria-label={`Decrease ${name}`}
        onPress={disabled ? undefined : onDecrement}
      >
        <Icon icon={Minus} color={foreground} size={18} />
      </StepperButton>
      <StepperButton
        aria-label={`Quantity of ${name}: ${valueText}`}
        accessibilityHint="Type a quantity"
        disabled={disabled}
        onPress={onPressValue}
      >
        <Text variant="heading" color={foreground} maxFontSizeMultiplier={1.4}>
          {valueText}
        </Text>
      </StepperButton>
      <StepperButton
        aria-label={`Increase ${name}`}
        onPress={disabled ? undefined : onIncrement}
      >
        <Icon icon={Plus} color={foreground} size={18} />
      </StepperButton>
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: radius.control },
  // The touch targets overlap slightly, which keeps the control narrow at full target size.
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginHorizontal: -3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.35 },
});
