import type { LoginResponse } from '../../api/api.generated';
import { sendRequest } from '../../api/sendRequest';
import type { AppThunk } from '../storeTypes';
import {
  biometricSettingChanged,
  signedIn,
  signedOut,
  tokenRestored,
  unlockRequired,
} from './sessionSlice';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device: { keychain } }) => {
    try {
      if (!getState().session.user) {
        // The iOS keychain outlives an uninstall.
        await keychain.deleteToken();
      }
      dispatch(
        (await keychain.hasProtectedToken())
          ? unlockRequired()
          : tokenRestored(await keychain.readToken()),
      );
    } catch {
      // An unreadable keychain leads to the password screen.
      dispatch(tokenRestored(null));
    }
  };
}

/** The previous user keeps their baskets and cache; any other user inherits nothing. */
export function startSession(response: LoginResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousUser = getState().session.user;
    if (previousUser && previousUser.id !== response.user.id) {
      await dispatch(clearUserData());
    }
    // A broken Android keystore must not block sign-in. The session then lasts until the app closes.
    await dispatch(storeToken(response.token)).catch(() => undefined);
    dispatch(signedIn(response));
  };
}

/** Does not wait for the server. A session that it fails to revoke has no token left, and expires. */
export function endSession(): AppThunk<Promise<void>> {
  return (dispatch, getState, { httpClient }) => {
    // Signing out would abort a request made through RTK Query.
    sendRequest(
      { httpClient, dispatch, getState },
      { method: 'POST', url: '/auth/logout' },
    );
    return dispatch(clearUserData());
  };
}

function storeToken(token: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device: { keychain } }) => {
    if (getState().session.isBiometricEnabled) {
      const { error } = await keychain.saveProtectedToken(token);
      // A failed prompt must not remove the lock. Only a device without biometrics loses it.
      if (!error || (await keychain.getBiometryType())) {
        return;
      }
      dispatch(biometricSettingChanged(false));
    }
    await keychain.saveToken(token);
  };
}

function clearUserData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    dispatch(signedOut());
    await Promise.all([
      device.keychain.deleteToken(),
      device.files.deleteDownloads(),
    ]);
  };
}
