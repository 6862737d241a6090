import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme';
import { type ColorName, getToneColors, type Tone } from '../tokens/colors';
import { MIN_TOUCH_SIZE, radius } from '../tokens/layout';
import { Column } from './Flex';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

function IconContent({
  icon: Glyph,
  color = 'text',
  size = 20,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

/** Memoised, because an SVG is the most expensive part of a row or a control to render. */
export const Icon = memo(IconContent);

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'brand',
  size = MIN_TOUCH_SIZE,
}: IconTileProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = getToneColors(tone);
  const style = {
    width: size,
    height: size,
    borderRadius: radius.control,
    backgroundColor: colors[background],
  };
  return (
    <Column align="center" justify="center" style={style}>
      <Icon icon={icon} color={foreground} size={size / 2} />
    </Column>
  );
}
