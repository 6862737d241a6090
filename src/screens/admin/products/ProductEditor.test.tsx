import { screen } from '@testing-library/react-native';
import {
  createProductAdminApi,
  MILK,
  STANDARD_LIST,
} from '../../../../test/factories/productAdminFactories';
import type { FakeApi } from '../../../../test/fakeApi/createFakeApi';
import { FakeApiError } from '../../../../test/fakeApi/FakeApiServer';
import {
  enterText,
  launchSignedIn,
  pressControl,
  resizeWindow,
  triggerRefetch,
  TABLET_SIZE,
} from '../../../../test/renderApp';
import type { DeviceServices } from '../../../device/DeviceServices';

async function openForm(controlLabel: string | RegExp, product = MILK) {
  const api = createProductAdminApi({ products: [product] });
  api.setHandler('POST /products', () => product);
  api.setHandler('PUT /products/:id', () => product);
  const device = await launchSignedIn(api);
  await pressControl('Admin');
  await pressControl(/^Products/);
  await pressControl(controlLabel);
  return { api, device };
}

async function submitUpdate(api: FakeApi) {
  await pressControl('Save product');
  return api.getRequests('PUT /products/:id').at(-1)?.body;
}

function setPickedPhoto({ pickers }: DeviceServices, sizeBytes: number) {
  jest.mocked(pickers.pickPhoto).mockResolvedValue({
    name: 'photo.jpg',
    sizeBytes,
    readBase64: async () => 'cGhvdG8=',
  });
}

it('creates a weighed product with its price', async () => {
  const { api } = await openForm('Add product');
  await enterText('Name', 'Salmon side');
  await enterText('SKU', '0042');
  await pressControl('Weighed');
  await enterText('Typical weight', '1,4');
  await enterText('Standard price', '15.50');

  await pressControl('Save product');

  expect(api.getRequests('POST /products')[0].body).toMatchObject({
    name: 'Salmon side',
    sku: '0042',
    soldByWeight: true,
    nominalWeightKg: 1.4,
    prices: [{ priceListId: STANDARD_LIST.id, unitPriceMinor: 1550 }],
  });
});

it.each([
  ['Loose', { unit: 'kg', soldByWeight: true, nominalWeightKg: 1 }],
  ['Not stated', { allergens: null }],
  ['None', { allergens: [] }],
  [/^Active,/, { active: false }],
])('saves the choice %s as %o', async (label, expected) => {
  const { api } = await openForm(/^Whole milk/, {
    ...MILK,
    allergens: ['milk'],
  });

  await pressControl(label);

  expect(await submitUpdate(api)).toMatchObject(expected);
});

it('saves the chosen allergens', async () => {
  const { api } = await openForm(/^Whole milk/);

  await pressControl('Contains');
  await pressControl('Milk');

  expect(await submitUpdate(api)).toMatchObject({ allergens: ['milk'] });
});

it.each([
  ['Weighed', 'Enter a weight such as 1.4.'],
  ['Contains', 'Choose at least one allergen, or choose None.'],
])('requires the details of the choice %s', async (label, expectedMessage) => {
  await openForm(/^Whole milk/);
  await pressControl(label);

  await pressControl('Save product');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('sends no price that is unchanged', async () => {
  const { api } = await openForm(/^Whole milk/);

  await enterText('Name', 'Skimmed milk');

  expect(await submitUpdate(api)).toMatchObject({ prices: [] });
});

it('keeps the typed SKU when another product has it', async () => {
  const { api } = await openForm(/^Whole milk/);
  api.setHandler('PUT /products/:id', () => {
    throw new FakeApiError(409, 'SKU_TAKEN');
  });
  await enterText('SKU', 'FI-001');

  await pressControl('Save product');

  expect(
    screen.getByText('Another product already has that SKU.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('SKU')).toHaveDisplayValue('FI-001');
});

it('applies a refetch only to the fields that were not edited', async () => {
  const { api, device } = await openForm(/^Whole milk/);
  await enterText('Name', 'Skimmed milk');
  api.setHandler('GET /products/:id', () => ({
    ...MILK,
    name: 'Organic milk',
    sku: 'DA-002',
  }));

  await triggerRefetch(api, device);

  expect(await submitUpdate(api)).toMatchObject({
    name: 'Skimmed milk',
    sku: 'DA-002',
  });
});

it('sends no stale price of a list that was not edited', async () => {
  const { api, device } = await openForm(/^Whole milk/);
  const hotelsList = { ...STANDARD_LIST, id: 'list-hotels', name: 'Hotels' };
  api.setHandler('GET /price-lists', () => ({
    items: [hotelsList, STANDARD_LIST],
  }));
  await triggerRefetch(api, device);
  await enterText('Hotels price', '1.50');
  api.setHandler('GET /products/:id', () => ({ ...MILK, prices: [] }));

  await triggerRefetch(api, device);

  expect(await submitUpdate(api)).toMatchObject({
    prices: [{ priceListId: hotelsList.id }],
  });
});

it('asks before leaving unsaved edits', async () => {
  await openForm(/^Whole milk/);
  await enterText('Name', 'Skimmed milk');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves an unedited form without asking', async () => {
  await openForm(/^Whole milk/);

  await pressControl('Back');

  expect(screen.queryByText('Edit product')).toBeNull();
});

it('keeps a saved product open beside the list on a tablet', async () => {
  await openForm(/^Whole milk/);
  await resizeWindow(TABLET_SIZE);

  await pressControl('Save product');

  expect(screen.getByText('Edit product')).toBeOnTheScreen();
});

describe('photo', () => {
  it('uploads a picked photo with the product', async () => {
    const { api, device } = await openForm(/^Whole milk/);
    setPickedPhoto(device, 5);

    await pressControl('Take photo');

    expect(await submitUpdate(api)).toMatchObject({ photoBase64: 'cGhvdG8=' });
  });

  it('removes the stored photo', async () => {
    const { api } = await openForm(/^Whole milk/, {
      ...MILK,
      photoStoragePath: 'product-photos/1.webp',
    });

    await pressControl('Remove photo');

    expect(await submitUpdate(api)).toMatchObject({ photoBase64: null });
  });

  it('rejects a photo over 10 MB', async () => {
    const { device } = await openForm(/^Whole milk/);
    setPickedPhoto(device, 11 * 1024 * 1024);

    await pressControl('Choose photo');

    expect(screen.getByText(/That photo is over 10 MB/)).toBeOnTheScreen();
  });

  it('reports a camera that does not open', async () => {
    const { device } = await openForm(/^Whole milk/);
    device.pickers.pickPhoto.mockRejectedValue(new Error('Permission denied'));

    await pressControl('Take photo');

    expect(screen.getByText(/The camera didn’t open/)).toBeOnTheScreen();
  });
});
