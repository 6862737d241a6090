import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useColors } from '../theme';
import type { ColorName } from '../tokens/colors';
import { type TextVariant, typography } from '../tokens/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color,
  align,
  fill,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const colorName = color ?? (variant === 'caption' ? 'textSecondary' : 'text');
  const propStyle = {
    color: colors[colorName],
    textAlign: align,
    flex: fill ? 1 : undefined,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typography[variant], propStyle, style]}
      {...props}
    />
  );
}
