import { screen } from '@testing-library/react-native';
import {
  createTestCustomer,
  createTestSite,
} from '../../../../../test/factories/customerFactories';
import { FakeApiError } from '../../../../../test/fakeApi/FakeApiServer';
import { openCustomers } from '../../../../../test/openCustomers';
import {
  enterText,
  pressControl,
  triggerRefetch,
} from '../../../../../test/renderApp';

async function fillNewCustomer(postcode = 'bs84hg') {
  await pressControl('New customer');
  await enterText('Business name', 'Bell Inn');
  await enterText('Delivery address', '12 Regent Street\nBristol');
  await enterText('Postcode', postcode);
}

async function openForm(label: string) {
  await pressControl(/^The Anchor/);
  await pressControl(label);
}

describe('a new customer', () => {
  it('gives the first site the business name', async () => {
    const { api, customers } = await openCustomers();
    api.setHandler('POST /customers', () => customers[0]);
    await fillNewCustomer();

    await pressControl('Save customer');

    expect(api.getRequests('POST /customers')[0].body).toMatchObject({
      priceListId: 'price-list-1',
      paymentTermsDays: null,
      site: {
        name: 'Bell Inn',
        addressLines: ['12 Regent Street', 'Bristol'],
        lat: null,
      },
    });
  });

  it('shows an error for an incomplete postcode', async () => {
    await openCustomers();
    await fillNewCustomer('BS8');

    await pressControl('Save customer');

    expect(
      screen.getByText('Enter a full UK postcode, like BS1 4RW.'),
    ).toBeOnTheScreen();
  });

  it('keeps the entered text when the name is taken', async () => {
    const { api } = await openCustomers();
    api.setHandler('POST /customers', () => {
      throw new FakeApiError(409, 'NAME_TAKEN');
    });
    await fillNewCustomer();

    await pressControl('Save customer');

    expect(
      screen.getByText(/Another customer.*has this name/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('bs84hg');
  });

  it('uses a price list created from the form', async () => {
    const { api, customers, priceLists } = await openCustomers();
    const [priceList] = priceLists.splice(0);
    api.setHandler('POST /price-lists', () => priceList);
    api.setHandler('POST /customers', () => customers[0]);
    await fillNewCustomer();

    await pressControl('Create a Standard price list');
    await pressControl('Save customer');

    expect(api.getRequests('POST /customers')[0].body.priceListId).toBe(
      priceList.id,
    );
  });

  it('asks before discarding entered text', async () => {
    await openCustomers();
    await fillNewCustomer();

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a refetch while editing', () => {
  async function editDuringRefetch() {
    const { api, device, customers } = await openCustomers();
    await openForm('Edit customer');
    await enterText('Notes', 'Closed on Mondays');
    customers[0].contactName = 'Alex Stone';
    await triggerRefetch(api, device);
  }

  it('updates only the untouched fields', async () => {
    await editDuringRefetch();

    expect(screen.getByLabelText('Contact name')).toHaveDisplayValue(
      'Alex Stone',
    );
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(
      'Closed on Mondays',
    );
  });

  it('still asks before discarding the edit', async () => {
    await editDuringRefetch();

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a site', () => {
  it('reads pasted coordinates', async () => {
    const { api, customers } = await openCustomers();
    api.setHandler('PUT /sites/:id', () => customers[0]);
    await openForm('Edit Quayside');
    await enterText('Map coordinates', '51.4545, -2.5879');

    await pressControl('Save site');

    expect(api.getRequests('PUT /sites/:id')[0].body).toMatchObject({
      lat: 51.4545,
      lng: -2.5879,
    });
  });

  it('shows an error for a latitude without a longitude', async () => {
    await openCustomers();
    await openForm('Edit Quayside');
    await enterText('Map coordinates', '51.4545');

    await pressControl('Save site');

    expect(screen.getByText(/Enter latitude and longitude/)).toBeOnTheScreen();
  });

  it('returns to the customer after deletion', async () => {
    const sites = [createTestSite({ hasOrders: false })];
    const { api } = await openCustomers([createTestCustomer({ sites })]);
    api.setHandler('DELETE /sites/:id', () => sites.pop());
    await openForm('Edit Quayside');

    await pressControl('Delete site');
    await pressControl('Delete');

    expect(await screen.findByLabelText('Add site')).toBeOnTheScreen();
  });
});

describe('trading terms', () => {
  it('saves the minimum order, weekdays and hold', async () => {
    const { api, customers } = await openCustomers();
    api.setHandler('PUT /customers/:id/trading-terms', () => customers[0]);
    await openForm('Change trading terms');
    await enterText('Minimum order', '75,50');
    await pressControl(/^Only on certain days/);
    await pressControl('Friday');
    await pressControl('Tuesday');
    await pressControl(/^Account on hold/);

    await pressControl('Save terms');

    expect(api.getRequests('PUT /customers/:id/trading-terms')[0].body).toEqual(
      {
        minimumOrderMinor: 7550,
        deliveryWeekdays: [2, 5],
        onHold: true,
      },
    );
  });

  it('requires a weekday when weekdays are limited', async () => {
    await openCustomers();
    await openForm('Change trading terms');
    await pressControl(/^Only on certain days/);

    await pressControl('Save terms');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });
});
