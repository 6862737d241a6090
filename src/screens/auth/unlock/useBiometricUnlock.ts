import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../../../device/DeviceServices';
import {
  tokenRestored,
  unlockFailed,
  unlockSkipped,
} from '../../../store/session/sessionSlice';
import { useAppDispatch } from '../../../store/storeHooks';

const MAX_FAILURE_COUNT = 3;

interface BiometricUnlock {
  isPrompting: boolean;
  hasFailed: boolean;
  remainingAttemptCount: number;
  requestUnlock: () => Promise<void>;
  skipUnlock: () => void;
}

/** Prompts once on mount. A cancelled prompt does not count as a failure. */
export function useBiometricUnlock(): BiometricUnlock {
  const dispatch = useAppDispatch();
  const { keychain } = useDevice();
  const [isPrompting, setIsPrompting] = useState(false);
  const [failureCount, setFailureCount] = useState(0);
  const remainingAttemptCount = MAX_FAILURE_COUNT - failureCount;

  async function requestUnlock(): Promise<void> {
    setIsPrompting(true);
    const result = await keychain.readProtectedToken();
    setIsPrompting(false);
    if (!result.error) {
      dispatch(tokenRestored(result.token));
    } else if (result.error === 'failed' && remainingAttemptCount > 1) {
      setFailureCount(failureCount + 1);
    } else if (result.error !== 'cancelled') {
      dispatch(unlockFailed());
    }
  }

  const requestFirstUnlock = useEffectEvent(requestUnlock);
  useEffect(() => {
    requestFirstUnlock();
  }, []);

  return {
    isPrompting,
    hasFailed: failureCount > 0,
    remainingAttemptCount,
    requestUnlock,
    skipUnlock: () => dispatch(unlockSkipped()),
  };
}
