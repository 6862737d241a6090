import { generatedApi, type LoginResponse } from '../../api/api.generated';
import type { AppThunk } from '../storeTypes';
import { signedIn, signedOut, tokenRestored } from './sessionSlice';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    // An unreadable keychain entry leads to the password screen.
    dispatch(
      tokenRestored(await device.keychain.readToken().catch(() => null)),
    );
  };
}

export function startSession(response: LoginResponse): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await device.keychain.saveToken(response.token);
    dispatch(signedIn(response));
  };
}

export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await dispatch(generatedApi.endpoints.logOut.initiate());
    await device.keychain.deleteToken();
    dispatch(signedOut());
    await device.files.deleteDownloads();
  };
}
