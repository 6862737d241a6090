import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  completeStops,
  launchDriver,
  NOT_STARTED,
  openStop,
} from '../../../../test/driverActions';
import {
  createTestDriverRun,
  createTestDriverStop,
} from '../../../../test/factories/runFactories';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
import {
  advanceTime,
  enterText,
  launchSignedIn,
  pressControl,
  resizeWindow,
  TABLET_SIZE,
} from '../../../../test/renderApp';
import { motion } from '../../../design-system';
import { POLLING_INTERVAL_MS } from '../../../hooks/useLivePolling';

describe('the run', () => {
  it('shows the empty state without a run', async () => {
    await launchSignedIn(createFakeApi('driver'));

    expect(await screen.findByText('No run assigned today.')).toBeOnTheScreen();
  });

  it('starts on the server', async () => {
    const { run } = await launchDriver(2, NOT_STARTED);

    await pressControl('Start run');

    expect(run.status).toBe('in_progress');
  });

  it('repeats the position in the header when the list is scrolled', async () => {
    await launchDriver(8);
    const [list] = screen.container.queryAll(
      ({ type }) => type === 'RCTScrollView',
    );

    await fireEvent.scroll(list, {
      nativeEvent: {
        contentOffset: { x: 0, y: 300 },
        contentSize: { width: 390, height: 1200 },
        layoutMeasurement: { width: 390, height: 700 },
      },
    });

    expect(screen.getAllByText('Stop 1 of 8')).toHaveLength(2);
  });

  it('switches between several runs', async () => {
    const { api } = await launchDriver(2);
    api.data.runs.push(
      createTestDriverRun(0, {
        id: 'run-2',
        name: 'Second run',
        stops: [createTestDriverStop(9)],
      }),
    );
    await advanceTime(POLLING_INTERVAL_MS);

    await pressControl('Second run');

    expect(screen.getByLabelText(/^Stop 1, Site 9/)).toBeOnTheScreen();
  });

  it('opens the current stop beside the list in a wide window', async () => {
    await launchDriver(2);
    await completeStops(1);

    await resizeWindow(TABLET_SIZE);

    expect(screen.getAllByText('Stop 2 of 2')).toHaveLength(2);
  });

  it('keeps the list mounted when a run arrives in a wide window', async () => {
    const api = createFakeApi('driver');
    await launchSignedIn(api);
    await resizeWindow(TABLET_SIZE);
    const headerText = screen.getByText('Driver');

    api.data.runs.push(createTestDriverRun(2));
    await advanceTime(POLLING_INTERVAL_MS);

    expect(await screen.findByLabelText('Complete')).toBeOnTheScreen();
    expect(headerText).toBeOnTheScreen();
  });

  it('omits Open stop while that stop is beside the list', async () => {
    await launchDriver(2);

    await resizeWindow(TABLET_SIZE);

    expect(screen.queryByLabelText('Open stop')).toBeNull();
  });

  it('stays on a completed stop in a wide window', async () => {
    await launchDriver(2);
    await resizeWindow(TABLET_SIZE);

    await pressControl('Complete');

    expect(screen.queryByLabelText('Complete')).toBeNull();
  });
});

describe('a stop', () => {
  it('offers Complete only after a double tap on the start button has passed', async () => {
    await launchDriver(2, NOT_STARTED);
    await openStop(1);

    await pressControl('Start run to deliver');
    expect(screen.queryByLabelText('Complete')).toBeNull();

    await advanceTime(motion.doubleTapIntervalMs);
    expect(screen.getByLabelText('Complete')).toBeOnTheScreen();
  });

  it('is submitted once after a double tap', async () => {
    const { api } = await launchDriver(2);
    await openStop(1);
    const { onClick } = screen.getByLabelText('Complete').props;

    await act(() => [onClick({}), onClick({})]);
    await advanceTime(50);

    expect(api.data.deliveryReports).toHaveLength(1);
  });

  it("sends the recipient's name and signature", async () => {
    const { run } = await launchDriver(1);
    await openStop(1);
    await pressControl('Add a name or signature');
    await enterText('Received by', 'Sam');
    const pad = screen.getByLabelText('Signature pad');
    await fireEvent(pad, 'responderGrant', {
      nativeEvent: { pageX: 40, pageY: 320, locationX: 10, locationY: 20 },
    });
    await fireEvent(pad, 'responderMove', {
      nativeEvent: { pageX: 130, pageY: 350 },
    });
    await pressControl('Done');

    await pressControl('Complete');

    expect(run.stops[0]).toMatchObject({
      recipientName: 'Sam',
      signaturePath: 'M20 40L20 40L200 100',
    });
  });

  it('needs a reason to be skipped', async () => {
    await launchDriver(1);
    await openStop(1);
    await pressControl('Can’t deliver');

    await pressControl('Mark as not delivered');

    expect(screen.getByText('Choose a reason or type one.')).toBeOnTheScreen();
  });

  it('is skipped when every quantity is 0', async () => {
    const { run } = await launchDriver(1);
    await openStop(1);
    await pressControl('Quantity of Whole milk: 3');
    await enterText('Quantity', '0');
    await pressControl('Done');

    await pressControl('Complete');
    await pressControl('Refused');
    await pressControl('Mark as not delivered');

    expect(run.stops[0]).toMatchObject({
      status: 'skipped',
      comment: 'Refused',
    });
  });

  it('cannot be completed before approval', async () => {
    await launchDriver(1, {
      stops: [createTestDriverStop(1, { isApproved: false, lines: [] })],
    });

    await openStop(1);

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
    expect(screen.getByLabelText('Complete')).toBeDisabled();
  });

  it('keeps what the driver typed when a refresh removes it', async () => {
    const { run } = await launchDriver(2);
    await openStop(1);
    await enterText('Comment', 'Left with Sam');
    run.stops.shift();

    await advanceTime(POLLING_INTERVAL_MS);

    expect(screen.getByText(/took this stop off your run/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Left with Sam')).toBeOnTheScreen();
  });

  it('closes in a wide window when it is completed after its removal', async () => {
    const { run } = await launchDriver(1);
    await resizeWindow(TABLET_SIZE);
    run.stops.shift();
    await advanceTime(POLLING_INTERVAL_MS);

    await pressControl('Complete');

    expect(screen.queryByLabelText('Complete')).toBeNull();
    expect(screen.getByText(/The office changed 1 stop/)).toBeOnTheScreen();
  });

  it('stays open with an error when the storage write fails', async () => {
    const { api, device } = await launchDriver(2);
    await openStop(1);
    jest
      .spyOn(device.storage, 'setItem')
      .mockRejectedValue(new Error('Disk full'));

    await pressControl('Complete');

    expect(
      screen.getByText(/This device couldn’t save that/),
    ).toBeOnTheScreen();
    expect(api.data.deliveryReports).toEqual([]);
  });

  it('calls the site', async () => {
    const { device } = await launchDriver(1);
    await openStop(1);

    await pressControl('Call');

    expect(device.links.openUrl).toHaveBeenCalledWith('tel:01174960123');
  });
});
