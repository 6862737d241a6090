import { screen } from '@testing-library/react-native';
import { createProductAdminApi } from '../../../test/factories/productAdminFactories';
import {
  enterText,
  launchSignedIn,
  PHONE_SIZE,
  pressControl,
  resizeWindow,
  TABLET_SIZE,
} from '../../../test/renderApp';

const NEW_CATEGORY_PATH = [/^Products/, 'Categories', 'Add category'];

async function openAdminForm(path: (string | RegExp)[], size = TABLET_SIZE) {
  const api = createProductAdminApi();
  api.setHandler('GET /customers', () => ({ items: [] }));
  api.setHandler('GET /offers', () => ({ items: [] }));
  await launchSignedIn(api);
  await resizeWindow(size);
  for (const label of ['Admin', ...path]) {
    await pressControl(label);
  }
}

it.each([
  ['product', [/^Products/, 'Add product']],
  ['category', NEW_CATEGORY_PATH],
  ['offer', [/^Offers/, 'Add offer']],
  ['customer', [/^Customers$/, 'New customer']],
])('closes the pane of a new %s on Cancel', async (noun, path) => {
  await openAdminForm(path);

  await pressControl('Cancel');

  expect(screen.queryByText(`Save ${noun}`)).not.toBeOnTheScreen();
});

it('asks before Cancel discards typed text', async () => {
  await openAdminForm(NEW_CATEGORY_PATH);
  await enterText('Category name', 'Bread');

  await pressControl('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('omits Cancel in a narrow window, where the pane has Back', async () => {
  await openAdminForm(NEW_CATEGORY_PATH, PHONE_SIZE);

  expect(screen.queryByText('Cancel')).not.toBeOnTheScreen();
});
