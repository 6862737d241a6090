import { screen } from '@testing-library/react-native';
import {
  createProductAdminApi,
  MILK,
  SALMON,
  STANDARD_LIST,
} from '../../../../test/factories/productAdminFactories';
import type { FakeApi } from '../../../../test/fakeApi/createFakeApi';
import {
  enterText,
  launchSignedIn,
  pressControl,
} from '../../../../test/renderApp';

const PRICES_ROUTE = 'POST /price-lists/:id/prices';

async function openPriceList(priceList = STANDARD_LIST) {
  const api = createProductAdminApi({ priceList });
  api.setHandler(PRICES_ROUTE, () => priceList);
  const device = await launchSignedIn(api);
  await pressControl('Admin');
  await pressControl(/^Price lists/);
  await pressControl(/^Standard,/);
  return { api, device };
}

function getSavedPrices(api: FakeApi) {
  return api.getRequests(PRICES_ROUTE).flatMap(({ body }) => body.prices);
}

async function previewPercentage(direction: string, percentage: string) {
  await pressControl('Raise or lower');
  await pressControl(direction);
  await enterText('Percentage', percentage);
  await pressControl(/^Preview/);
}

describe('editing in place', () => {
  it.each([
    ['1.75', 175],
    ['0', 0],
    ['', null],
  ])('saves only the price changed to "%s"', async (text, unitPriceMinor) => {
    const { api } = await openPriceList();
    await enterText('Price of Whole milk', text);

    await pressControl('Save 1 price');

    expect(getSavedPrices(api)).toEqual([
      { productId: MILK.id, unitPriceMinor },
    ]);
  });

  it('names an invalid price instead of saving', async () => {
    const { api } = await openPriceList();
    await enterText('Price of Whole milk', '1.755');

    await pressControl('Save 1 price');

    expect(
      screen.getByText('Correct the price of Whole milk.'),
    ).toBeOnTheScreen();
    expect(getSavedPrices(api)).toEqual([]);
  });

  it('keeps a typed price when the save fails', async () => {
    const { api } = await openPriceList();
    await enterText('Price of Whole milk', '1.75');
    api.mode = 'unreachable';

    await pressControl('Save 1 price');

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Price of Whole milk')).toHaveDisplayValue(
      '1.75',
    );
  });

  it('keeps a product under Unpriced while its first price is typed', async () => {
    await openPriceList({
      ...STANDARD_LIST,
      priceMinorByProductId: { [MILK.id]: 168 },
    });
    await pressControl(/^Unpriced/);

    await enterText('Price of Salmon side', '15');

    expect(screen.getByLabelText(/^Price of/)).toHaveDisplayValue('15');
  });
});

describe('percentage', () => {
  it('previews raised prices without saving', async () => {
    const { api } = await openPriceList();

    await previewPercentage('Raise', '5');

    expect(screen.getByLabelText('Price of Whole milk')).toHaveDisplayValue(
      '1.76',
    );
    expect(screen.getByText('was £1.68')).toBeOnTheScreen();
    expect(getSavedPrices(api)).toEqual([]);
  });

  it('lowers only the chosen category', async () => {
    const { api } = await openPriceList();
    await pressControl('Fish');
    await previewPercentage('Lower', '10');

    await pressControl('Save 1 price');

    expect(getSavedPrices(api)).toEqual([
      { productId: SALMON.id, unitPriceMinor: 1395 },
    ]);
  });

  it('leaves an unpriced product without a price', async () => {
    await openPriceList({
      ...STANDARD_LIST,
      priceMinorByProductId: { [MILK.id]: 168 },
    });

    await previewPercentage('Raise', '5');

    expect(screen.getByLabelText('Price of Salmon side')).toHaveDisplayValue(
      '',
    );
  });

  it('rejects lowering by 100 percent', async () => {
    await openPriceList();

    await previewPercentage('Lower', '100');

    expect(screen.getByText(/^Enter a percentage/)).toBeOnTheScreen();
  });
});

describe('options', () => {
  it('copies the list under a new name', async () => {
    const { api } = await openPriceList();
    api.setHandler('POST /price-lists', () => STANDARD_LIST);
    await pressControl('Price list options');
    await pressControl('Make a copy');
    await enterText('Price list name', 'Hotels');

    await pressControl('Create copy');

    expect(api.getRequests('POST /price-lists')[0].body).toEqual({
      name: 'Hotels',
      copyFromId: STANDARD_LIST.id,
    });
  });

  it('renames the list', async () => {
    const { api } = await openPriceList();
    api.setHandler('PUT /price-lists/:id', () => STANDARD_LIST);
    await pressControl('Price list options');
    await pressControl('Rename');
    await enterText('Price list name', 'Trade');

    await pressControl('Save name');

    expect(api.getRequests('PUT /price-lists/:id')[0].body).toEqual({
      name: 'Trade',
    });
  });

  it('shares the CSV export', async () => {
    const { device } = await openPriceList();
    await pressControl('Price list options');

    await pressControl(/^Export as CSV/);

    expect(device.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'Standard-prices.csv' }),
    );
  });

  it('explains why a list with customers cannot be deleted', async () => {
    await openPriceList();
    await pressControl('Price list options');

    await pressControl('Delete');

    expect(screen.getByText(/^Move this list’s customers/)).toBeOnTheScreen();
  });
});
