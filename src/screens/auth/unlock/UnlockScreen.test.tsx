import { screen } from '@testing-library/react-native';
import { TEST_TOKEN } from '../../../../test/fakeApi/authRoutes';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
import {
  launchSignedIn,
  pressControl,
  restartApp,
  submitSignIn,
} from '../../../../test/renderApp';
import type { BiometricError } from '../../../device/Keychain';

const UNLOCK_LABEL = /^Unlock with Face ID/;

/** Enables biometric unlock and restarts. Every prompt from then on ends with `promptError`. */
async function launchLocked(promptError?: BiometricError) {
  const api = createFakeApi();
  const device = await launchSignedIn(api);
  await pressControl('About me');
  await pressControl(UNLOCK_LABEL);
  device.keychain.promptError = promptError;
  await restartApp(api, device);
  return { api, keychain: device.keychain };
}

it('opens the app after a successful prompt', async () => {
  await launchLocked();

  expect(await screen.findByLabelText('About me')).toBeOnTheScreen();
});

it('stays locked after two failures', async () => {
  await launchLocked('failed');

  await pressControl(UNLOCK_LABEL);

  expect(screen.getByText('Not recognised. 1 try left.')).toBeOnTheScreen();
});

it('acceptance 12: shows the password screen after three failures', async () => {
  await launchLocked('failed');

  await pressControl(UNLOCK_LABEL);
  await pressControl(UNLOCK_LABEL);

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

it('does not count a cancelled prompt as a failure', async () => {
  const { keychain } = await launchLocked('cancelled');
  await pressControl(UNLOCK_LABEL);
  keychain.promptError = 'failed';

  await pressControl(UNLOCK_LABEL);

  expect(screen.getByText('Not recognised. 2 tries left.')).toBeOnTheScreen();
});

it('shows the password screen at once after a system lockout', async () => {
  await launchLocked('unavailable');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

it('shows the password screen on request', async () => {
  await launchLocked('cancelled');

  await pressControl('Use my password');

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

it.each([undefined, 'cancelled'] as const)(
  'stores no unprotected token after a password sign-in with promptError=%s',
  async promptError => {
    const { api, keychain } = await launchLocked('unavailable');
    keychain.promptError = promptError;

    await submitSignIn(api);

    expect(screen.getByLabelText('About me')).toBeOnTheScreen();
    expect(await keychain.readToken()).toBeNull();
  },
);

it('removes the lock at sign-in when the device no longer has biometrics', async () => {
  const { api, keychain } = await launchLocked('unavailable');
  keychain.biometryType = null;

  await submitSignIn(api);

  expect(await keychain.readToken()).toBe(TEST_TOKEN);
});
