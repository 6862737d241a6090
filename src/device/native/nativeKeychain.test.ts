import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { nativeKeychain } from './nativeKeychain';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual(
    '../../../node_modules/react-native-keychain/src/enums',
  ),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('saves a protected token with biometric access control', async () => {
  await nativeKeychain.saveProtectedToken('token');

  expect(setGenericPassword).toHaveBeenCalledWith(
    'session',
    'token',
    expect.objectContaining({
      accessControl: 'BiometryCurrentSet',
      storage: 'KeystoreAESGCM',
    }),
  );
});

it('deletes the unprotected token after saving a protected one', async () => {
  await nativeKeychain.saveProtectedToken('token');

  expect(resetGenericPassword).toHaveBeenCalledWith(
    expect.objectContaining({ service: 'uk.dawnrun.app.session' }),
  );
});

it('keeps the unprotected token when the prompt to protect it is cancelled', async () => {
  jest
    .mocked(setGenericPassword)
    .mockRejectedValue({ code: 'E_AUTH_CANCELED' });

  await nativeKeychain.saveProtectedToken('token');

  expect(resetGenericPassword).not.toHaveBeenCalled();
});

it.each([
  ['E_AUTH_ERROR', 'failed'],
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_BIOMETRIC_TIMEOUT', 'cancelled'],
  ['E_BIOMETRIC_LOCKOUT', 'unavailable'],
  ['E_BIOMETRIC_LOCKOUT_PERMANENT', 'unavailable'],
  ['E_AUTH_INVALIDATED', 'unavailable'],
])('maps %s to %s', async (code, error) => {
  jest.mocked(getGenericPassword).mockRejectedValue({ code });

  expect(await nativeKeychain.readProtectedToken()).toEqual({ error });
});

it('reports a missing protected token as unavailable', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await nativeKeychain.readProtectedToken()).toEqual({
    error: 'unavailable',
  });
});
