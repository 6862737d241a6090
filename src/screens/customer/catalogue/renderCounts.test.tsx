import { fireEvent, screen } from '@testing-library/react-native';
import { createCatalogueProduct } from '../../../../test/factories/catalogueFactories';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi';
import {
  advanceTime,
  launchSignedIn,
  PHONE_SIZE,
  pressControl,
  resizeWindow,
  TABLET_SIZE,
} from '../../../../test/renderApp';

const PRODUCT_COUNT = 5_000;
const mockRenderedNames = new Set<string>();

// A Profiler around each row records any render within it.
jest.mock('../../../components/ordering/ProductRowLayout', () => {
  const { Profiler } = jest.requireActual('react');
  const { ProductRowLayout } = jest.requireActual(
    '../../../components/ordering/ProductRowLayout',
  );
  return {
    ProductRowLayout: (props: { product: { name: string } }) => (
      <Profiler
        id={props.product.name}
        onRender={(name: string) => mockRenderedNames.add(name)}
      >
        <ProductRowLayout {...props} />
      </Profiler>
    ),
  };
});

async function launchWithLargeCatalogue(size = PHONE_SIZE) {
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
  mockRenderedNames.clear();
}

it('mounts only the rows near the viewport', async () => {
  await launchWithLargeCatalogue();

  expect(screen.getAllByLabelText(/^Add Product/).length).toBeLessThan(50);
});

it('renders only its row when the first product is added', async () => {
  await launchWithLargeCatalogue();

  await pressControl('Add Product 1');

  expect([...mockRenderedNames]).toEqual(['Product 1']);
});

it.each([PHONE_SIZE, TABLET_SIZE])(
  'renders only its row on a stepper tap at width $width',
  async size => {
    await launchWithLargeCatalogue(size);
    await pressControl('Add Product 1');
    await pressControl('Add Product 2');
    mockRenderedNames.clear();

    await fireEvent.press(screen.getAllByLabelText('Increase Product 1')[0]);

    expect([...mockRenderedNames]).toEqual(['Product 1']);
  },
);

it('renders no row as the countdown runs', async () => {
  await launchWithLargeCatalogue();

  await advanceTime(60_000);

  expect(screen.getByText(/^58m \d\ds$/)).toBeOnTheScreen();
  expect([...mockRenderedNames]).toEqual([]);
});
