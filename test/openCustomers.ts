import { createTestCustomer } from './factories/customerFactories';
import { createFakeApi } from './fakeApi/createFakeApi';
import { launchSignedIn, pressControl } from './renderApp';

/** Signs in as staff and opens the Customers tab. The fake reads the returned arrays. */
export async function openCustomers(customers = [createTestCustomer()]) {
  const api = createFakeApi('staff');
  const priceLists = [
    {
      id: 'price-list-1',
      name: 'Standard',
      customerCount: 1,
      pricedProductCount: 3,
      unpricedProductCount: 0,
    },
  ];
  api.setHandler('GET /customers', () => ({ items: customers }));
  api.setHandler('GET /customers/:id', ({ params }) =>
    customers.find(customer => customer.id === params.id),
  );
  api.setHandler('GET /price-lists', () => ({ items: priceLists }));
  const device = await launchSignedIn(api);
  await pressControl('Customers');
  return { api, device, customers, priceLists };
}
