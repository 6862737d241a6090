import { fireEvent, screen } from '@testing-library/react-native';
import { launchWithLargeCatalogue } from '../../../../test/launchWithLargeCatalogue';
import { recordRowRenders } from '../../../../test/profiledProductRowLayout';
import {
  advanceTime,
  enterText,
  PHONE_SIZE,
  pressControl,
  TABLET_SIZE,
} from '../../../../test/renderApp';
import * as textSearch from '../../../domain/textSearch';

jest.mock('../../../components/ordering/ProductRowLayout', () =>
  jest.requireActual('../../../../test/profiledProductRowLayout'),
);

it('mounts only the rows near the viewport', async () => {
  await launchWithLargeCatalogue();

  expect(screen.getAllByLabelText(/^Add Product/).length).toBeLessThan(50);
});

it('renders only its row when the first product is added', async () => {
  await launchWithLargeCatalogue();

  const names = await recordRowRenders(() => pressControl('Add Product 1'));

  expect(new Set(names)).toEqual(new Set(['Product 1']));
});

it.each([PHONE_SIZE, TABLET_SIZE])(
  'renders only its row on a stepper tap at width $width',
  async size => {
    await launchWithLargeCatalogue(size);
    await pressControl('Add Product 1');
    await pressControl('Add Product 2');

    const names = await recordRowRenders(() =>
      fireEvent.press(screen.getAllByLabelText('Increase Product 1')[0]),
    );

    expect(new Set(names)).toEqual(new Set(['Product 1']));
  },
);

it('renders no row as the countdown runs', async () => {
  await launchWithLargeCatalogue();

  const names = await recordRowRenders(() => advanceTime(60_000));

  expect(screen.getByText(/^58m \d\ds$/)).toBeOnTheScreen();
  expect(names).toEqual([]);
});

it('renders only the results that fit the viewport on a search keystroke', async () => {
  await launchWithLargeCatalogue();

  const names = await recordRowRenders(() => enterText(/^Search/, '49'));

  // FlashList's Jest setup measures a viewport of 900 points, which fits 12 rows of 80.
  expect(names).toHaveLength(12);
});

it('lists the remaining results after the last keystroke', async () => {
  await launchWithLargeCatalogue();
  await enterText(/^Search/, '49');

  await advanceTime(300);

  expect(screen.getAllByLabelText(/^Add Product/).length).toBeGreaterThan(12);
});

it('builds the search index when the field gains focus', async () => {
  await launchWithLargeCatalogue();
  const createTextSearch = jest.spyOn(textSearch, 'createTextSearch');

  await fireEvent(screen.getByLabelText(/^Search/), 'focus');

  expect(createTextSearch).toHaveBeenCalledTimes(1);
});
