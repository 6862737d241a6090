import { screen } from '@testing-library/react-native';
import { createCatalogueProduct } from './factories/catalogueFactories';
import { createFakeApi } from './fakeApi/createFakeApi';
import {
  advanceTime,
  launchSignedIn,
  PHONE_SIZE,
  resizeWindow,
} from './renderApp';

const PRODUCT_COUNT = 5_000;

/** The products are named "Product 0", "Product 1" and so on. */
export async function launchWithLargeCatalogue(size = PHONE_SIZE) {
  const api = createFakeApi();
  api.data.catalogueProducts = Array.from(
    { length: PRODUCT_COUNT },
    (_, index) =>
      createCatalogueProduct({
        id: `product-${index}`,
        name: `Product ${index}`,
      }),
  );
  await launchSignedIn(api);
  await resizeWindow(size);
  await advanceTime(1000);
  await screen.findByText('Product 0');
}
