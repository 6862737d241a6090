import {
  expectText,
  fillField,
  openAdmin,
  pressButton,
  pressFirstButton,
} from './support/actions';
import { test } from './support/fixtures';

test('products', async ({ page, recorder }) => {
  await openAdmin(page);
  await recorder.captureQueryStates('products', /^Products/);
  await recorder.captureEmptyState('products', '/products');
  await fillField(page, 'Search by name or SKU', 'zzz');
  await expectText(page, 'No matching products');
  await recorder.captureState('products-no-results');

  await fillField(page, 'Search by name or SKU', 'salmon');
  await recorder.captureQueryStates('product', /^Salmon side/);
  await recorder.captureState(
    'product-prices',
    page.getByText('Prices', { exact: true }),
  );
  await recorder.captureState('product-end', page.getByRole('switch'));
  await fillField(page, 'Name', '');
  await pressButton(page, 'Save product');
  await recorder.captureState('product-field-errors');
  await fillField(page, 'Name', 'Salmon side, skin on');
  await recorder.captureSavingStates('product', 'Save product', 'SKU_TAKEN');
  await recorder.captureToast('product-saved', 'Save product', 'Product saved');
  await pressButton(page, 'Add product');
  await recorder.captureState('product-new');
  await recorder.captureDialog('product-category-dialog', /^Category:/);
  await recorder.captureDialog('product-new-category-dialog', 'New category');
});

test('categories', async ({ page, recorder }) => {
  await openAdmin(page);
  await recorder.captureQueryStates('categories', /^Categories/);
  await recorder.captureEmptyState('categories', '/categories');
  await pressButton(page, 'Reorder');
  await recorder.captureState('categories-reorder');
  await recorder.captureSavingStates('categories-reorder', 'Save order');
  await pressButton(page, 'Cancel');
  await pressFirstButton(page, /^Meat/);
  await recorder.captureState('category');
  await recorder.captureDialog('category-delete-dialog', 'Delete category');
  await recorder.captureSavingStates('category', 'Save category', 'NAME_TAKEN');
});
