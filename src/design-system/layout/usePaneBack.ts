import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useHardwareBack } from './useHardwareBack';

/**
 * Treats a pane that covers the rest of its screen as a screen of its own, for as long as
 * `closePane` is defined. Android's Back closes it. The stack's back swipe is disabled, because it
 * would close the whole screen. The keyboard of a covered field is dismissed.
 */
export function usePaneBack(closePane: (() => void) | undefined): void {
  const navigation = useNavigation();
  const isOpen = closePane !== undefined;
  useHardwareBack(closePane);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      navigation.setOptions({ gestureEnabled: false });
      return () => navigation.setOptions({ gestureEnabled: undefined });
    }
  }, [isOpen, navigation]);
}
