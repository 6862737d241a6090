import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import {
  createTestCustomer,
  createTestSite,
} from '../../../../test/factories/customerFactories';
import { createTestOrder } from '../../../../test/factories/orderFactories';
import { openCustomers } from '../../../../test/openCustomers';
import { enterText, pressControl } from '../../../../test/renderApp';

describe('the list', () => {
  it('finds a customer by name, ignoring accents', async () => {
    await openCustomers([
      createTestCustomer(),
      createTestCustomer({ id: 'customer-2', name: 'Café Lumière' }),
    ]);

    await enterText('Search customers', 'lumiere');

    expect(screen.getByText('Café Lumière')).toBeOnTheScreen();
    expect(screen.queryByText('The Anchor')).not.toBeOnTheScreen();
  });

  it('dismisses the keyboard when a customer covers the search field', async () => {
    await openCustomers();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressControl(/^The Anchor/);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('omits an archived customer from Current', async () => {
    await openCustomers([createTestCustomer({ archived: true })]);

    expect(screen.getByText('No current customers')).toBeOnTheScreen();
  });

  it('shows an archived customer under Archived', async () => {
    await openCustomers([createTestCustomer({ archived: true })]);

    await pressControl('Archived 1');

    expect(screen.getByText('The Anchor')).toBeOnTheScreen();
  });

  it('shows the empty state for a new supplier', async () => {
    await openCustomers([]);

    expect(screen.getByText('No customers yet')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  it('opens the customer catalogue for a phone order', async () => {
    const { api } = await openCustomers();
    await pressControl(/^The Anchor/);

    await pressControl('Place an order for Quayside');

    expect(api.getRequests('GET /catalogue')[0].query).toMatchObject({
      customerId: 'customer-1',
    });
  });

  it('disables ordering for an account on hold', async () => {
    await openCustomers([createTestCustomer({ onHold: true })]);

    await pressControl(/^The Anchor/);

    expect(screen.getByLabelText('Place an order for Quayside')).toBeDisabled();
  });

  it('calls a contact', async () => {
    const { device } = await openCustomers();
    await pressControl(/^The Anchor/);

    await pressControl(/^Call Sam Reed/);

    expect(device.links.openUrl).toHaveBeenCalledWith('tel:01174960111');
  });

  it('copies an email address when no app can open it', async () => {
    const { device } = await openCustomers();
    device.links.openUrl.mockRejectedValue(new Error('No handler'));
    await pressControl(/^The Anchor/);

    await pressControl(/^Email Sam Reed/);

    expect(device.clipboard.setString).toHaveBeenCalledWith(
      'chef@anchor.example',
    );
  });

  it("lists the customer's orders", async () => {
    const { api } = await openCustomers();
    api.data.orders.push(createTestOrder());
    await pressControl(/^The Anchor/);

    await pressControl('Orders');

    expect(await screen.findByText('Order 1001 · 1 product')).toBeOnTheScreen();
    expect(api.getRequests('GET /orders')[0].query.customerId).toBe(
      'customer-1',
    );
  });

  it("strikes through a cancelled order's total", async () => {
    const { api } = await openCustomers();
    api.data.orders.push(createTestOrder({ status: 'cancelled' }));
    await pressControl(/^The Anchor/);

    await pressControl('Orders');

    expect(await screen.findByText(/^£/)).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });

  it('disables Edit until the customer has loaded', async () => {
    const { api } = await openCustomers();
    api.setHandler('GET /customers/:id', () => new Promise(() => {}));

    await pressControl(/^The Anchor/);

    expect(screen.getByLabelText('Edit customer')).toBeDisabled();
  });

  it("requests only the customer's documents", async () => {
    const { api } = await openCustomers();
    api.setHandler('GET /documents', () => ({ items: [] }));
    await pressControl(/^The Anchor/);

    await pressControl('Documents');

    expect(api.getRequests('GET /documents')[0].query.customerId).toBe(
      'customer-1',
    );
  });

  it('archives a customer after confirmation', async () => {
    const { api, customers } = await openCustomers();
    api.setHandler('PUT /customers/:id/archived', ({ body }) =>
      Object.assign(customers[0], body),
    );
    await pressControl(/^The Anchor/);

    await pressControl('Archive customer');
    await pressControl('Archive');

    expect(await screen.findByLabelText('Restore customer')).toBeOnTheScreen();
    expect(screen.queryByText('Place an order')).not.toBeOnTheScreen();
  });

  it('offers no deletion for a customer with orders', async () => {
    await openCustomers();

    await pressControl(/^The Anchor/);

    expect(screen.getByLabelText('Archive customer')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Delete customer')).not.toBeOnTheScreen();
  });

  it('returns to the list after deleting an unused customer', async () => {
    const { api, customers } = await openCustomers([
      createTestCustomer({ sites: [createTestSite({ hasOrders: false })] }),
    ]);
    api.setHandler('DELETE /customers/:id', () => customers.pop());
    await pressControl(/^The Anchor/);

    await pressControl('Delete customer');
    await pressControl('Delete');

    expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  });
});
