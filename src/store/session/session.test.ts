import { screen } from '@testing-library/react-native';
import { MILK } from '../../../test/factories/catalogueFactories';
import { createTestDriverRun } from '../../../test/factories/runFactories';
import { TEST_TOKEN } from '../../../test/fakeApi/authRoutes';
import {
  createFakeApi,
  type FakeApi,
} from '../../../test/fakeApi/createFakeApi';
import { FakeApiError } from '../../../test/fakeApi/FakeApiServer';
import { createFakeDevice } from '../../../test/fakeDevice/createFakeDevice';
import { readStoredText } from '../../../test/fakeDevice/readStoredText';
import {
  launchApp,
  launchSignedIn,
  pressControl,
  restartApp,
  setOnline,
  submitSignIn,
} from '../../../test/renderApp';

async function launchWithBasket() {
  const api = createFakeApi();
  api.data.catalogueProducts = [MILK];
  const device = await launchSignedIn(api);
  await pressControl(/^Add Whole milk/);
  return { api, device };
}

async function expireSession(api: FakeApi) {
  api.setHandler('GET /orders', () => {
    throw new FakeApiError(401, 'UNAUTHENTICATED');
  });
  await pressControl('Orders');
  api.setHandler('GET /orders', () => ({ items: [] }));
}

async function signOut() {
  await pressControl('About me');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
}

it('stores the token only in the keychain', async () => {
  const { device } = await launchWithBasket();

  expect(await device.keychain.readToken()).toBe(TEST_TOKEN);
  expect(await readStoredText(device)).not.toContain(TEST_TOKEN);
});

it('signs in when the keychain rejects the token', async () => {
  const device = createFakeDevice();
  jest
    .spyOn(device.keychain, 'saveToken')
    .mockRejectedValue(new Error('Keystore failure'));

  await launchSignedIn(createFakeApi(), device);

  expect(screen.getByLabelText('About me')).toBeOnTheScreen();
});

describe('launch', () => {
  it('opens the cached app while offline', async () => {
    const { api, device } = await launchWithBasket();
    await setOnline(api, device, false);

    await restartApp(api, device);

    expect(await screen.findByText(MILK.name)).toBeOnTheScreen();
  });

  it('deletes a token that an earlier installation left', async () => {
    const device = createFakeDevice();
    await device.keychain.saveToken(TEST_TOKEN);

    await launchApp(createFakeApi(), device);

    expect(await device.keychain.readToken()).toBeNull();
  });

  it('shows Sign in when the keychain is unreadable', async () => {
    const { api, device } = await launchWithBasket();
    jest
      .spyOn(device.keychain, 'readToken')
      .mockRejectedValue(new Error('Keystore failure'));

    await restartApp(api, device);

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });
});

describe('an expired session', () => {
  it('returns to Sign in with an explanation', async () => {
    const { api } = await launchWithBasket();

    await expireSession(api);

    expect(screen.getByText(/^Your session has ended/)).toBeOnTheScreen();
  });

  it('deletes the token', async () => {
    const { api, device } = await launchWithBasket();

    await expireSession(api);

    expect(await device.keychain.readToken()).toBeNull();
  });

  it('keeps the basket for the same user', async () => {
    const { api } = await launchWithBasket();
    await expireSession(api);

    await submitSignIn(api);

    expect(await screen.findByLabelText(/View basket/)).toBeOnTheScreen();
  });

  it('leaves no basket, cache or download to another user', async () => {
    const { api, device } = await launchWithBasket();
    await expireSession(api);
    api.data.catalogueProducts = [];
    api.data.profile.user = {
      id: 'user-2',
      email: 'other@test.example',
      displayName: 'Other User',
    };

    await submitSignIn(api);

    expect(await readStoredText(device)).not.toMatch(/milk/i);
    expect(device.files.deleteDownloads).toHaveBeenCalled();
  });
});

describe('sign-out', () => {
  it('revokes the session on the server', async () => {
    const { api } = await launchWithBasket();

    await signOut();

    expect(api.getRequests('POST /auth/logout')).toMatchObject([
      { headers: { Authorization: `Bearer ${TEST_TOKEN}` } },
    ]);
  });

  it('clears the token, profile, cache, baskets and downloads', async () => {
    const { device } = await launchWithBasket();

    await signOut();

    expect(await device.keychain.readToken()).toBeNull();
    expect(await readStoredText(device)).not.toMatch(
      /milk|queryCache|user@test/i,
    );
    expect(device.files.deleteDownloads).toHaveBeenCalled();
  });

  it.each(['slow', 'unreachable'] as const)(
    'is immediate when the server is %s',
    async mode => {
      const { api } = await launchWithBasket();
      api.mode = mode;

      await signOut();

      expect(screen.getByLabelText('Password')).toBeOnTheScreen();
    },
  );

  it('warns about unsent deliveries', async () => {
    const api = createFakeApi('driver');
    api.data.runs.push(
      createTestDriverRun(1, { status: 'planned', startedAt: null }),
    );
    await setOnline(api, await launchSignedIn(api), false);
    await pressControl('Start run');

    await pressControl('About me');
    await pressControl('Sign out');

    expect(screen.getByText('1 delivery update not sent')).toBeOnTheScreen();
  });
});
