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

export type ImportRecords<Kind extends keyof typeof TABLES_BY_KIND> = {
  [Table in (typeof TABLES_BY_KIND)[Kind][number]]: ImportRecord<Table>[];
};

/** Records as JSON text, which the event loop passes between PostgreSQL and a worker unparsed. */
export interface SerializedTable {
  table: ImportTable;
  json: string;
}

/** Returns the prices of one list by product id. */
export function indexPrices(
  items: ImportRecord<'priceListItems'>[],
  priceListId: string | undefined,
): Map<string, number> {
  return new Map(
    items
      .filter(item => item.priceListId === priceListId)
      .map(item => [item.productId, item.unitPriceMinor]),
  );
}
