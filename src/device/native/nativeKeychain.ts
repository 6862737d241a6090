import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../Keychain';

const service = 'uk.dawnrun.app.session';

export const nativeKeychain: Keychain = {
  async readToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async saveToken(token) {
    await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  },
  async deleteToken() {
    await resetGenericPassword({ service });
  },
};
