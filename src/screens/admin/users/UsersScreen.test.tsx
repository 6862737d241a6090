import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
import { FakeApiError } from '../../../../test/fakeApi/FakeApiServer';
import {
  advanceTime,
  enterText,
  launchSignedIn,
  pressControl,
} from '../../../../test/renderApp';
import type { SupplierUser } from '../../../api/api.generated';

const DRIVER: SupplierUser = {
  id: 'driver-1',
  status: 'active',
  email: 'dev@harbour.example',
  displayName: 'Dev Patel',
  role: 'driver',
  customerId: null,
  customerName: null,
  createdAt: '2027-01-10T09:00:00+00:00',
  expiresAt: null,
};

const INVITATION: SupplierUser = {
  ...DRIVER,
  id: 'invitation-1',
  status: 'invited',
  email: 'chef@quay.example',
  displayName: null,
  role: 'customer',
  customerId: 'customer-1',
  customerName: 'The Anchor',
  expiresAt: '2027-01-17T09:00:00+00:00',
};

async function openUsers(items = [INVITATION, DRIVER]) {
  const api = createFakeApi('staff');
  api.setHandler('GET /users', () => ({ items }));
  api.setHandler('GET /customers', () => ({
    items: [{ id: 'customer-1', name: 'The Anchor' }],
  }));
  for (const route of [
    'POST /invitations',
    'POST /invitations/:id/resend',
    'PUT /memberships/:id',
  ]) {
    api.setHandler(route, () => undefined);
  }
  await launchSignedIn(api);
  await pressControl('Admin');
  await pressControl(/^Users/);
  return api;
}

describe('list', () => {
  it('finds a user by customer name', async () => {
    await openUsers();

    await enterText('Search users', 'anchor');

    expect(screen.getByText(INVITATION.email)).toBeOnTheScreen();
    expect(screen.queryByText('Dev Patel')).toBeNull();
  });

  it('shows the empty state of a filter', async () => {
    await openUsers([INVITATION]);

    await pressControl('Drivers');

    expect(screen.getByText('No drivers yet')).toBeOnTheScreen();
  });

  it('offers no invitation when no account is disabled', async () => {
    await openUsers([INVITATION]);

    await pressControl('Disabled');

    expect(screen.getByText('No disabled accounts')).toBeOnTheScreen();
    expect(screen.queryByText('Invite someone')).toBeNull();
  });

  it('polls until an invitation is sent', async () => {
    const api = await openUsers([{ ...INVITATION, status: 'sending' }]);
    api.setHandler('GET /users', () => ({ items: [INVITATION] }));

    await advanceTime(5_000);

    expect(screen.getByLabelText(/The Anchor, Invited$/)).toBeOnTheScreen();
  });
});

describe('inviting', () => {
  async function openInvitationForm() {
    const api = await openUsers([DRIVER]);
    await pressControl('Invite');
    await enterText('Email', 'new@quay.example');
    return api;
  }

  async function chooseCustomer() {
    await pressControl('Orders for: Choose a customer');
    await pressControl('The Anchor');
  }

  it('invites a user for the chosen customer', async () => {
    const api = await openInvitationForm();
    await chooseCustomer();

    await pressControl('Send invitation');

    expect(api.getRequests('POST /invitations')[0].body).toEqual({
      email: 'new@quay.example',
      role: 'customer',
      customerId: 'customer-1',
    });
  });

  it('omits the chosen customer when the role changes to driver', async () => {
    const api = await openInvitationForm();
    await chooseCustomer();

    await pressControl(/^Driver,/);
    await pressControl('Send invitation');

    expect(api.getRequests('POST /invitations')[0].body).toEqual({
      email: 'new@quay.example',
      role: 'driver',
    });
  });

  it('requires a customer for the customer role', async () => {
    await openInvitationForm();

    await pressControl('Send invitation');

    expect(
      screen.getByText('Choose the customer that they order for.'),
    ).toBeOnTheScreen();
  });
});

describe('an invitation', () => {
  it('is resent', async () => {
    const api = await openUsers();
    await pressControl(/^chef@quay/);

    await pressControl('Resend');

    expect(api.getRequests('POST /invitations/:id/resend')).toMatchObject([
      { params: { id: INVITATION.id } },
    ]);
  });

  it('returns to the list when it is revoked', async () => {
    const items = [INVITATION, DRIVER];
    const api = await openUsers(items);
    api.setHandler(`DELETE /invitations/${INVITATION.id}`, () => items.shift());
    await pressControl(/^chef@quay/);

    await pressControl('Revoke');
    await pressControl('Revoke invitation');

    expect(await screen.findByText('1 active')).toBeOnTheScreen();
  });
});

describe('a membership', () => {
  async function disableMembership() {
    await pressControl(/^Dev Patel/);
    await pressControl('Disable access');
    await pressControl('Disable');
  }

  it('is disabled after confirmation', async () => {
    const api = await openUsers();

    await disableMembership();

    expect(api.getRequests('PUT /memberships/:id')).toMatchObject([
      { params: { id: DRIVER.id }, body: { active: false } },
    ]);
  });

  it('is enabled again', async () => {
    const api = await openUsers([{ ...DRIVER, status: 'disabled' }]);
    await pressControl(/^Dev Patel/);

    await pressControl('Enable access');

    expect(api.getRequests('PUT /memberships/:id')).toMatchObject([
      { body: { active: true } },
    ]);
  });

  it('explains LAST_STAFF_MEMBERSHIP', async () => {
    const api = await openUsers();
    api.setHandler('PUT /memberships/:id', () => {
      throw new FakeApiError(409, 'LAST_STAFF_MEMBERSHIP');
    });

    await disableMembership();

    expect(
      screen.getByText('At least one member of staff must keep access.'),
    ).toBeOnTheScreen();
  });
});
