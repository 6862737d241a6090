import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
import { FakeApiError } from '../../../../test/fakeApi/FakeApiServer';
import { enterText, launchApp, pressControl } from '../../../../test/renderApp';

const REQUEST = {
  email: 'chef@quay.example',
  code: '7KQ2M-XW9PD',
  newPassword: 'new-test-password',
};

async function requestCode() {
  const api = createFakeApi();
  api.setHandler('POST /auth/reset-code', () => undefined);
  api.setHandler('POST /auth/reset-password', () => undefined);
  await launchApp(api);
  await enterText('Email', REQUEST.email);
  await pressControl('Forgot password?');
  await pressControl('Email me a code');
  return api;
}

async function submitReset(newPassword = REQUEST.newPassword) {
  await enterText('Code', REQUEST.code);
  await enterText('New password', newPassword);
  await pressControl('Save new password');
}

it('resets the password and returns to Sign in with the email', async () => {
  const api = await requestCode();

  await submitReset();

  expect(api.getRequests('POST /auth/reset-password')[0].body).toEqual(REQUEST);
  expect(screen.getByText(/^Password changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(REQUEST.email);
});

it('rejects a password under 10 characters', async () => {
  await requestCode();

  await submitReset('123456789');

  expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
});

it('keeps the new password when the code is rejected', async () => {
  const api = await requestCode();
  api.setHandler('POST /auth/reset-password', () => {
    throw new FakeApiError(400, 'CODE_INVALID');
  });

  await submitReset();

  expect(
    screen.getByText('That code is wrong or has expired.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    REQUEST.newPassword,
  );
});

it('requests another code for the same email', async () => {
  const api = await requestCode();

  await pressControl('Send a new code');

  expect(api.getRequests('POST /auth/reset-code')[1].body).toEqual({
    email: REQUEST.email,
  });
});
