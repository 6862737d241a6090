import { useState } from 'react';
import {
  disableBiometricUnlock,
  enableBiometricUnlock,
} from '../../../store/session/biometricThunks';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';

interface BiometricSetting {
  isEnabled: boolean;
  isSaving: boolean;
  hasFailed: boolean;
  setEnabled: (shouldEnable: boolean) => Promise<void>;
}

export function useBiometricSetting(): BiometricSetting {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(state => state.session.isBiometricEnabled);
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    setStatus('saving');
    const change = shouldEnable
      ? dispatch(enableBiometricUnlock())
      : dispatch(disableBiometricUnlock());
    const error = await change.catch(() => 'failed');
    setStatus(error && error !== 'cancelled' ? 'failed' : 'idle');
  }

  return {
    isEnabled,
    isSaving: status === 'saving',
    hasFailed: status === 'failed',
    setEnabled,
  };
}
