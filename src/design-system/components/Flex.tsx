import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '../tokens/layout';

export interface FlexProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

/** Equal props share one style object, which the renderer then need not compare or convert again. */
const getFlexStyle = weakMapMemoize(
  (
    flexDirection: 'column' | 'row',
    gap: SpacingName,
    padding: FlexProps['padding'],
    alignItems: FlexProps['align'],
    justifyContent: FlexProps['justify'],
    fill?: boolean,
    wrap?: boolean,
  ) =>
    StyleSheet.create({
      flex: {
        flexDirection,
        gap: spacing[gap],
        padding: padding && spacing[padding],
        alignItems,
        justifyContent,
        flex: fill ? 1 : undefined,
        flexWrap: wrap ? 'wrap' : undefined,
      },
    }).flex,
);

export function Column({
  gap = 'none',
  padding,
  align,
  justify,
  fill,
  style,
  ...props
}: FlexProps): ReactNode {
  const flexStyle = getFlexStyle('column', gap, padding, align, justify, fill);
  return <View style={[flexStyle, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  padding,
  align = 'center',
  justify,
  fill,
  wrap,
  style,
  ...props
}: FlexProps & { wrap?: boolean }): ReactNode {
  const flexStyle = getFlexStyle(
    'row',
    gap,
    padding,
    align,
    justify,
    fill,
    wrap,
  );
  return <View style={[flexStyle, style]} {...props} />;
}
