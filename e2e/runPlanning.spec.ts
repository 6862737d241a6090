import { expect, type Page } from '@playwright/test';
import { pressButton, signIn } from './support/appActions';
import { test } from './support/fixtures';
import { pinSupplierDay } from './support/supplierDay';

/** From the right edge of a stop's button to the centre of its drag handle. */
const HANDLE_OFFSET = 24;

function getStops(page: Page) {
  return page.getByRole('button', { name: /^Stop \d+,/ });
}

async function openRun(page: Page) {
  await pressButton(page, 'Runs');
  await pressButton(page, /^Harbour run/);
  await getStops(page).first().hover();
}

async function listOrderNumbers(page: Page) {
  const labels = await getStops(page).evaluateAll(stops =>
    stops.map(stop => stop.getAttribute('aria-label')),
  );
  // The grid positions its items with transforms, so only "Stop n" gives their sequence.
  return labels.sort().map(label => label.match(/Order (\d+)/)[1]);
}

async function dragStop(page: Page, fromIndex: number, toIndex: number) {
  const source = await getStops(page).nth(fromIndex).boundingBox();
  const target = await getStops(page).nth(toIndex).boundingBox();
  const handleX = source.x + source.width + HANDLE_OFFSET;
  await page.mouse.move(handleX, source.y + source.height / 2);
  await page.mouse.down();
  await page.mouse.move(handleX, target.y + target.height / 2, { steps: 60 });
  await page.mouse.up();
}

test('a stop dragged by its handle keeps its new position after a restart', async ({
  page,
  backend,
}) => {
  await pinSupplierDay(backend);
  await signIn(page, 'staff@harbour.example');
  await openRun(page);
  const [first, second, third, ...others] = await listOrderNumbers(page);
  const saveResponse = page.waitForResponse(
    response => response.request().method() === 'PUT',
  );

  await dragStop(page, 0, 2);
  await saveResponse;
  await page.reload();
  await openRun(page);

  await expect
    .poll(() => listOrderNumbers(page))
    .toEqual([second, third, first, ...others]);
});
