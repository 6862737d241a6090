import { createTestCategory } from '../support/product-admin-factories.js';
import { createTestProduct } from '../support/product-factories.js';
import {
  createTestTenant,
  type TestTenant,
} from '../support/tenant-factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let tenant: TestTenant;

beforeEach(async () => {
  tenant = await createTestTenant(server);
});

async function listCategoryNames() {
  const { body } = await tenant.staff.get('/categories');
  return body.items.map(category => category.name);
}

it('lists a new category last', async () => {
  await createTestCategory(tenant, 'Meat');

  await createTestCategory(tenant, 'Bakery');

  expect(await listCategoryNames()).toEqual(['Meat', 'Bakery']);
});

it('counts the products of a category', async () => {
  const { id: categoryId } = await createTestCategory(tenant);
  await createTestProduct(tenant, { categoryId });
  await createTestProduct(tenant);

  const { body } = await tenant.staff.get('/categories');

  expect(body.items).toMatchObject([{ productCount: 1 }]);
});

it('changes the name and icon', async () => {
  const { id } = await createTestCategory(tenant);

  const { body } = await tenant.staff.put(`/categories/${id}`, {
    name: 'Eggs',
    icon: 'eggs',
  });

  expect(body).toMatchObject({ id, name: 'Eggs', icon: 'eggs' });
});

it('returns 409 for a name that differs from another only in case', async () => {
  await createTestCategory(tenant, 'Dairy');

  const { body } = await tenant.staff.post('/categories', {
    name: 'DAIRY',
    icon: 'dairy',
  });

  expect(body).toMatchObject({ statusCode: 409, code: 'NAME_TAKEN' });
});

it('saves a new order, with unlisted categories last', async () => {
  await createTestCategory(tenant, 'Bakery');
  const fish = await createTestCategory(tenant, 'Fish');
  const meat = await createTestCategory(tenant, 'Meat');

  await tenant.staff.put('/categories/order', {
    categoryIds: [meat.id, fish.id],
  });

  expect(await listCategoryNames()).toEqual(['Meat', 'Fish', 'Bakery']);
});

it('keeps the products of a deleted category', async () => {
  const { id: categoryId } = await createTestCategory(tenant);
  const product = await createTestProduct(tenant, { categoryId });

  await tenant.staff.delete(`/categories/${categoryId}`);

  const { body } = await tenant.staff.get(`/products/${product.id}`);
  expect(body).toMatchObject({ categoryId: null, categoryIcon: 'other' });
});
