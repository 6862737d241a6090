import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import Toast from 'react-native-root-toast';
import { useColors } from '../theme';
import { radius, spacing } from '../tokens/layout';
import { typography } from '../tokens/typography';

/** Clears both the tab bar and an action bar. */
const BOTTOM_OFFSET = 170;
/** Clears an action bar that sits on the keyboard. */
const KEYBOARD_OFFSET = 90;

// The library detects only a keyboard that opens after the toast, and only on iOS.
function getBottomOffset(): number {
  return KeyboardController.isVisible()
    ? KeyboardController.state().height + KEYBOARD_OFFSET
    : BOTTOM_OFFSET;
}

/** Returns a function that briefly confirms a completed action. Errors belong in a Banner. */
export function useToast(): (message: string) => void {
  const colors = useColors();
  return useCallback(
    message => {
      AccessibilityInfo.announceForAccessibility(message);
      Toast.show(message, {
        position: -getBottomOffset(),
        keyboardAvoiding: false,
        duration: 2500,
        opacity: 1,
        shadow: false,
        backgroundColor: colors.text,
        textColor: colors.background,
        textStyle: typography.label,
        containerStyle: {
          // The default margin follows the window's width at launch, not its current width.
          marginHorizontal: spacing.xl,
          borderRadius: radius.button,
          paddingHorizontal: spacing.lg,
          paddingVertical: spacing.md,
        },
      });
    },
    [colors],
  );
}
