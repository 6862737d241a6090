import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useColors } from '../theme';
import type { ColorName } from '../tokens/colors';
import { type TextVariant, typography } from '../tokens/typography';
import { insertNonBreakingSpaces } from './insertNonBreakingSpaces';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

/** As in the system's own text styles, a title grows less than body text. */
function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize >= typography.title.fontSize ? 1.5 : 2;
}

/** Equal props share one style object, which the renderer then need not compare or convert again. */
const getTextStyle = weakMapMemoize(
  (
    variant: TextVariant,
    color: string,
    textAlign: TextProps['align'],
    fill?: boolean,
  ) =>
    StyleSheet.create({
      text: {
        ...typography[variant],
        color,
        textAlign,
        flex: fill ? 1 : undefined,
      },
    }).text,
);

export function Text({
  variant = 'body',
  color,
  align,
  fill,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const colorName = color ?? (variant === 'caption' ? 'textSecondary' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[getTextStyle(variant, colors[colorName], align, fill), style]}
      {...props}
    >
      {typeof children === 'string'
        ? insertNonBreakingSpaces(children)
        : children}
    </NativeText>
  );
}
