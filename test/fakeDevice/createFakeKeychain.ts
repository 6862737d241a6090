import type {
  BiometricError,
  BiometryType,
  Keychain,
} from '../../src/device/Keychain';

interface FakeKeychain extends Keychain {
  biometryType: BiometryType | null;
  /** The error with which each biometric prompt ends. Without one, prompts succeed. */
  promptError?: BiometricError;
}

/** Prompts on write as well as on read, as Android does. */
export function createFakeKeychain(): FakeKeychain {
  let entry: { token: string; isProtected: boolean } | undefined;
  const keychain: FakeKeychain = {
    biometryType: 'faceId',
    readToken: async () => (entry && !entry.isProtected ? entry.token : null),
    async saveToken(token) {
      entry = { token, isProtected: false };
    },
    async deleteToken() {
      entry = undefined;
    },
    getBiometryType: async () => keychain.biometryType,
    hasProtectedToken: async () => entry?.isProtected ?? false,
    async readProtectedToken() {
      if (!entry?.isProtected) {
        return { error: 'unavailable' };
      }
      return keychain.promptError
        ? { error: keychain.promptError }
        : { token: entry.token };
    },
    async saveProtectedToken(token) {
      if (keychain.promptError) {
        return { error: keychain.promptError };
      }
      entry = { token, isProtected: true };
      return { token };
    },
  };
  return keychain;
}
