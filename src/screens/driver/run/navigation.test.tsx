import { screen } from '@testing-library/react-native';
import { PermissionsAndroid } from 'react-native';
import { launchDriver, openStop } from '../../../../test/driverActions';
import type { FakeDevice } from '../../../../test/fakeDevice/createFakeDevice';
import { pressControl, restartApp } from '../../../../test/renderApp';

const ADDRESS = '1 Mill Lane, Bristol, BS1 6QA';
const APPLE_URL = `maps://?daddr=${encodeURIComponent(ADDRESS)}&dirflg=d`;
const WAZE_URL = `waze://?q=${encodeURIComponent(ADDRESS)}&navigate=yes`;

function installMapsApps(device: FakeDevice, schemes: string[]) {
  device.links.canOpenUrl.mockImplementation(async url =>
    schemes.includes(url.split(':')[0]),
  );
}

async function launchOnStop(schemes: string[]) {
  const { api, device } = await launchDriver(1);
  installMapsApps(device, schemes);
  await openStop(1);
  return { api, device };
}

async function launchWithWazeChosen() {
  const { api, device } = await launchOnStop(['maps', 'waze']);
  await pressControl('Navigate');
  await pressControl('Waze');
  device.links.openUrl.mockClear();
  return { api, device };
}

it('acceptance 10: opens the maps app with the site address and no location prompt', async () => {
  const requestPermission = jest.spyOn(PermissionsAndroid, 'request');
  const { device } = await launchOnStop(['maps']);

  await pressControl('Navigate');

  expect(device.links.openUrl).toHaveBeenCalledWith(APPLE_URL);
  expect(requestPermission).not.toHaveBeenCalled();
});

it('offers only the installed maps apps', async () => {
  await launchOnStop(['maps', 'waze']);

  await pressControl('Navigate');

  expect(screen.getByLabelText('Apple Maps')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Google Maps')).toBeNull();
});

it('remembers the chosen app after a restart', async () => {
  const { api, device } = await launchWithWazeChosen();
  await restartApp(api, device);

  await pressControl('Navigate');

  expect(device.links.openUrl).toHaveBeenCalledWith(WAZE_URL);
});

it('changes the chosen app', async () => {
  const { device } = await launchWithWazeChosen();

  await pressControl('Change maps app from Waze');
  await pressControl('Apple Maps');
  await pressControl('Navigate');

  expect(device.links.openUrl).toHaveBeenCalledWith(APPLE_URL);
});

it('uses another app once the chosen one is uninstalled', async () => {
  const { device } = await launchWithWazeChosen();
  installMapsApps(device, ['maps']);

  await pressControl('Navigate');

  expect(device.links.openUrl).toHaveBeenCalledWith(APPLE_URL);
});

it('copies the address when no maps app is installed', async () => {
  const { device } = await launchOnStop([]);

  await pressControl('Navigate');

  expect(device.clipboard.setString).toHaveBeenCalledWith(ADDRESS);
  expect(
    await screen.findByText('No maps app found. Address copied.'),
  ).toBeOnTheScreen();
});
