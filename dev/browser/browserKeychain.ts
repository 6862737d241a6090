import type { Keychain } from '../../src/device/Keychain';

const TOKEN_KEY = 'keychain:token';
const PROTECTED_TOKEN_KEY = 'keychain:protectedToken';

function removeTokens(): void {
  localStorage.removeItem(TOKEN_KEY);
  localStorage.removeItem(PROTECTED_TOKEN_KEY);
}

/** A confirmation dialog takes the place of the system's biometric prompt. */
export const browserKeychain: Keychain = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  async saveToken(token) {
    removeTokens();
    localStorage.setItem(TOKEN_KEY, token);
  },
  deleteToken: async () => removeTokens(),
  getBiometryType: async () => 'faceId',
  hasProtectedToken: async () =>
    localStorage.getItem(PROTECTED_TOKEN_KEY) !== null,
  async readProtectedToken() {
    const token = localStorage.getItem(PROTECTED_TOKEN_KEY);
    if (!token) {
      return { error: 'unavailable' };
    }
    // eslint-disable-next-line no-alert
    const isMatch = window.confirm(
      'Simulated Face ID: OK matches, Cancel fails.',
    );
    return isMatch ? { token } : { error: 'failed' };
  },
  async saveProtectedToken(token) {
    removeTokens();
    localStorage.setItem(PROTECTED_TOKEN_KEY, token);
    return { token };
  },
};
