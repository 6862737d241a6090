import { screen } from '@testing-library/react-native';
import {
  createProductAdminApi,
  DAIRY,
  FISH,
} from '../../../../test/factories/productAdminFactories';
import { FakeApiError } from '../../../../test/fakeApi/FakeApiServer';
import {
  enterText,
  launchSignedIn,
  pressControl,
} from '../../../../test/renderApp';

async function openCategories() {
  const api = createProductAdminApi();
  await launchSignedIn(api);
  await pressControl('Admin');
  await pressControl(/^Products/);
  await pressControl('Categories');
  return api;
}

it('creates a category with the chosen icon', async () => {
  const api = await openCategories();
  api.setHandler('POST /categories', () => DAIRY);
  await pressControl('Add category');
  await enterText('Category name', 'Bread');
  await pressControl('Bakery icon');

  await pressControl('Save category');

  expect(api.getRequests('POST /categories')[0].body).toEqual({
    name: 'Bread',
    icon: 'bakery',
  });
});

it('reports a name that is taken', async () => {
  const api = await openCategories();
  api.setHandler('PUT /categories/:id', () => {
    throw new FakeApiError(409, 'NAME_TAKEN');
  });
  await pressControl(/^Dairy,/);
  await enterText('Category name', 'Fish');

  await pressControl('Save category');

  expect(screen.getByText('That name is already in use.')).toBeOnTheScreen();
});

it('saves a new order', async () => {
  const api = await openCategories();
  api.setHandler('PUT /categories/order', () => ({ items: [FISH, DAIRY] }));
  await pressControl('Reorder');
  await pressControl('Move Fish up');

  await pressControl('Save order');

  expect(api.getRequests('PUT /categories/order')[0].body).toEqual({
    categoryIds: [FISH.id, DAIRY.id],
  });
});

it('deletes a category after confirmation', async () => {
  const api = await openCategories();
  api.setHandler('DELETE /categories/:id', () => undefined);
  await pressControl(/^Dairy,/);

  await pressControl('Delete category');
  await pressControl('Delete');

  expect(api.getRequests('DELETE /categories/:id')).toMatchObject([
    { params: { id: DAIRY.id } },
  ]);
});
