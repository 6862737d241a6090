import {
  expectText,
  fillField,
  openTab,
  pressButton,
  signIn,
} from './support/appActions';
import { test } from './support/fixtures';

test('places an order, then adds a second basket to it', async ({ page }) => {
  await signIn(page, 'chef@anchor.example');
  await fillField(page, /^Search \d+ products$/, 'oil virgn');
  await pressButton(page, 'Add Extra virgin olive oil');
  await pressButton(page, 'Increase Extra virgin olive oil');
  await pressButton(page, 'View basket');
  await pressButton(page, 'Place order');
  await expectText(page, 'Order placed');
  await pressButton(page, 'Done');

  await fillField(page, /^Search \d+ products$/, 'lemons');
  await pressButton(page, 'Add Lemons');
  await pressButton(page, 'View basket');
  await pressButton(page, 'Add to order');
  await pressButton(page, 'Add basket to order');
  await pressButton(page, 'Save');

  await openTab(page, 'Orders');
  await expectText(page, /^Order \d+ · 2\sproducts$/);
});
