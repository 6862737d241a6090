import {
  discardChanges,
  expectText,
  fillField,
  openAdmin,
  pressButton,
  pressFirstButton,
} from './support/actions';
import { test } from './support/fixtures';

test('products', async ({ page, recorder }) => {
  await openAdmin(page);
  await recorder.captureQueryStates('products', () =>
    pressButton(page, /^Products/),
  );
  await recorder.captureEmptyState('products', '/products');
  await fillField(page, 'Search by name or SKU', 'zzz');
  await expectText(page, 'No matching products');
  await recorder.captureState('products-no-results');

  await fillField(page, 'Search by name or SKU', 'salmon');
  await recorder.captureQueryStates('product', () =>
    pressButton(page, /^Salmon side/),
  );
  await recorder.captureState(
    'product-prices',
    page.getByText('Prices', { exact: true }),
  );
  await recorder.captureState('product-end', page.getByRole('switch'));
  await fillField(page, 'Name', '');
  await pressButton(page, 'Save product');
  await recorder.captureState('product-field-errors');
  await fillField(page, 'Name', 'Salmon side, skin on');
  await recorder.captureSavingStates('product', () =>
    pressButton(page, 'Save product'),
  );
  await discardChanges(page);
  await pressButton(page, 'Add product');
  await recorder.captureState('product-new');
});

test('categories', async ({ page, recorder }) => {
  await openAdmin(page);
  await recorder.captureQueryStates('categories', () =>
    pressButton(page, /^Categories/),
  );
  await recorder.captureEmptyState('categories', '/categories');
  await pressButton(page, 'Reorder');
  await recorder.captureState('categories-reorder');
  await pressButton(page, 'Cancel');
  await pressFirstButton(page, /^Meat/);
  await recorder.captureState('category');
});

test('price lists', async ({ page, recorder }) => {
  await openAdmin(page);
  await recorder.captureQueryStates('price-lists', () =>
    pressButton(page, /^Price lists/),
  );
  await recorder.captureEmptyState('price-lists', '/price-lists');
  await recorder.captureDialog('price-lists-new-dialog', 'Add price list');
  await recorder.captureQueryStates('price-list', () =>
    pressFirstButton(page, /customers · /),
  );
  await recorder.captureDialog('price-list-menu-sheet', 'Price list options');
  await pressButton(page, /^\d+\scustomers$/);
  await page.getByRole('checkbox').first().click();
  await recorder.captureState('price-list-customers');
  await pressButton(page, 'Back');

  await pressButton(page, 'Raise or lower');
  await fillField(page, 'Percentage', '5');
  await recorder.captureState('price-list-percentage-dialog');
  await pressButton(page, /^Preview/);
  await recorder.captureState('price-list-draft');
  await recorder.captureSavingStates('price-list', () =>
    pressButton(page, /^Save \d/),
  );
});

test('offers', async ({ page, recorder }) => {
  await openAdmin(page);
  await recorder.captureQueryStates('offers', () =>
    pressButton(page, /^Offers/),
  );
  await recorder.captureEmptyState('offers', '/offers');
  await recorder.captureQueryStates('offer', () => pressFirstButton(page, /£/));
  await recorder.captureState('offer-end', page.getByLabel('Delete offer'));
  await pressButton(page, 'Back');
  await pressButton(page, 'Add offer');
  await pressButton(page, 'Save offer');
  await recorder.captureState('offer-new-field-errors');
  await recorder.captureDialog('offer-product-dialog', /^Product:/);
  await pressButton(page, 'Back');
  await fillField(page, 'Search offers by product', 'zzz');
  await expectText(page, 'No matching offers');
  await recorder.captureState('offers-no-results');
});
