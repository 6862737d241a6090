import { createProductSearch } from './productSearch';

const searchProducts = createProductSearch([
  { name: 'Baker’s yeast', sku: 'PA-004' },
  { name: 'Beef mince, 15% fat', sku: 'ME-001' },
  { name: 'Beer batter', sku: 'PA-002' },
  { name: 'Champagne vinegar', sku: 'PA-003' },
  { name: 'Crème fraîche', sku: 'DA-014' },
  { name: 'Phở noodles', sku: 'PA-005' },
  { name: 'Smoked ham', sku: 'ME-002' },
  { name: 'Whole milk', sku: 'DA-001' },
  { name: 'Żurek', sku: 'PA-001' },
]);

function findNames(searchText: string) {
  return searchProducts(searchText).map(product => product.name);
}

it.each([
  ['case', 'WHOLE', 'Whole milk'],
  ['accents', 'creme fraiche', 'Crème fraîche'],
  ['an accented capital', 'zurek', 'Żurek'],
  ['stacked accents', 'pho', 'Phở noodles'],
  ['word order', 'mince beef', 'Beef mince, 15% fat'],
  ['apostrophes', "baker's", 'Baker’s yeast'],
  ['swapped letters', 'mlik', 'Whole milk'],
  ['a missing letter', 'smked', 'Smoked ham'],
  ['an extra letter', 'minnce', 'Beef mince, 15% fat'],
  ['a wrong letter', 'vinigar', 'Champagne vinegar'],
])('ignores %s', (_name, searchText, expectedName) => {
  expect(findNames(searchText)).toEqual([expectedName]);
});

it('finds a product by SKU', () => {
  expect(findNames('da-014')).toEqual(['Crème fraîche']);
});

it('omits near matches when a word matches exactly', () => {
  expect(findNames('beef')).toEqual(['Beef mince, 15% fat']);
});

it('ranks a whole word above part of a word', () => {
  expect(findNames('ham')).toEqual(['Smoked ham', 'Champagne vinegar']);
});

it.each(['lobster', '(*[', '豆腐'])('finds nothing for %s', searchText => {
  expect(findNames(searchText)).toEqual([]);
});
