import type { Keychain } from '../../src/device/Keychain';

const TOKEN_KEY = 'keychain:token';

export const browserKeychain: Keychain = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async token => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
