import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's Back for as long as `onBack` is defined. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const handleBack = useEffectEvent(() => onBack?.());
  const isEnabled = onBack !== undefined;
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
