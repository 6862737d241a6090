import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme';
import type { ColorName } from '../tokens/colors';

/** The mark. In gold, it needs a navy background. */
export function Logo({
  size,
  color = 'gold',
}: {
  size: number;
  color?: ColorName;
}): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Path d="M24 60a24 24 0 0 1 48 0z" fill={colors[color]} />
        <Path
          d="M48 26V16M28.5 32.1l-5.7-8.2M67.5 32.1l5.7-8.2M16 48.4L6.7 45M80 48.4l9.3-3.4M14 69h68M34 80h28"
          stroke={colors[color]}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
