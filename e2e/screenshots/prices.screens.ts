import {
  discardChanges,
  expectText,
  fillField,
  openAdmin,
  pressButton,
  pressFirstButton,
  selectRadio,
} from './support/actions';
import { test } from './support/fixtures';

test('price lists', async ({ page, recorder }) => {
  await openAdmin(page);
  await recorder.captureQueryStates('price-lists', /^Price lists/);
  await recorder.captureEmptyState('price-lists', '/price-lists');
  await recorder.captureQueryStates('price-list', () =>
    pressFirstButton(page, /customers · /),
  );
  await selectRadio(page, /^Unpriced/);
  await recorder.captureState('price-list-unpriced');
  await selectRadio(page, 'All');

  await pressButton(page, 'Raise or lower');
  await fillField(page, 'Percentage', '5');
  await recorder.captureState('price-list-percentage-dialog');
  await pressButton(page, /^Preview/);
  await recorder.captureState('price-list-draft');
  await recorder.captureSavingStates('price-list', /^Save \d/);
  await recorder.captureToast('price-list-saved', /^Save \d/, 'prices saved');
  await page
    .getByLabel(/^Price (of|for) /)
    .first()
    .fill('1.234');
  await pressButton(page, /^Save \d/);
  await recorder.captureState('price-list-field-errors');
});

test('price list options', async ({ page, recorder }) => {
  async function chooseOption(name: string) {
    await pressButton(page, 'Price list options');
    await pressButton(page, name);
    await page.getByText('Export as CSV').waitFor({ state: 'detached' });
  }

  await openAdmin(page);
  await pressButton(page, /^Price lists/);
  await pressFirstButton(page, /customers · /);
  await recorder.captureDialog('price-list-menu-sheet', 'Price list options');
  await recorder.captureDialog('price-list-rename-dialog', () =>
    chooseOption('Rename'),
  );
  await recorder.captureDialog('price-list-copy-dialog', () =>
    chooseOption('Make a copy'),
  );
  await chooseOption('Delete');
  await recorder.captureState('price-list-in-use');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add price list');
  await recorder.captureState('price-lists-new-dialog');
  await fillField(page, 'Price list name', 'Schools');
  await recorder.captureSavingStates(
    'price-lists-new-dialog',
    'Create price list',
    'NAME_TAKEN',
  );
  await pressButton(page, 'Create price list');
  await recorder.captureDialog('price-list-delete-dialog', () =>
    chooseOption('Delete'),
  );
});

test('price list customers', async ({ page, recorder }) => {
  await openAdmin(page);
  await pressButton(page, /^Price lists/);
  await pressFirstButton(page, /customers · /);
  await pressButton(page, /^\d+\scustomers$/);
  await fillField(page, 'Search customers', 'zzz');
  await recorder.captureState('price-list-customers-no-results');
  await pressButton(page, 'Clear search');
  await page.getByRole('checkbox').first().click();
  await recorder.captureState('price-list-customers');
  await recorder.captureDialog('price-list-customers-move-dialog', /^Move 1/);
  await selectRadio(page, 'On other lists');
  await page.getByRole('checkbox').first().click();
  await recorder.captureSavingStates('price-list-customers', /^Move 1/);
});

test('offers', async ({ page, recorder }) => {
  await openAdmin(page);
  await recorder.captureQueryStates('offers', /^Offers/);
  await recorder.captureEmptyState('offers', '/offers');
  await recorder.captureQueryStates('offer', () => pressFirstButton(page, /£/));
  await recorder.captureState('offer-end', page.getByLabel('Delete offer'));
  await recorder.captureDialog('offer-delete-dialog', 'Delete offer');
  await recorder.captureSavingStates('offer', 'Save offer', 'RECORD_CHANGED');
  await fillField(page, 'Offer price', '99');
  await recorder.captureDialog('offer-higher-price-dialog', 'Save offer');
  await selectRadio(page, 'Only some');
  await recorder.captureDialog('offer-customers-dialog', /^Customers:/);
  await discardChanges(page);
  await pressButton(page, 'Add offer');
  await pressButton(page, 'Save offer');
  await recorder.captureState('offer-new-field-errors');
  await recorder.captureDialog('offer-product-dialog', /^Product:/);
  await pressButton(page, 'Back');
  await fillField(page, 'Search offers by product', 'zzz');
  await expectText(page, 'No matching offers');
  await recorder.captureState('offers-no-results');
});
