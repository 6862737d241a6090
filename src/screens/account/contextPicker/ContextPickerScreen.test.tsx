import { screen } from '@testing-library/react-native';
import { COLA, MILK } from '../../../../test/factories/catalogueFactories';
import { createTestOrder } from '../../../../test/factories/orderFactories';
import { createTestMembership } from '../../../../test/factories/profileFactories';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
import {
  FakeApiError,
  type FakeRequest,
} from '../../../../test/fakeApi/FakeApiServer';
import { readStoredText } from '../../../../test/fakeDevice/readStoredText';
import {
  advanceTime,
  launchSignedIn,
  pressControl,
  restartApp,
} from '../../../../test/renderApp';

const HARBOUR = createTestMembership('customer', { id: 'harbour' });
const MENDIP = createTestMembership('customer', {
  id: 'mendip',
  supplier: { ...HARBOUR.supplier, id: 'supplier-2', name: 'Mendip Drinks' },
  sites: ['Cafe', 'Kiosk'].map(name => ({
    ...HARBOUR.sites[0],
    id: name,
    name,
  })),
});
const DATA_BY_MEMBERSHIP_ID = {
  harbour: { products: [MILK], orders: [createTestOrder({ number: 1001 })] },
  mendip: { products: [COLA], orders: [createTestOrder({ number: 2001 })] },
};

async function launchWithMemberships(memberships = [HARBOUR, MENDIP]) {
  const api = createFakeApi();
  api.data.profile.memberships = memberships;
  function getData({ headers }: FakeRequest) {
    const membershipId = headers['X-Membership-Id'];
    if (!api.data.profile.memberships.some(({ id }) => id === membershipId)) {
      throw new FakeApiError(403, 'MEMBERSHIP_INVALID');
    }
    return DATA_BY_MEMBERSHIP_ID[membershipId];
  }
  api.setHandler('GET /catalogue', request => ({
    categories: [],
    products: getData(request).products,
  }));
  api.setHandler('GET /orders', request => ({
    items: getData(request).orders,
  }));
  return { api, device: await launchSignedIn(api) };
}

async function launchAtHarbour() {
  const app = await launchWithMemberships();
  await pressControl(/^Harbour Foods, Customer/);
  await screen.findByText(MILK.name);
  return app;
}

async function switchToMendip(siteName = 'Cafe') {
  await pressControl('Catalogue');
  await pressControl(/\. Switch$/);
  await pressControl(`Mendip Drinks, Customer · ${siteName}`);
}

it('lists each supplier, role and site after sign-in', async () => {
  await launchWithMemberships([
    HARBOUR,
    createTestMembership('driver'),
    MENDIP,
  ]);

  expect(
    screen.getAllByRole('radio').map(row => row.props.accessibilityLabel),
  ).toEqual([
    'Harbour Foods, Customer · The Anchor, Quayside',
    'Harbour Foods, Driver',
    'Mendip Drinks, Customer · Cafe',
    'Mendip Drinks, Customer · Kiosk',
  ]);
});

it('starts an only membership on its first site', async () => {
  await launchWithMemberships([MENDIP]);

  expect(
    screen.getByLabelText('Mendip Drinks, Cafe. Switch'),
  ).toBeOnTheScreen();
});

it("acceptance 11: shows only the selected supplier's catalogue and orders", async () => {
  await launchAtHarbour();
  await pressControl('Orders');
  await screen.findByText(/Order 1001/);

  await switchToMendip();

  const includingHidden = { includeHiddenElements: true };
  expect(await screen.findByText(COLA.name)).toBeOnTheScreen();
  expect(screen.queryByText(MILK.name, includingHidden)).toBeNull();
  await pressControl('Orders');
  expect(await screen.findByText(/Order 2001/)).toBeOnTheScreen();
  expect(screen.queryByText(/Order 1001/, includingHidden)).toBeNull();
});

it('keeps the chosen supplier and site after a restart', async () => {
  const { api, device } = await launchAtHarbour();
  await switchToMendip('Kiosk');

  await restartApp(api, device);

  expect(
    screen.getByLabelText('Mendip Drinks, Kiosk. Switch'),
  ).toBeOnTheScreen();
});

it('discards a response that arrives after a switch', async () => {
  const { api, device } = await launchAtHarbour();
  api.setHandler('GET /orders', async ({ headers }) => {
    const membershipId = headers['X-Membership-Id'];
    await new Promise(resolve =>
      setTimeout(resolve, membershipId === HARBOUR.id ? 5_000 : 0),
    );
    return { items: DATA_BY_MEMBERSHIP_ID[membershipId].orders };
  });
  await pressControl('Orders');

  await switchToMendip();
  await pressControl('Orders');
  await advanceTime(5_000);

  expect(screen.getByText(/Order 2001/)).toBeOnTheScreen();
  expect(await readStoredText(device)).not.toContain(':1001');
});

describe('a membership that the server rejects', () => {
  it('is replaced by the remaining one, with an explanation', async () => {
    const { api } = await launchAtHarbour();
    api.data.profile.memberships = [MENDIP];

    await pressControl('Orders');

    expect(await screen.findByText(COLA.name)).toBeOnTheScreen();
    expect(
      screen.getByText('Your customer access to Harbour Foods has ended'),
    ).toBeOnTheScreen();
  });

  it('leaves no cached data or basket on the device', async () => {
    const { api, device } = await launchAtHarbour();
    await pressControl(/^Add Whole milk/);
    expect(await readStoredText(device)).toContain(MILK.name);
    api.data.profile.memberships = [MENDIP];

    await pressControl('Orders');

    expect(await readStoredText(device)).not.toContain(MILK.name);
  });

  it('leaves a way to sign out when it was the only one', async () => {
    const { api } = await launchWithMemberships([HARBOUR]);
    await screen.findByText(MILK.name);
    api.data.profile.memberships = [];

    await pressControl('Orders');

    expect(screen.getByText('Your access has ended')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign out')).toBeOnTheScreen();
  });
});
