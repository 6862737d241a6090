import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientProps {
  stopColors: string[];
  direction?: 'diagonal' | 'vertical';
}

function GradientContent({
  stopColors,
  direction = 'diagonal',
}: GradientProps): ReactNode {
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={id}
            x1="0"
            y1="0"
            x2={direction === 'diagonal' ? '1' : '0'}
            y2={direction === 'diagonal' ? '0.7' : '1'}
          >
            {stopColors.map((color, index) => (
              <Stop
                key={color}
                offset={index / (stopColors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

/** Fills its parent. */
export const Gradient = memo(GradientContent);
