import { screen } from '@testing-library/react-native';
import {
  createTestRun,
  createTestRunOrder,
} from '../../../../../test/factories/runFactories';
import { FakeApiError } from '../../../../../test/fakeApi/FakeApiServer';
import {
  advanceTime,
  enterText,
  pressControl,
  resizeWindow,
  TABLET_SIZE,
} from '../../../../../test/renderApp';
import { openRunPlan } from '../../../../../test/runPlanActions';
import { POLLING_INTERVAL_MS } from '../../../../hooks/useLivePolling';

it('shows the empty state of a date without orders', async () => {
  await openRunPlan({ runs: [] });

  expect(await screen.findByText('Nothing to deliver')).toBeOnTheScreen();
});

it('says in the detail pane that a date with orders has no runs', async () => {
  await openRunPlan({ runs: [], unassignedOrders: [createTestRunOrder(1)] });

  await resizeWindow(TABLET_SIZE);

  expect(await screen.findByText('No runs yet')).toBeOnTheScreen();
});

it('creates a named run with a driver', async () => {
  const { api } = await openRunPlan({ runs: [] });
  api.setHandler('POST /runs', () => createTestRun());

  await pressControl('New run');
  await enterText('Name', 'Clifton');
  await pressControl('Driver: No driver yet');
  await pressControl('Ola Nowak');
  await pressControl('Create run');

  expect(api.getRequests('POST /runs')).toMatchObject([
    { body: { date: '2027-01-11', name: 'Clifton', driverId: 'driver-2' } },
  ]);
});

it('offers the unassigned orders as soon as a run is created', async () => {
  const { api } = await openRunPlan({
    unassignedOrders: [createTestRunOrder(3)],
  });
  api.setHandler('POST /runs', () => createTestRun());
  await pressControl('New run');
  await enterText('Name', 'Clifton');

  await pressControl('Create run');

  expect(
    await screen.findByRole('checkbox', { name: /^Site 3,/ }),
  ).toBeOnTheScreen();
});

it('shows a taken name beside its field', async () => {
  const { api } = await openRunPlan();
  api.setHandler('POST /runs', () => {
    throw new FakeApiError(409, 'NAME_TAKEN');
  });

  await pressControl('New run');
  await enterText('Name', 'Harbour run');
  await pressControl('Create run');

  expect(screen.getByText('That name is already in use.')).toBeOnTheScreen();
});

it('plans like last time and says what is left to place', async () => {
  const newSiteOrder = createTestRunOrder(3);
  const { api, plan } = await openRunPlan({
    runs: [],
    unassignedOrders: [createTestRunOrder(1), newSiteOrder],
    previousPlanDate: '2027-01-04',
  });
  api.setHandler('POST /runs/copy', () =>
    Object.assign(plan, {
      runs: [createTestRun()],
      unassignedOrders: [newSiteOrder],
    }),
  );

  await pressControl('Plan like last time');

  expect(await screen.findByText('Harbour run')).toBeOnTheScreen();
  expect(
    await screen.findByText('1 order left for you to place'),
  ).toBeOnTheScreen();
});

it('puts an undelivered order on a run', async () => {
  const order = createTestRunOrder(3, {
    deliveryDate: '2027-01-10',
    skipReason: 'Nobody there',
  });
  const { api } = await openRunPlan({ unassignedOrders: [order] });
  api.setHandler('POST /runs/:id/stops', () => createTestRun());

  await pressControl(/^Site 3,/);
  expect(
    screen.getByText(/moves its delivery to Mon 11 Jan/),
  ).toBeOnTheScreen();
  await pressControl(/^Add to Harbour run/);

  expect(api.getRequests('POST /runs/:id/stops')).toMatchObject([
    { params: { id: 'run-1' }, body: { orderIds: [order.id] } },
  ]);
});

it("follows the driver's progress without a refresh", async () => {
  const { plan } = await openRunPlan();
  plan.runs[0].status = 'in_progress';
  plan.runs[0].stops[0].status = 'skipped';

  await advanceTime(POLLING_INTERVAL_MS);

  expect(await screen.findByText('Stop 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('1 not delivered')).toBeOnTheScreen();
});
