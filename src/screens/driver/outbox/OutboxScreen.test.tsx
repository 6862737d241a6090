import { screen } from '@testing-library/react-native';
import {
  completeStops,
  launchDriver,
  launchOfflineDriver,
  openStop,
} from '../../../../test/driverActions';
import { FakeApiError } from '../../../../test/fakeApi/FakeApiServer';
import { listReportedStopIds } from '../../../../test/fakeApi/runRoutes';
import {
  enterText,
  pressControl,
  restartApp,
  setOnline,
} from '../../../../test/renderApp';

async function launchWithRejectedItem() {
  const { api, device } = await launchDriver(2);
  await openStop(1);
  await pressControl('Decrease Whole milk');
  await enterText('Comment', 'One bottle leaked.');
  api.mode = 'forbidden';
  await pressControl('Complete');
  api.mode = 'normal';
  await pressControl('Review');
  return { api, device };
}

it('shows what a rejected item recorded', async () => {
  await launchWithRejectedItem();

  expect(screen.getByText('1 short of 3')).toBeOnTheScreen();
  expect(screen.getByText('“One bottle leaked.”')).toBeOnTheScreen();
});

it('sends a rejected item on Retry', async () => {
  const { api } = await launchWithRejectedItem();

  await pressControl('Retry Site 1');

  expect(listReportedStopIds(api)).toEqual(['stop-1']);
});

it('keeps a rejected item when discarding is not confirmed', async () => {
  await launchWithRejectedItem();

  await pressControl('Discard Site 1');
  await pressControl('Go back');

  expect(screen.getByLabelText('Retry Site 1')).toBeOnTheScreen();
});

it('returns the stop to pending when its item is discarded', async () => {
  const { api, device } = await launchWithRejectedItem();

  await pressControl('Discard Site 1');
  await pressControl('Discard record');
  await restartApp(api, device);

  expect(await screen.findByText('Stop 1 of 2')).toBeOnTheScreen();
});

describe('after the driver membership is disabled', () => {
  const COMPLETION_ROUTE = 'POST /stops/:id/complete';

  async function openOutboxWithoutMembership() {
    const { api, device } = await launchOfflineDriver(3);
    await completeStops(1, 2);
    api.data.profile.memberships = [];
    api.setHandler(COMPLETION_ROUTE, () => {
      throw new FakeApiError(403, 'MEMBERSHIP_INVALID');
    });
    await setOnline(api, device, true);
    await pressControl('View');
    return api;
  }

  it('still shows the rejected items', async () => {
    await openOutboxWithoutMembership();

    expect(screen.getAllByLabelText(/^Retry Site/)).toHaveLength(2);
  });

  it('sends all rejected items in order once it is enabled again', async () => {
    const api = await openOutboxWithoutMembership();
    const acceptedStopIds: string[] = [];
    api.setHandler(COMPLETION_ROUTE, ({ params }) => {
      acceptedStopIds.push(params.id);
      return { conflictReason: null };
    });

    await pressControl('Send now');

    expect(acceptedStopIds).toEqual(['stop-1', 'stop-2']);
  });
});
