import { screen } from '@testing-library/react-native';
import {
  createProductAdminApi,
  MILK,
  SALMON,
} from '../../../../test/factories/productAdminFactories';
import { createFakeDevice } from '../../../../test/fakeDevice/createFakeDevice';
import {
  advanceTime,
  enterText,
  launchSignedIn,
  pressControl,
  setOnline,
} from '../../../../test/renderApp';
import type { Product } from '../../../api/api.generated';

const MILK_WITH_PHOTO = { ...MILK, photoStoragePath: 'product-photos/1.webp' };

async function openProducts(products: Product[], device = createFakeDevice()) {
  const api = createProductAdminApi({ products });
  await launchSignedIn(api, device);
  await pressControl('Admin');
  await pressControl(/^Products/);
  await advanceTime(100);
  return { api, device };
}

it('searches by SKU', async () => {
  await openProducts([MILK, SALMON]);

  await enterText('Search by name or SKU', 'fi-001');

  expect(screen.getByText('Salmon side')).toBeOnTheScreen();
  expect(screen.queryByText('Whole milk')).toBeNull();
});

it.each(['Fish', 'Inactive'])('filters by the chip %s', async label => {
  await openProducts([MILK, { ...SALMON, active: false }]);

  await pressControl(label);

  expect(screen.getByText('Salmon side')).toBeOnTheScreen();
  expect(screen.queryByText('Whole milk')).toBeNull();
});

it('clears a search without results', async () => {
  await openProducts([MILK]);
  await enterText('Search by name or SKU', 'venison');

  await pressControl('Show all products');

  expect(screen.getByText('Whole milk')).toBeOnTheScreen();
});

it('opens the form from the empty state', async () => {
  await openProducts([]);

  await pressControl('Add your first product');

  expect(screen.getByText('New product')).toBeOnTheScreen();
});

describe('photos', () => {
  it('shows a downloaded photo', async () => {
    await openProducts([MILK_WITH_PHOTO]);

    expect(
      await screen.findByTestId('product-photo', {
        includeHiddenElements: true,
      }),
    ).toHaveProp('source', { uri: 'file:///cache/product-photos-1.webp' });
  });

  it('downloads a photo once for the list and the form', async () => {
    const { device } = await openProducts([MILK_WITH_PHOTO]);

    await pressControl(/^Whole milk/);
    await advanceTime(100);

    expect(device.files.downloadFile).toHaveBeenCalledTimes(1);
  });

  it('retries a failed download after reconnecting', async () => {
    const device = createFakeDevice();
    device.files.downloadFile.mockRejectedValueOnce(new Error('Network error'));
    const { api } = await openProducts([MILK_WITH_PHOTO], device);

    await setOnline(api, device, false);
    await setOnline(api, device, true);
    await advanceTime(100);

    expect(device.files.downloadFile).toHaveBeenCalledTimes(2);
  });
});
