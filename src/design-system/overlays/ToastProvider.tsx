import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, Dimensions, StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { ToastContainer } from 'react-native-root-toast';
import { Text } from '../components/Text';
import { useIsShort } from '../layout/useIsShort';
import { useColors } from '../theme';
import { radius, shadows, spacing } from '../tokens/layout';

export const TOAST_DURATION_MS = 2500;

/** These clear both the tab bar and an action bar. */
const BOTTOM_OFFSET = 170;
const SHORT_WINDOW_BOTTOM_OFFSET = 124;
/** Clears an action bar that sits on the keyboard. */
const KEYBOARD_OFFSET = 90;

// The library detects only a keyboard that opens after the toast, and only on iOS.
function getBottomOffset(isShort: boolean): number {
  if (KeyboardController.isVisible()) {
    return KeyboardController.state().height + KEYBOARD_OFFSET;
  }
  return isShort ? SHORT_WINDOW_BOTTOM_OFFSET : BOTTOM_OFFSET;
}

interface ToastProps {
  message: string;
  onHidden: () => void;
}

function Toast({ message, onHidden }: ToastProps): ReactNode {
  const colors = useColors();
  const isShort = useIsShort();
  return (
    <ToastContainer
      visible
      position={-getBottomOffset(isShort)}
      keyboardAvoiding={false}
      duration={TOAST_DURATION_MS}
      opacity={1}
      shadow={false}
      backgroundColor={colors.text}
      containerStyle={styles.container}
      onHidden={onHidden}
    >
      <Text
        variant="label"
        color="background"
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {message}
      </Text>
    </ToastContainer>
  );
}

const ToastContext = createContext<((message: string) => void) | null>(null);

/** Shows one toast at a time: a new message replaces the current one. */
export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [toast, setToast] = useState<{ id: number; message: string }>();
  const showToast = useCallback((message: string) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast(current => ({ id: (current?.id ?? 0) + 1, message }));
  }, []);

  // The library treats height that the window gains under a mounted toast as a keyboard.
  useEffect(() => {
    function remountToast(): void {
      setToast(current => current && { ...current, id: current.id + 1 });
    }
    const subscription = Dimensions.addEventListener('change', remountToast);
    return () => subscription.remove();
  }, []);

  // A replaced toast also calls onHidden, which must not remove its successor.
  function removeToast(): void {
    setToast(current => (current === toast ? undefined : current));
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Toast key={toast.id} message={toast.message} onHidden={removeToast} />
      )}
    </ToastContext>
  );
}

/** Returns a function that briefly confirms a completed action. Errors belong in a Banner. */
export function useToast(): (message: string) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}

const styles = StyleSheet.create({
  container: {
    // The default margin follows the window's width at launch, not its current width.
    marginHorizontal: spacing.xl,
    borderRadius: radius.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    boxShadow: shadows.floating,
  },
});
