import { sendDuringWrite } from '../support/blocked-requests.js';
import { createCustomerInput } from '../support/customer-inputs.js';
import {
  createOpenOrder,
  createOrderRequest,
  sendOrderRequest,
} from '../support/order-factories.js';
import {
  createTestOffer,
  createTestProduct,
} from '../support/product-factories.js';
import { sendStandingOrderRequest } from '../support/standing-order-factories.js';
import {
  createTestCustomer,
  createTestTenant,
} from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function postCustomer(tenant, overrides = {}) {
  return tenant.staff.post(
    '/customers',
    createCustomerInput(tenant, overrides),
  );
}

function setArchived({ staff, customerId }, archived: boolean) {
  return staff.put(`/customers/${customerId}/archived`, { archived });
}

describe('reading customers', () => {
  it.each([
    ['active', ['bell Inn', 'The Anchor']],
    ['all', ['bell Inn', 'Old Crown', 'The Anchor']],
  ])('lists filter=%s by name, ignoring case', async (filter, expected) => {
    const tenant = await createTestTenant(server);
    await createTestCustomer(tenant, { name: 'bell Inn' });
    await createTestCustomer(tenant, { name: 'Old Crown', archived: true });

    const { body } = await tenant.staff.get(`/customers?filter=${filter}`);

    expect(body.items.map(customer => customer.name)).toEqual(expected);
  });

  it('returns the sites, users, price list and order count', async () => {
    const tenant = await createTestTenant(server);
    await createOpenOrder(tenant);

    const { body } = await tenant.staff.get(`/customers/${tenant.customerId}`);

    expect(body).toMatchObject({
      priceListName: 'Standard',
      orderCount: 1,
      sites: [
        {
          id: tenant.siteId,
          addressLines: ['3 Quay Street', 'Bristol'],
          hasOrders: true,
        },
      ],
      users: [{ email: tenant.customer.user.email }],
    });
  });
});

describe('saving a customer', () => {
  it('creates the customer with its first site', async () => {
    const tenant = await createTestTenant(server);

    const { body } = await postCustomer(tenant);

    expect(body).toMatchObject({
      name: 'Café Lumière',
      sites: [{ name: 'Clifton kitchen', hasOrders: false }],
    });
  });

  it('rejects the name of another customer in any case', async () => {
    const tenant = await createTestTenant(server);

    const { body } = await postCustomer(tenant, { name: ' the ANCHOR ' });

    expect(body.code).toBe('NAME_TAKEN');
  });

  it('rejects a name that a concurrent request takes', async () => {
    const tenant = await createTestTenant(server);
    const name = 'Bell Inn';

    const { body } = await sendDuringWrite(
      server,
      transaction =>
        transaction
          .updateTable('customers')
          .set({ name })
          .where('id', '=', tenant.customerId)
          .execute(),
      () => postCustomer(tenant, { name }),
    );

    expect(body.code).toBe('NAME_TAKEN');
  });

  it('updates the details of a customer that keeps its name', async () => {
    const tenant = await createTestTenant(server);
    const changes = {
      name: 'The Anchor',
      billingAddressLines: ['PO Box 4'],
      billingPostcode: 'BS99 1AA',
      paymentTermsDays: 7,
    };

    const { body } = await tenant.staff.put(
      `/customers/${tenant.customerId}`,
      createCustomerInput(tenant, changes),
    );

    expect(body).toMatchObject(changes);
  });

  it.each([
    ['name', ' '],
    ['contactEmail', 'chef at anchor'],
    ['billingPostcode', 'BS1'],
    ['paymentTermsDays', 366],
  ])('returns 400 naming %s for "%s"', async (path, value) => {
    const tenant = await createTestTenant(server);

    const { body } = await postCustomer(tenant, { [path]: value });

    expect(body).toMatchObject({
      statusCode: 400,
      details: { fields: [{ path }] },
    });
  });
});

describe('trading terms', () => {
  const terms = {
    minimumOrderMinor: 5000,
    deliveryWeekdays: [2, 5],
    onHold: true,
  };

  it('saves the terms', async () => {
    const { staff, customerId } = await createTestTenant(server);

    const { body } = await staff.put(
      `/customers/${customerId}/trading-terms`,
      terms,
    );

    expect(body).toMatchObject(terms);
  });

  it('returns 400 for an empty list of weekdays', async () => {
    const { staff, customerId } = await createTestTenant(server);

    const response = await staff.put(`/customers/${customerId}/trading-terms`, {
      ...terms,
      deliveryWeekdays: [],
    });

    expect(response.status).toBe(400);
  });
});

describe('archiving a customer', () => {
  it('rejects new orders', async () => {
    const tenant = await createTestTenant(server);

    await setArchived(tenant, true);

    expect((await sendOrderRequest(tenant)).body.code).toBe('ACCOUNT_ON_HOLD');
  });

  it('tells its users before they fill a basket', async () => {
    const tenant = await createTestTenant(server);

    await setArchived(tenant, true);

    const { body } = await tenant.customer.get(
      `/ordering-terms?siteId=${tenant.siteId}`,
    );
    expect(body.onHold).toBe(true);
  });

  it('rejects new standing orders', async () => {
    const tenant = await createTestTenant(server);

    await setArchived(tenant, true);

    const { body } = await sendStandingOrderRequest(tenant);
    expect(body.code).toBe('ACCOUNT_ON_HOLD');
  });

  it('keeps existing orders', async () => {
    const tenant = await createTestTenant(server);
    const order = await createOpenOrder(tenant);

    await setArchived(tenant, true);

    const { body } = await tenant.customer.get(`/orders/${order.id}`);
    expect(body.status).toBe('open');
  });

  it('accepts orders again once restored', async () => {
    const tenant = await createTestTenant(server);
    await setArchived(tenant, true);

    await setArchived(tenant, false);

    expect((await sendOrderRequest(tenant)).status).toBe(200);
  });
});

describe('deleting a customer', () => {
  it('deletes an unused customer', async () => {
    const tenant = await createTestTenant(server);
    const { body: customer } = await postCustomer(tenant);

    await tenant.staff.delete(`/customers/${customer.id}`);

    expect((await tenant.staff.get(`/customers/${customer.id}`)).status).toBe(
      404,
    );
  });

  it('returns 409 when the customer has an order', async () => {
    const tenant = await createTestTenant(server);
    const { body: customer } = await postCustomer(tenant);
    await tenant.staff.post(
      '/orders',
      await createOrderRequest(tenant, { siteId: customer.sites[0].id }),
    );

    const { body } = await tenant.staff.delete(`/customers/${customer.id}`);

    expect(body.code).toBe('RESOURCE_IN_USE');
  });

  it('returns 409 when an offer names the customer', async () => {
    const tenant = await createTestTenant(server);
    const { body: customer } = await postCustomer(tenant);
    const product = await createTestProduct(tenant);
    await createTestOffer(tenant, {
      productId: product.id,
      priceMinor: 100,
      customerIds: [customer.id],
    });

    const { body } = await tenant.staff.delete(`/customers/${customer.id}`);

    expect(body.code).toBe('RESOURCE_IN_USE');
  });
});
