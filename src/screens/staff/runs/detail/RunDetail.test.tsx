import { screen } from '@testing-library/react-native';
import { openStop } from '../../../../../test/driverActions';
import {
  createTestRun,
  createTestRunOrder,
  createTestRunStop,
} from '../../../../../test/factories/runFactories';
import { pressControl } from '../../../../../test/renderApp';
import { openRun } from '../../../../../test/runPlanActions';

it("shows a stop's shortage and comment", async () => {
  const stop = createTestRunStop(1, {
    status: 'delivered',
    completedAt: '2027-01-11T06:41:00.000+00:00',
    comment: 'One leaked.',
    shortages: [
      {
        lineId: 'line-1',
        name: 'Whole milk',
        unit: 'bottle',
        approvedQty: 3,
        deliveredQty: 2,
      },
    ],
  });

  await openRun({ runs: [createTestRun({ stops: [stop] })] });

  expect(screen.getByText('Whole milk: 1 short of 3')).toBeOnTheScreen();
  expect(screen.getByText('“One leaked.”')).toBeOnTheScreen();
});

it('changes the driver', async () => {
  const { api } = await openRun();
  api.setHandler('PUT /runs/:id', () => createTestRun());

  await pressControl('Change name or driver');
  await pressControl('Driver: Dan Price');
  await pressControl('Ola Nowak');
  await pressControl('Save');

  expect(api.getRequests('PUT /runs/:id')).toMatchObject([
    { body: { name: 'Harbour run', driverId: 'driver-2' } },
  ]);
});

it('adds stops in the order that they were ticked', async () => {
  const { api } = await openRun({
    unassignedOrders: [createTestRunOrder(3), createTestRunOrder(4)],
  });
  api.setHandler('POST /runs/:id/stops', () => createTestRun());

  await pressControl('Add stops');
  await pressControl(/^Site 4,/);
  await pressControl(/^Site 3,/);
  await pressControl('Add 2 stops');

  expect(api.getRequests('POST /runs/:id/stops')).toMatchObject([
    { body: { orderIds: ['order-4', 'order-3'] } },
  ]);
});

it('reorders a stop without dragging', async () => {
  const { api } = await openRun();
  api.setHandler('PUT /runs/:id/sequence', () => createTestRun());
  await openStop(2);

  await pressControl('Move earlier');

  expect(api.getRequests('PUT /runs/:id/sequence')).toMatchObject([
    { body: { stopIds: ['stop-2', 'stop-1'] } },
  ]);
});

it('restores the sequence when reordering fails', async () => {
  const { api } = await openRun();
  await openStop(2);
  api.mode = 'unreachable';

  await pressControl('Move earlier');

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('Stop 2 of 2')).toBeOnTheScreen();
});

it('moves a stop to another run', async () => {
  const otherRun = createTestRun({ id: 'run-2', name: 'Clifton', stops: [] });
  const { api } = await openRun({ runs: [createTestRun(), otherRun] });
  api.setHandler('POST /stops/:id/move', () => otherRun);
  await openStop(1);

  await pressControl(/^Move to Clifton/);

  expect(api.getRequests('POST /stops/:id/move')).toMatchObject([
    { params: { id: 'stop-1' }, body: { runId: 'run-2' } },
  ]);
});

it('confirms before removing a stop from a run in progress', async () => {
  const { api } = await openRun({
    runs: [createTestRun({ status: 'in_progress' })],
  });
  api.setHandler('DELETE /stops/:id', () => undefined);
  await openStop(1);

  await pressControl('Take off this run');
  await pressControl('Take the stop off');

  expect(api.getRequests('DELETE /stops/:id')).toMatchObject([
    { params: { id: 'stop-1' } },
  ]);
});

it('returns to the list after deleting the run', async () => {
  const { api, plan } = await openRun();
  api.setHandler('DELETE /runs/:id', () => {
    plan.runs = [];
  });

  await pressControl('Delete run');
  await pressControl('Delete this run');

  expect(await screen.findByText('Nothing to deliver')).toBeOnTheScreen();
});

it("downloads the run's delivery notes", async () => {
  const { device } = await openRun();

  await pressControl('Delivery notes');

  expect(device.files.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'https://api.test.example/runs/run-1/delivery-notes',
    }),
  );
});
