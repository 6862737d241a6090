import { screen } from '@testing-library/react-native';
import {
  completeStops,
  launchDriver,
  launchOfflineDriver,
  NOT_STARTED,
  openStop,
} from '../../../../test/driverActions';
import { FakeApiError } from '../../../../test/fakeApi/FakeApiServer';
import { listReportedStopIds } from '../../../../test/fakeApi/runRoutes';
import {
  advanceTime,
  enterText,
  pressControl,
  resizeWindow,
  restartApp,
  setOnline,
  TABLET_SIZE,
} from '../../../../test/renderApp';
import { POLLING_INTERVAL_MS } from '../../../hooks/useLivePolling';

const DAY_MS = 24 * 60 * 60_000;

function throwServerError(): never {
  throw new FakeApiError(503);
}

it('acceptance 9: completes a stop offline and delivers it once after reconnecting', async () => {
  const { api, run, device } = await launchDriver(8);
  await completeStops(1);
  await setOnline(api, device, false);

  await openStop(2);
  await pressControl('Decrease Whole milk');
  await enterText('Comment', 'One bottle leaked.');
  await pressControl('Complete');

  expect(screen.getByText('Stop 3 of 8')).toBeOnTheScreen();
  expect(screen.getByText('1 to send')).toBeOnTheScreen();

  await setOnline(api, device, true);

  expect(listReportedStopIds(api)).toEqual(['stop-1', 'stop-2']);
  expect(run.stops[1]).toMatchObject({
    status: 'delivered',
    comment: 'One bottle leaked.',
    lines: [{ deliveredQty: 2 }],
  });
  expect(screen.queryByText(/to send|Offline/)).toBeNull();
});

it('replays a whole run done offline, Start included', async () => {
  const { api, run, device } = await launchOfflineDriver(3, NOT_STARTED);
  await pressControl('Start run');
  await completeStops(2, 1);
  await openStop(3);
  await pressControl('Can’t deliver');
  await pressControl('Nobody there');
  await pressControl('Mark as not delivered');

  await setOnline(api, device, true);

  expect(run.startedAt).not.toBeNull();
  expect(listReportedStopIds(api)).toEqual(['stop-2', 'stop-1', 'stop-3']);
  expect(screen.getByLabelText('Delivered: 2')).toBeOnTheScreen();
  expect(screen.getByText('The office has everything.')).toBeOnTheScreen();
});

it('shows the run and its queued items after an offline restart', async () => {
  const { api, device } = await launchOfflineDriver(3);
  await completeStops(1, 2);

  await restartApp(api, device);

  expect(await screen.findByText('Stop 3 of 3')).toBeOnTheScreen();
  expect(screen.getByText('2 to send')).toBeOnTheScreen();
});

it('keeps a sent stop done when the cached run is older than it', async () => {
  const { api, device } = await launchDriver(2);
  api.setHandler('GET /runs/today', throwServerError);
  await completeStops(1);
  await setOnline(api, device, false);

  await restartApp(api, device);

  expect(await screen.findByText('Stop 2 of 2')).toBeOnTheScreen();
  expect(screen.queryByText('1 to send')).toBeNull();
});

it('keeps an unsent stop done after a refresh', async () => {
  const { api } = await launchDriver(2);
  api.setHandler('POST /stops/:id/complete', throwServerError);
  await completeStops(1);

  await advanceTime(POLLING_INTERVAL_MS);

  expect(screen.getByText('Stop 2 of 2')).toBeOnTheScreen();
});

it('shows the offline banner when the connection carries no requests', async () => {
  const { api } = await launchDriver(2);
  await openStop(1);
  api.mode = 'unreachable';

  await pressControl('Complete');

  expect(screen.getByText('Offline. Saved on this device.')).toBeOnTheScreen();
});

it('replays as soon as a refresh gets through', async () => {
  const { api } = await launchDriver(2);
  api.mode = 'unreachable';
  await completeStops(1);
  api.mode = 'normal';

  await pressControl('Load');

  expect(listReportedStopIds(api)).toEqual(['stop-1']);
});

it('replays while another screen is open', async () => {
  const { api, device } = await launchOfflineDriver(2);
  await completeStops(1);
  await pressControl('About me');

  await setOnline(api, device, true);

  expect(listReportedStopIds(api)).toEqual(['stop-1']);
});

it("hides yesterday's cached run that was never started", async () => {
  const { api, device } = await launchOfflineDriver(2, NOT_STARTED);
  jest.setSystemTime(Date.now() + DAY_MS);

  await restartApp(api, device);

  expect(await screen.findByText('No run assigned today.')).toBeOnTheScreen();
});

describe('after changes by staff', () => {
  it('keeps the completion on its stop in a reordered run', async () => {
    const { api, run, device } = await launchOfflineDriver(3);
    await completeStops(1);
    run.stops.reverse();

    await setOnline(api, device, true);

    expect(
      screen.getByLabelText(/^Stop 3, Site 1, Delivered/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Stop 1, Site 3, .*Now$/)).toBeOnTheScreen();
  });

  it('tells the driver that the office has the record of a cancelled order', async () => {
    const { api, run, device } = await launchOfflineDriver(2);
    await completeStops(1);
    run.stops.shift();

    await setOnline(api, device, true);
    await pressControl('Details');

    expect(
      screen.getByText(/had been cancelled. The office has your record/),
    ).toBeOnTheScreen();
  });

  it('reopens a stop whose conflict staff dismissed', async () => {
    const { api, run } = await launchDriver(2);
    api.setHandler('POST /stops/:id/complete', () => ({
      conflictReason: 'order_changed',
    }));
    await completeStops(1);
    const [{ body }] = api.getRequests('POST /stops/:id/complete');
    run.stops[0].conflict = { clientId: body.clientId, isSettled: true };

    await advanceTime(POLLING_INTERVAL_MS);

    expect(await screen.findByText('Stop 1 of 2')).toBeOnTheScreen();
  });
});

it('has no detail pane in a wide window when the storage is unreadable', async () => {
  const { api, device } = await launchDriver(2);
  jest
    .spyOn(device.storage, 'getMany')
    .mockRejectedValue(new Error('Read failure'));

  await restartApp(api, device);
  await resizeWindow(TABLET_SIZE);

  expect(
    await screen.findByText('Can’t read this device’s storage'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Choose a stop')).toBeNull();
});
