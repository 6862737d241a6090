import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
import { FakeApiError } from '../../../../test/fakeApi/FakeApiServer';
import {
  advanceTime,
  launchApp,
  pressControl,
  submitSignIn,
} from '../../../../test/renderApp';

it('opens the only membership without the context picker', async () => {
  const api = createFakeApi();
  await launchApp(api);

  await submitSignIn(api);

  expect(screen.getByLabelText('About me')).toBeOnTheScreen();
});

it('shows field errors for an empty form', async () => {
  await launchApp(createFakeApi());

  await pressControl('Sign in');

  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

it.each([
  [401, 'INVALID_CREDENTIALS', 'That email and password don’t match.'],
  [403, 'ACCOUNT_DISABLED', 'This account is disabled. Contact your supplier.'],
  [
    429,
    'TOO_MANY_REQUESTS',
    'Too many attempts. Wait 15 minutes and try again.',
  ],
] as const)('explains %i %s', async (status, code, expectedMessage) => {
  const api = createFakeApi();
  api.setHandler('POST /auth/login', () => {
    throw new FakeApiError(status, code);
  });
  await launchApp(api);

  await submitSignIn(api);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it.each(['unreachable', 'slow'] as const)(
  'signs in on Retry after the server was %s',
  async mode => {
    const api = createFakeApi();
    await launchApp(api);
    api.mode = mode;
    await submitSignIn(api);
    await advanceTime(15_000);
    api.mode = 'normal';

    await pressControl('Retry');

    expect(screen.getByLabelText('About me')).toBeOnTheScreen();
  },
);

it('ignores the return key while a sign-in is pending', async () => {
  const api = createFakeApi();
  await launchApp(api);
  api.mode = 'slow';
  await submitSignIn(api);

  await fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime(50);

  expect(api.getRequests('POST /auth/login')).toHaveLength(1);
});
