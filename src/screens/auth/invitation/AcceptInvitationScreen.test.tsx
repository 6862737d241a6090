import { screen } from '@testing-library/react-native';
import { TEST_PASSWORD, TEST_TOKEN } from '../../../../test/fakeApi/authRoutes';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
import { FakeApiError } from '../../../../test/fakeApi/FakeApiServer';
import { enterText, launchApp, pressControl } from '../../../../test/renderApp';

const ACCEPT_ROUTE = 'POST /auth/accept-invitation';
const INVITATION = { email: 'chef@quay.example', code: '7KQ2M-XW9PD' };

async function submitCode({ hasAccount = false, code = INVITATION.code } = {}) {
  const api = createFakeApi();
  api.setHandler('POST /auth/preview-invitation', ({ body }) => {
    if (body.code !== INVITATION.code) {
      throw new FakeApiError(400, 'CODE_INVALID');
    }
    return {
      supplierName: 'Harbour Foods',
      role: 'customer',
      customerName: 'The Anchor',
      hasAccount,
    };
  });
  api.setHandler(ACCEPT_ROUTE, () => ({
    ...api.data.profile,
    token: TEST_TOKEN,
  }));
  await launchApp(api);
  await pressControl('I have an invitation');
  await enterText('Email', INVITATION.email);
  await enterText('Code', code);
  await pressControl('Continue');
  return api;
}

it('names the supplier and the role before acceptance', async () => {
  await submitCode();

  expect(screen.getByText('Harbour Foods')).toBeOnTheScreen();
  expect(screen.getByText('Customer · The Anchor')).toBeOnTheScreen();
});

it('explains an invalid code', async () => {
  await submitCode({ code: 'AAAAA-AAAAA' });

  expect(
    screen.getByText('That code is wrong or has expired.'),
  ).toBeOnTheScreen();
});

it('signs in a new user with their chosen name and password', async () => {
  const api = await submitCode();
  await enterText('Your name', 'Sam Okafor');
  await enterText('New password', TEST_PASSWORD);

  await pressControl('Accept invitation');

  expect(api.getRequests(ACCEPT_ROUTE)[0].body).toEqual({
    ...INVITATION,
    displayName: 'Sam Okafor',
    password: TEST_PASSWORD,
  });
  expect(screen.getByLabelText('About me')).toBeOnTheScreen();
});

it('asks an existing user only for their current password', async () => {
  const api = await submitCode({ hasAccount: true });
  await enterText('Password', TEST_PASSWORD);

  await pressControl('Accept invitation');

  expect(api.getRequests(ACCEPT_ROUTE)[0].body).toEqual({
    ...INVITATION,
    password: TEST_PASSWORD,
  });
});
