import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, type IconComponent } from '../components/Icon';
import { createStylesHook, useColors } from '../theme';
import { radius, shadows } from '../tokens/layout';

/** A sunrise behind a tile that holds the subject's icon. */
export function SunriseIllustration({
  icon,
  scale,
}: {
  icon: IconComponent;
  scale: number;
}): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const tileFrame = {
    left: 54 * scale,
    top: 58 * scale,
    width: 70 * scale,
    height: 70 * scale,
    borderRadius: radius.card * scale,
  };
  return (
    <View aria-hidden>
      <Svg width={220 * scale} height={140 * scale} viewBox="0 0 220 140">
        <Path
          d="M10 112a100 100 0 0 1 200 0z"
          fill={colors.sky}
          opacity={0.1}
        />
        <Path d="M36 112a74 74 0 0 1 148 0z" fill={colors.sky} opacity={0.14} />
        <Path d="M100 112a38 38 0 0 1 76 0z" fill={colors.gold} />
        <Path
          d="M138 64V54M162 70l5-9M180 88l9-5"
          stroke={colors.gold}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path
          d="M26 52h26M36 42h26M168 30h22"
          stroke={colors.track}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Path
          d="M4 113h212M136 124h44M150 134h18"
          stroke={colors.track}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      <View style={[styles.tile, tileFrame]}>
        <Icon icon={icon} color="brand" size={34 * scale} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-6deg' }],
  },
}));
