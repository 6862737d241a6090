import {
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useRef,
  useState,
} from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { createStylesHook, radius, spacing, Text } from '../../design-system';
import {
  extendStroke,
  type Point,
  SIGNATURE_HEIGHT,
  SIGNATURE_WIDTH,
  startStroke,
} from './signaturePath';
import { SignatureStrokes } from './SignatureView';

interface SignaturePadProps {
  path: string;
  setPath: Dispatch<SetStateAction<string>>;
}

/** Takes its parent's width, and shrinks in a short window. It must not be inside a scroll view. */
export function SignaturePad({ path, setPath }: SignaturePadProps): ReactNode {
  const styles = useStyles();
  const [frame, setFrame] = useState({
    width: SIGNATURE_WIDTH / 2,
    height: SIGNATURE_HEIGHT / 2,
  });
  // On Android, locationX becomes relative to another view once the finger leaves the pad.
  const pageOrigin = useRef<Point>({ x: 0, y: 0 });
  const widthScale = frame.width / SIGNATURE_WIDTH;
  const scale = Math.min(widthScale, frame.height / SIGNATURE_HEIGHT);

  function getPoint({ nativeEvent }: GestureResponderEvent): Point {
    return {
      x: (nativeEvent.pageX - pageOrigin.current.x) / scale,
      y: (nativeEvent.pageY - pageOrigin.current.y) / scale,
    };
  }

  function handleTouchStart(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    pageOrigin.current = { x: pageX - locationX, y: pageY - locationY };
    const point = getPoint(event);
    setPath(currentPath => startStroke(currentPath, point));
  }

  function handleTouchMove(event: GestureResponderEvent): void {
    const point = getPoint(event);
    setPath(currentPath => extendStroke(currentPath, point));
  }

  return (
    <View
      onLayout={event => setFrame(event.nativeEvent.layout)}
      style={[styles.frame, { height: SIGNATURE_HEIGHT * widthScale }]}
    >
      <View
        accessible
        aria-label="Signature pad"
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouchStart}
        onResponderMove={handleTouchMove}
        style={[
          styles.pad,
          { width: SIGNATURE_WIDTH * scale, height: SIGNATURE_HEIGHT * scale },
        ]}
      >
        <View style={styles.baseline}>
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            Sign above the line
          </Text>
        </View>
        {path ? <SignatureStrokes path={path} /> : null}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { flexShrink: 1, alignItems: 'center', overflow: 'hidden' },
  pad: {
    pointerEvents: 'box-only',
    userSelect: 'none',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  baseline: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
