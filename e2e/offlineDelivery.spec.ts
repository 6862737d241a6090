import { expect } from '@playwright/test';
import {
  expectText,
  fillField,
  pressButton,
  signIn,
} from './support/appActions';
import { test } from './support/fixtures';
import { pinSupplierDay, queryDatabase } from './support/supplierDay';

const COMMENT = 'One broken in the van.';

test('acceptance 9: a stop completed offline reaches the server once, with the shortage', async ({
  page,
  context,
  backend,
}) => {
  await pinSupplierDay(backend);
  await signIn(page, 'driver@harbour.example');
  await pressButton(page, 'Start run');
  await pressButton(page, 'Open stop');
  await pressButton(page, 'Complete');
  await expectText(page, 'Stop 2 of 8');
  await expect(page.getByText(/\d to send/)).toHaveCount(0);
  await context.setOffline(true);

  await pressButton(page, 'Open stop');
  await page
    .getByRole('button', { name: /^Decrease/ })
    .first()
    .click();
  await fillField(page, 'Comment', COMMENT);
  await pressButton(page, 'Complete');

  await expectText(page, 'Stop 3 of 8');
  await expectText(page, '1 to send');

  await context.setOffline(false);

  await expect(page.getByText(/\d to send/)).toHaveCount(0);
  // One row means one delivered event and one short line.
  const rows = await queryDatabase(backend, database =>
    database
      .selectFrom('runStops')
      .innerJoin('orderEvents', 'orderEvents.orderId', 'runStops.orderId')
      .innerJoin('orderLines', 'orderLines.orderId', 'runStops.orderId')
      .select(eb => [
        'sequence',
        'status',
        eb('approvedQty', '-', eb.ref('deliveredQty')).as('shortQty'),
      ])
      .where('comment', '=', COMMENT)
      .where('kind', '=', 'delivered')
      .whereRef('deliveredQty', '<', 'approvedQty')
      .execute(),
  );
  expect(rows).toEqual([{ sequence: 2, status: 'delivered', shortQty: 1 }]);
});
