import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../theme';

interface EdgeFadeProps {
  edge: 'left' | 'right';
  width: number;
}

/** Fades one edge of its parent into the screen's background. */
export function EdgeFade({ edge, width }: EdgeFadeProps): ReactNode {
  const { background } = useColors();
  const gradientId = useId();
  const [x1, x2] = edge === 'left' ? ['0', '1'] : ['1', '0'];
  return (
    <View aria-hidden style={[styles.fade, styles[edge], { width }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1={x1} y1="0" x2={x2} y2="0">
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
  fade: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  left: { left: 0 },
  right: { right: 0 },
});
