import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  hasGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {
  BiometricError,
  BiometricResult,
  BiometryType,
  Keychain,
} from '../Keychain';

const USERNAME = 'session';

// Android keeps one key per service, so each level of protection has a service of its own.
const UNPROTECTED_ENTRY = {
  service: 'uk.dawnrun.app.session',
  accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

const PROTECTED_ENTRY = {
  service: 'uk.dawnrun.app.session.biometric',
  accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
  // Left to choose, Android may select a cipher that needs no authentication.
  storage: STORAGE_TYPE.AES_GCM,
  authenticationPrompt: { title: 'Unlock Dawnrun', cancel: 'Cancel' },
};

const BIOMETRY_TYPES: Partial<Record<BIOMETRY_TYPE, BiometryType>> = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
};

const RETRYABLE_ERRORS: Partial<Record<ERROR_CODE, BiometricError>> = {
  [ERROR_CODE.AUTH_ERROR]: 'failed',
  [ERROR_CODE.BIOMETRIC_VENDOR_ERROR]: 'failed',
  [ERROR_CODE.AUTH_CANCELED]: 'cancelled',
  [ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED]: 'cancelled',
  [ERROR_CODE.BIOMETRIC_TIMEOUT]: 'cancelled',
};

async function handleBiometricError(error: unknown): Promise<BiometricResult> {
  const { code } = error as { code: ERROR_CODE };
  if (code === ERROR_CODE.AUTH_INVALIDATED) {
    // An invalidated Android key also rejects writes until it is deleted.
    await resetGenericPassword(PROTECTED_ENTRY);
  }
  return { error: RETRYABLE_ERRORS[code] ?? 'unavailable' };
}

export const nativeKeychain: Keychain = {
  async readToken() {
    const credentials = await getGenericPassword(UNPROTECTED_ENTRY);
    return credentials ? credentials.password : null;
  },
  async saveToken(token) {
    await setGenericPassword(USERNAME, token, UNPROTECTED_ENTRY);
    await resetGenericPassword(PROTECTED_ENTRY);
  },
  async deleteToken() {
    await resetGenericPassword(UNPROTECTED_ENTRY);
    await resetGenericPassword(PROTECTED_ENTRY);
  },
  async getBiometryType() {
    const type = await getSupportedBiometryType().catch(() => null);
    return type && (BIOMETRY_TYPES[type] ?? 'other');
  },
  hasProtectedToken: () => hasGenericPassword(PROTECTED_ENTRY),
  async readProtectedToken() {
    try {
      const credentials = await getGenericPassword(PROTECTED_ENTRY);
      return credentials
        ? { token: credentials.password }
        : { error: 'unavailable' };
    } catch (error) {
      return handleBiometricError(error);
    }
  },
  async saveProtectedToken(token) {
    try {
      await setGenericPassword(USERNAME, token, PROTECTED_ENTRY);
      await resetGenericPassword(UNPROTECTED_ENTRY);
      return { token };
    } catch (error) {
      return handleBiometricError(error);
    }
  },
};
