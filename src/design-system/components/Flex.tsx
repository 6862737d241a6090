import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '../tokens/layout';

export interface FlexProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({
  gap = 'none',
  padding,
  align,
  justify,
  fill,
  style,
  ...props
}: FlexProps): ReactNode {
  const propStyle = {
    gap: spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View style={[propStyle, style]} {...props} />;
}

export function Row({
  wrap,
  style,
  ...props
}: FlexProps & { wrap?: boolean }): ReactNode {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return (
    <Column gap="sm" align="center" style={[rowStyle, style]} {...props} />
  );
}
