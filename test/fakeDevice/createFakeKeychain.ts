import type { Keychain } from '../../src/device/Keychain';

export function createFakeKeychain(): Keychain {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    saveToken: async token => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}
