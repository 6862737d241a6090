import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
import { launchSignedIn, pressControl } from '../../../../test/renderApp';
import type { SetupStatus } from '../../../api/api.generated';

async function openAdmin(overrides: Partial<SetupStatus> = {}) {
  const api = createFakeApi('staff');
  api.setHandler('GET /supplier/setup', (): SetupStatus => ({
    hasBusinessDetails: true,
    hasProducts: true,
    hasPrices: true,
    hasDeliveryDays: true,
    hasCustomers: true,
    hasUsers: true,
    ...overrides,
  }));
  await launchSignedIn(api);
  await pressControl('Admin');
}

it('counts the completed set-up steps', async () => {
  await openAdmin({ hasCustomers: false, hasUsers: false });

  expect(screen.getByText('4 of 6 done')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/Invite your users, .*, to do$/),
  ).toBeOnTheScreen();
});

it('opens the first incomplete step from the summary', async () => {
  await openAdmin({ hasCustomers: false, hasUsers: false });

  await pressControl('Add your customers');

  expect(screen.getByLabelText('New customer')).toBeOnTheScreen();
});

it('hides the checklist once every step is complete', async () => {
  await openAdmin();

  expect(screen.getByText('Ready to take orders')).toBeOnTheScreen();
  expect(screen.queryByText('Set your prices')).not.toBeOnTheScreen();
});

it('shows the menu when the set-up status cannot load', async () => {
  const api = createFakeApi('staff');
  await launchSignedIn(api);
  api.mode = 'unreachable';

  await pressControl('Admin');

  expect(screen.getByText('Price lists')).toBeOnTheScreen();
});
