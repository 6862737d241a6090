import { createContext, type ReactNode, useContext, useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../theme';
import type { ColorName } from '../tokens/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../tokens/layout';
import { Icon, type IconComponent } from './Icon';
import { memoizeControl } from './memoizeControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COLORS_BY_VARIANT = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'brandTint', foreground: 'brand' },
  neutral: { background: 'muted', foreground: 'text' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  /** Confirms a destructive action in a dialog, where `danger` would match an error banner. */
  dangerFilled: { background: 'danger', foreground: 'onPrimary' },
  link: { background: 'transparent', foreground: 'brand' },
  dangerLink: { background: 'transparent', foreground: 'danger' },
  gold: { background: 'gold', foreground: 'night' },
  onGradient: { background: 'onGradientTint', foreground: 'onGradient' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type ButtonVariant = keyof typeof COLORS_BY_VARIANT;

type ButtonSize = 'regular' | 'small';

/** The size of the buttons inside it that set none. */
export const ButtonSizeContext = createContext<ButtonSize>('regular');

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress: () => unknown;
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: ButtonSize;
  icon?: IconComponent;
  isLoading?: boolean;
  disabled?: boolean;
  /** Shares the width of a row. */
  fill?: boolean;
  maxFontSizeMultiplier?: number;
}

function ButtonContent({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size: ownSize,
  icon,
  isLoading,
  disabled,
  fill,
  maxFontSizeMultiplier = 1.5,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const defaultSize = useContext(ButtonSizeContext);
  const size = ownSize ?? defaultSize;
  const isPressPending = useRef(false);
  // Without an icon to replace, the spinner covers the label, so that the button keeps its size.
  const isLabelHidden = isLoading && !icon;
  const { background, foreground } = COLORS_BY_VARIANT[variant];

  async function handlePress(): Promise<void> {
    if (isPressPending.current || isLoading) {
      return;
    }
    isPressPending.current = true;
    try {
      await onPress();
    } finally {
      isPressPending.current = false;
    }
  }

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={() => {
        handlePress();
      }}
      style={[
        styles.base,
        styles[size],
        background === 'transparent' && styles.link,
        fill && styles.fill,
        { backgroundColor: colors[background] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator
          aria-hidden
          color={colors[foreground]}
          style={isLabelHidden && StyleSheet.absoluteFill}
        />
      ) : (
        icon && <Icon icon={icon} color={foreground} size={18} />
      )}
      <Text
        variant={size === 'small' ? 'label' : 'heading'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.label, isLabelHidden && styles.hidden]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export const Button = memoizeControl(ButtonContent);

type IconButtonProps = Pick<
  ButtonProps,
  'label' | 'onPress' | 'variant' | 'disabled'
> & { icon: IconComponent };

export function IconButton({
  icon,
  variant = 'neutral',
  ...props
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      style={[
        styles.base,
        styles.square,
        { backgroundColor: colors[background] },
      ]}
      {...props}
    >
      <Icon icon={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  regular: {
    minHeight: 52,
    borderRadius: radius.button,
    paddingHorizontal: spacing.lg,
  },
  small: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.control,
    paddingHorizontal: spacing.md,
  },
  square: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.control,
  },
  link: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
  fill: { flexGrow: 1, flexShrink: 1, minWidth: '36%' },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
