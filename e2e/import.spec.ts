import { expectText, openTab, pressButton, signIn } from './support/appActions';
import { test } from './support/fixtures';

test('imports a product from a CSV file that Excel saved', async ({ page }) => {
  const csv = 'Spring prices\r\nCode;Item;Price\r\n0901;Café filters;£4.50\r\n';
  page.on('filechooser', chooser =>
    chooser.setFiles({
      name: 'prices.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(csv, 'latin1'),
    }),
  );
  await signIn(page, 'staff@mendip.example');
  await openTab(page, 'Admin');
  await pressButton(page, /^Import products/);

  await pressButton(page, 'Choose a file');
  await pressButton(page, 'Preview');
  await pressButton(page, 'Import 1 product');
  await pressButton(page, 'View products');

  await expectText(page, 'Café filters');
});
