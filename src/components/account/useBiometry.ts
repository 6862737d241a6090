import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { IconComponent } from '../../design-system';
import { useDevice } from '../../device/DeviceServices';
import type { BiometryType } from '../../device/Keychain';

interface BiometryAppearance {
  label: string;
  icon: IconComponent;
}

const APPEARANCE_BY_TYPE: Record<BiometryType, BiometryAppearance> = {
  faceId: { label: 'Unlock with Face ID', icon: ScanFace },
  touchId: { label: 'Unlock with Touch ID', icon: FingerprintPattern },
  fingerprint: { label: 'Unlock with fingerprint', icon: FingerprintPattern },
  other: { label: 'Unlock with biometrics', icon: FingerprintPattern },
};

/** Describes the device's biometrics, and checks again when the user returns from its settings. */
export function useBiometry(): BiometryAppearance & { isAvailable: boolean } {
  const { keychain } = useDevice();
  const [type, setType] = useState<BiometryType | null>('other');

  useEffect(() => {
    function updateType(): void {
      keychain.getBiometryType().then(setType);
    }
    updateType();
    const subscription = AppState.addEventListener('change', updateType);
    return () => subscription.remove();
  }, [keychain]);

  return { ...APPEARANCE_BY_TYPE[type ?? 'other'], isAvailable: type !== null };
}
