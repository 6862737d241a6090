import type { Selectable } from 'kysely';
import type { DB } from '../database/tables.generated.js';

/** The columns that an import reads and writes. */
export const COLUMNS_BY_TABLE = {
  priceLists: ['id', 'name'],
  categories: ['id', 'name', 'icon', 'position'],
  products: [
    'id',
    'sku',
    'name',
    'unit',
    'packSize',
    'categoryId',
    'soldByWeight',
    'nominalWeightKg',
    'vatRate',
    'description',
    'allergens',
    'active',
  ],
  priceListItems: ['priceListId', 'productId', 'unitPriceMinor'],
  customers: [
    'id',
    'name',
    'priceListId',
    'contactName',
    'contactEmail',
    'contactPhone',
    'paymentTermsDays',
    'billingAddressLines',
    'billingPostcode',
    'notes',
  ],
  sites: [
    'id',
    'customerId',
    'name',
    'addressLines',
    'postcode',
    'phone',
    'deliveryInstructions',
  ],
} as const satisfies { [Table in keyof DB]?: (keyof DB[Table])[] };

export type ImportTable = keyof typeof COLUMNS_BY_TABLE;

export const TABLES_BY_KIND = {
  products: ['priceLists', 'categories', 'products', 'priceListItems'],
  customers: ['priceLists', 'customers', 'sites'],
} as const;

export type ImportRecord<Table extends ImportTable> = Pick<
  Selectable<DB[Table]>,
  (typeof COLUMNS_BY_TABLE)[Table][number] & keyof Selectable<DB[Table]>
>;

/** `priceListItems` holds only the items of the price list that is imported or exported. */
export type ImportRecords<Kind extends keyof typeof TABLES_BY_KIND> = {
  [Table in (typeof TABLES_BY_KIND)[Kind][number]]: ImportRecord<Table>[];
};

/** A tuple of COLUMNS_BY_TABLE for each record, which the event loop passes to a worker unparsed. */
export interface StoredTable {
  table: ImportTable;
  jsonTuples: string[];
}

/** The JSON text of an array with a tuple of COLUMNS_BY_TABLE for each record. */
export interface ChangedTable {
  table: ImportTable;
  json: string;
}

export function indexPrices(
  items: ImportRecord<'priceListItems'>[],
): Map<string, number> {
  return new Map(items.map(item => [item.productId, item.unitPriceMinor]));
}
