import { createWeighedLine } from './factories/orderFactories';
import { createProductAdminApi } from './factories/productAdminFactories';
import { createOrderingApi } from './orderingSteps';
import { recordTextRenders } from './recordingText';
import { enterText, launchSignedIn, pressControl } from './renderApp';
import { enterWeight, launchAsStaff, openOrderReview } from './staffActions';

jest.mock('../src/design-system/components/Text', () =>
  jest.requireActual('./recordingText'),
);

it('does not render the screen that loses focus', async () => {
  await launchSignedIn(createOrderingApi());

  const texts = await recordTextRenders(() => pressControl('About me'));

  expect(texts).toContain('Sign out');
  expect(texts).not.toContain('Next delivery');
});

it('renders only the two tabs whose selection changes', async () => {
  await launchSignedIn(createOrderingApi());

  const texts = await recordTextRenders(() => pressControl('About me'));

  expect(texts).toContain('Catalogue');
  expect(texts).not.toContain('Documents');
});

it('renders the totals once when the basket opens', async () => {
  await launchSignedIn(createOrderingApi());
  await pressControl('Add Whole milk');

  const texts = await recordTextRenders(() => pressControl('View basket'));

  expect(texts.filter(text => text === 'Subtotal')).toHaveLength(1);
});

it('renders no chip or remaining row on a product search keystroke', async () => {
  await launchSignedIn(createProductAdminApi());
  await pressControl('Admin');
  await pressControl(/^Products/);

  const texts = await recordTextRenders(() =>
    enterText('Search by name or SKU', 'milk'),
  );

  expect(texts).not.toContain('Inactive');
  expect(texts).not.toContain('Whole milk');
});

it('renders only its row on a price keystroke', async () => {
  await launchSignedIn(createProductAdminApi());
  await pressControl('Admin');
  await pressControl(/^Price lists/);
  await pressControl(/^Standard,/);

  const texts = await recordTextRenders(() =>
    enterText('Price of Whole milk', '2'),
  );

  expect(texts).toContain('Whole milk');
  expect(texts).not.toContain('Salmon side');
});

it('renders no other line or button on a weight keystroke', async () => {
  await openOrderReview({
    lines: ['Lamb', 'Pork'].map(name =>
      createWeighedLine({ productId: name, name }),
    ),
  });

  const texts = await recordTextRenders(() => enterWeight('Lamb', '2'));

  expect(texts).toContain('Lamb');
  expect(texts).not.toContain('Pork');
  expect(texts).not.toContain('Cancel order');
});

it('renders the review once on its first change', async () => {
  await openOrderReview({ lines: [createWeighedLine({ name: 'Lamb' })] });

  const texts = await recordTextRenders(() =>
    enterText('Weight for Lamb', '2'),
  );

  expect(texts.filter(text => text === '1 of 1 weighed')).toHaveLength(1);
});

it('renders each date and product once when a day opens', async () => {
  await launchAsStaff({ lines: [createWeighedLine({ name: 'Lamb' })] });
  await pressControl(/^Tomorrow/);
  await pressControl(/^Today/);

  const texts = await recordTextRenders(() => pressControl(/^Tomorrow/));

  expect(texts.filter(text => text === 'Today')).toHaveLength(1);
  expect(texts.filter(text => text === 'Lamb')).toHaveLength(1);
});
