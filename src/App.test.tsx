import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../test/fakeApi/createFakeApi';
import { createFakeDevice } from '../test/fakeDevice/createFakeDevice';
import {
  createTestApp,
  launchSignedIn,
  mountApp,
  pressControl,
} from '../test/renderApp';

it('restores the session once when the root is mounted twice', async () => {
  const device = createFakeDevice();
  const readToken = jest.spyOn(device.keychain, 'readToken');
  const App = createTestApp(createFakeApi('customer'), device);
  await mountApp(App);
  await screen.unmount();

  await mountApp(App);

  expect(readToken).toHaveBeenCalledTimes(1);
});

it('applies the chosen appearance to the device', async () => {
  const device = await launchSignedIn(createFakeApi('customer'));
  await pressControl('About me');

  await pressControl('Dark');

  expect(device.setAppearance).toHaveBeenLastCalledWith('dark');
});
