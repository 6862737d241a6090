import { screen } from '@testing-library/react-native';
import { createProductAdminApi } from '../../../test/factories/productAdminFactories';
import { FakeApiError } from '../../../test/fakeApi/FakeApiServer';
import {
  advanceTime,
  enterText,
  launchSignedIn,
  PHONE_SIZE,
  pressControl,
  resizeWindow,
  setOnline,
  TABLET_SIZE,
} from '../../../test/renderApp';
import { openOrderReview } from '../../../test/staffActions';
import { swipeFromEdge } from '../../../test/swipeFromEdge';

const PROMPT = 'Choose a product';
const MINUTE_MS = 60_000;

async function openProducts(
  size: typeof PHONE_SIZE,
  api = createProductAdminApi(),
) {
  const device = await launchSignedIn(api);
  await resizeWindow(size);
  await pressControl('Admin');
  await pressControl(/^Products/);
  return { api, device };
}

describe('the prompt of a wide window', () => {
  it('is shown beside a list with items', async () => {
    await openProducts(TABLET_SIZE);

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });

  it('is not shown beside an empty list', async () => {
    const api = createProductAdminApi();
    api.setHandler('GET /products', () => ({ items: [] }));

    await openProducts(TABLET_SIZE, api);

    expect(screen.getByText('No products yet')).toBeOnTheScreen();
    expect(screen.queryByText(PROMPT)).not.toBeOnTheScreen();
  });

  it.each([
    [403, 'No access'],
    [500, 'That didn’t load'],
  ])(
    'is not shown beside a list that failed with %i',
    async (status, title) => {
      const api = createProductAdminApi();
      api.setHandler('GET /products', () => {
        throw new FakeApiError(status);
      });

      await openProducts(TABLET_SIZE, api);

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(screen.queryByText(PROMPT)).not.toBeOnTheScreen();
    },
  );

  it('is not shown beside a search without matches', async () => {
    await openProducts(TABLET_SIZE);

    await enterText(/^Search/, 'zzzz');

    expect(screen.queryByText(PROMPT)).not.toBeOnTheScreen();
  });
});

describe('the offline notice', () => {
  it('is shown once for two panes, with the age of the older data', async () => {
    const { api, device } = await openProducts(TABLET_SIZE);
    await advanceTime(5 * MINUTE_MS);
    await pressControl('Add product');

    await setOnline(api, device, false);

    expect(screen.getByText(/^Offline/)).toHaveTextContent(
      'Offline. Updated 5 minutes ago.',
    );
  });

  it('is shown in a detail that covers its list', async () => {
    const { api, device } = await openOrderReview({});

    await setOnline(api, device, false);

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  });

  it('refetches the detail pane on Retry', async () => {
    const { api, device } = await openOrderReview({});
    await resizeWindow(TABLET_SIZE);
    await setOnline(api, device, false);
    api.mode = 'normal';
    const requestCount = api.getRequests('GET /orders/:id').length;

    await pressControl('Retry');

    expect(api.getRequests('GET /orders/:id')).toHaveLength(requestCount + 1);
  });
});

describe('a swipe from the edge', () => {
  it('closes a detail that covers its list', async () => {
    await openProducts(PHONE_SIZE);
    await pressControl('Add product');

    await swipeFromEdge(250);

    expect(screen.queryByText('New product')).not.toBeOnTheScreen();
  });

  it('keeps the detail when it ends before the middle of the window', async () => {
    await openProducts(PHONE_SIZE);
    await pressControl('Add product');

    await swipeFromEdge(100);

    expect(screen.getByText('New product')).toBeOnTheScreen();
  });

  it('asks before it discards unsaved edits', async () => {
    await openProducts(PHONE_SIZE);
    await pressControl('Add product');
    await enterText('Name', 'Hake');

    await swipeFromEdge(250);
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hake');
  });
});
