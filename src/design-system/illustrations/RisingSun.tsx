import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useColors } from '../theme';

/** The top of the sun and its glow, to stand on a panel's upper edge. */
export function RisingSun(): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={300} height={126} viewBox="0 0 300 126">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.goldLight} />
            <Stop offset={1} stopColor={colors.gold} />
          </RadialGradient>
        </Defs>
        <Circle cx={150} cy={150} r={148} fill={colors.sky} opacity={0.16} />
        <Circle cx={150} cy={150} r={114} fill={colors.sky} opacity={0.26} />
        <Circle cx={150} cy={150} r={80} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
