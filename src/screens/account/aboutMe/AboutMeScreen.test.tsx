import { screen } from '@testing-library/react-native';
import { createTestMembership } from '../../../../test/factories/profileFactories';
import { TEST_PASSWORD, TEST_TOKEN } from '../../../../test/fakeApi/authRoutes';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
import { FakeApiError } from '../../../../test/fakeApi/FakeApiServer';
import { createFakeDevice } from '../../../../test/fakeDevice/createFakeDevice';
import {
  enterText,
  launchSignedIn,
  pressControl,
  restartApp,
} from '../../../../test/renderApp';

async function openAboutMe(device = createFakeDevice()) {
  const api = createFakeApi();
  await launchSignedIn(api, device);
  await pressControl('About me');
  return { api, device };
}

it('shows the profile, the memberships and the app version', async () => {
  await openAboutMe();

  expect(screen.getByText('user@test.example')).toBeOnTheScreen();
  expect(screen.getByText('Customer · The Anchor')).toBeOnTheScreen();
  expect(screen.getByText('Dawnrun 1.2.3')).toBeOnTheScreen();
});

it('switches to an account that has no choice of site in one tap', async () => {
  const api = createFakeApi('staff');
  api.data.profile.memberships.push(createTestMembership('driver'));
  await launchSignedIn(api);
  await pressControl('Harbour Foods, Staff');
  await pressControl('About me');

  await pressControl('Harbour Foods, Driver');

  expect(await screen.findByRole('tab', { name: 'Run' })).toBeOnTheScreen();
});

it('changes the display name', async () => {
  const { api } = await openAboutMe();
  api.setHandler('PUT /me', ({ body }) => {
    api.data.profile.user.displayName = body.displayName;
    return api.data.profile;
  });
  await pressControl('Change your name');

  await enterText('Your name', 'Sam Okafor');
  await pressControl('Save name');

  expect(screen.getByText('Sam Okafor')).toBeOnTheScreen();
});

it('adds a membership with an invitation code', async () => {
  const { api } = await openAboutMe();
  api.setHandler('POST /me/memberships', () => {
    api.data.profile.memberships.push(createTestMembership('driver'));
    return api.data.profile;
  });
  await pressControl(/^Accept an invitation/);

  await enterText('Code', '7KQ2M-XW9PD');
  await pressControl('Accept invitation');

  expect(screen.getByLabelText('Harbour Foods, Driver')).toBeOnTheScreen();
});

it('keeps the chosen appearance after a restart', async () => {
  const { api, device } = await openAboutMe();

  await pressControl('Dark');
  await restartApp(api, device);
  await pressControl('About me');

  expect(screen.getByLabelText('Dark')).toBeChecked();
});

describe('biometric switch', () => {
  const SWITCH_LABEL = /^Unlock with/;

  it('leaves the token readable only through the prompt', async () => {
    const { device } = await openAboutMe();

    await pressControl(SWITCH_LABEL);

    expect(await device.keychain.readToken()).toBeNull();
    expect(await device.keychain.readProtectedToken()).toEqual({
      token: TEST_TOKEN,
    });
  });

  it('removes the protection when it is turned off', async () => {
    const { device } = await openAboutMe();
    await pressControl(SWITCH_LABEL);

    await pressControl(SWITCH_LABEL);

    expect(await device.keychain.readToken()).toBe(TEST_TOKEN);
  });

  it('stays off when the prompt fails', async () => {
    const { device } = await openAboutMe();
    device.keychain.promptError = 'failed';

    await pressControl(SWITCH_LABEL);

    expect(screen.getByLabelText(SWITCH_LABEL)).not.toBeChecked();
    expect(screen.getByText(/couldn’t confirm that change/)).toBeOnTheScreen();
  });

  it('is disabled with an explanation on a device without biometrics', async () => {
    const device = createFakeDevice();
    device.keychain.biometryType = null;

    await openAboutMe(device);

    expect(
      screen.getByLabelText(/^Unlock with biometrics, Not available/),
    ).toBeDisabled();
  });
});

describe('change password', () => {
  const REQUEST = {
    currentPassword: TEST_PASSWORD,
    newPassword: 'new-test-password',
  };

  async function submitChange() {
    await pressControl('Change password');
    await enterText('Current password', REQUEST.currentPassword);
    await enterText('New password', REQUEST.newPassword);
    await pressControl('Save new password');
  }

  it('sends both passwords and returns to About me', async () => {
    const { api } = await openAboutMe();
    api.setHandler('PUT /me/password', () => undefined);

    await submitChange();

    expect(api.getRequests('PUT /me/password')[0].body).toEqual(REQUEST);
    expect(await screen.findByLabelText('Sign out')).toBeOnTheScreen();
  });

  it('explains a wrong current password', async () => {
    const { api } = await openAboutMe();
    api.setHandler('PUT /me/password', () => {
      throw new FakeApiError(400, 'PASSWORD_INCORRECT');
    });

    await submitChange();

    expect(
      screen.getByText('That isn’t your current password.'),
    ).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  it('opens the policy in the in-app browser', async () => {
    const { device } = await openAboutMe();

    await pressControl(/^Privacy policy/);

    expect(device.links.openInAppBrowser).toHaveBeenCalledWith(
      'https://api.test.example/privacy',
    );
  });

  it("shows the supplier's and the operator's contact for deletion", async () => {
    const { api } = await openAboutMe();
    api.setHandler('GET /privacy/contact', () => ({
      name: 'Test Operator Ltd',
      email: 'privacy@test.example',
    }));

    await pressControl(/^Delete my account/);

    expect(screen.getByText('office@harbour.example')).toBeOnTheScreen();
    expect(await screen.findByText('privacy@test.example')).toBeOnTheScreen();
  });
});
