import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../theme';

/** Each gradient starts at its edge. */
const GRADIENT_VECTORS = {
  left: { x1: '0', y1: '0', x2: '1', y2: '0' },
  right: { x1: '1', y1: '0', x2: '0', y2: '0' },
  bottom: { x1: '0', y1: '1', x2: '0', y2: '0' },
};

interface EdgeFadeProps {
  edge: keyof typeof GRADIENT_VECTORS;
  /** Measured inwards from `edge`. */
  width: number;
}

/** Fades one edge of its parent into the screen's background. */
export function EdgeFade({ edge, width }: EdgeFadeProps): ReactNode {
  const { background } = useColors();
  const gradientId = useId();
  const size = edge === 'bottom' ? { height: width } : { width };
  return (
    <View aria-hidden style={[styles.fade, styles[edge], size]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} {...GRADIENT_VECTORS[edge]}>
            <Stop offset={0} stopColor={background} />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', pointerEvents: 'none' },
  left: { left: 0, top: 0, bottom: 0 },
  right: { right: 0, top: 0, bottom: 0 },
  bottom: { bottom: 0, left: 0, right: 0 },
});
