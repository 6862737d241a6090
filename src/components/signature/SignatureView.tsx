import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStylesHook, radius, useColors } from '../../design-system';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from './signaturePath';

/** Draws `path` scaled to fit its parent. */
export function SignatureStrokes({ path }: { path: string }): ReactNode {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}
    >
      <Path
        d={path}
        fill="none"
        stroke={useColors().text}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function SignatureView({ path }: { path: string }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label="Signature"
      style={useStyles().frame}
    >
      <SignatureStrokes path={path} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    height: 120,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
}));
