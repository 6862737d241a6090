import {
  createProductAdminApi,
  STANDARD_LIST,
} from '../../../../test/factories/productAdminFactories';
import { launchSignedIn, pressControl } from '../../../../test/renderApp';

const ASSIGNMENT_ROUTE = 'POST /price-lists/:id/customers';
const HOTELS_LIST = { ...STANDARD_LIST, id: 'list-hotels', name: 'Hotels' };
const CUSTOMERS = [
  { id: 'anchor', name: 'The Anchor', priceListId: STANDARD_LIST.id },
  { id: 'grand', name: 'Grand Hotel', priceListId: HOTELS_LIST.id },
];

async function openStandardCustomers() {
  const api = createProductAdminApi();
  api.setHandler('GET /price-lists', () => ({
    items: [HOTELS_LIST, STANDARD_LIST],
  }));
  api.setHandler('GET /customers', () => ({ items: CUSTOMERS }));
  api.setHandler(ASSIGNMENT_ROUTE, () => undefined);
  await launchSignedIn(api);
  await pressControl('Admin');
  await pressControl(/^Price lists/);
  await pressControl(/^Standard,/);
  await pressControl('1 customer');
  return api;
}

it('moves a customer from another list to this one', async () => {
  const api = await openStandardCustomers();
  await pressControl('On other lists');
  await pressControl(/^Grand Hotel/);

  await pressControl('Move 1 customer to this list');

  expect(api.getRequests(ASSIGNMENT_ROUTE)).toMatchObject([
    { params: { id: STANDARD_LIST.id }, body: { customerIds: ['grand'] } },
  ]);
});

it('moves a customer from this list to a chosen one', async () => {
  const api = await openStandardCustomers();
  await pressControl(/^The Anchor/);
  await pressControl('Move 1 customer to another list');

  await pressControl('Hotels');

  expect(api.getRequests(ASSIGNMENT_ROUTE)).toMatchObject([
    { params: { id: HOTELS_LIST.id }, body: { customerIds: ['anchor'] } },
  ]);
});
