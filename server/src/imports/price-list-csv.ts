import Big from 'big.js';
import { stringify } from 'csv-stringify/sync';
import { type ImportRecords, indexPrices } from './import-records.js';
import { NameIndex } from './planning/name-index.js';
import { encodeTextCell } from './spreadsheet/text-cells.js';

const HEADINGS = [
  'SKU',
  'Name',
  'Category',
  'Unit',
  'Pack size',
  'Sold by weight',
  'Typical weight (kg)',
  'VAT rate',
  'Price ex VAT (£)',
];

const collator = new Intl.Collator('en-GB');

function formatPrice(priceMinor: number | undefined): string {
  return priceMinor === undefined ? '' : Big(priceMinor).div(100).toFixed(2);
}

/** Lists every active product, also those without a price, so that staff can fill it in. */
export function formatPriceListCsv(stored: ImportRecords<'products'>): string {
  const categories = new NameIndex(stored.categories);
  const priceByProductId = indexPrices(stored.priceListItems);
  const rows = stored.products
    .filter(product => product.active)
    .map(product => ({
      ...product,
      category: categories.findName(product.categoryId) ?? '',
    }))
    .toSorted(
      (first, second) =>
        collator.compare(first.category, second.category) ||
        collator.compare(first.name, second.name),
    )
    .map(product => [
      encodeTextCell(product.sku),
      encodeTextCell(product.name),
      encodeTextCell(product.category),
      encodeTextCell(product.unit),
      encodeTextCell(product.packSize),
      product.soldByWeight ? 'Yes' : 'No',
      product.nominalWeightKg,
      `${product.vatRate}%`,
      formatPrice(priceByProductId.get(product.id)),
    ]);
  // Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
  return stringify([HEADINGS, ...rows], {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });
}
