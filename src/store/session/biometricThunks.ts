import type { BiometricError } from '../../device/Keychain';
import type { AppThunk } from '../storeTypes';
import { biometricSettingChanged } from './sessionSlice';

/** Resolves with the prompt's error, if any, in which case the token stays unprotected. */
export function enableBiometricUnlock(): AppThunk<
  Promise<BiometricError | undefined>
> {
  return async (dispatch, getState, { device: { keychain } }) => {
    const { token } = getState().session;
    if (!token) {
      return 'unavailable';
    }
    const saveResult = await keychain.saveProtectedToken(token);
    // iOS prompts only on a read. Android's prompt stays valid for 5 seconds, so it is not repeated.
    const { error } = saveResult.error
      ? saveResult
      : await keychain.readProtectedToken();
    if (error) {
      await dispatch(disableBiometricUnlock());
    } else {
      dispatch(biometricSettingChanged(true));
    }
    return error;
  };
}

export function disableBiometricUnlock(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device: { keychain } }) => {
    const { token } = getState().session;
    if (token) {
      await keychain.saveToken(token);
      dispatch(biometricSettingChanged(false));
    }
  };
}
