import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's Back while `onBack` is defined and the screen has focus. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(() => onBack?.());
  const isEnabled = onBack !== undefined;
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        if (!navigation.isFocused()) {
          return false;
        }
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled, navigation]);
}
