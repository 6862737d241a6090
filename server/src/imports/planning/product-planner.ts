import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { categoryIconSchema } from '../../common/schemas.js';
import type { CategoryIcon } from '../../database/tables.generated.js';
import {
  LOOSE_GOODS_UNIT,
  productInputSchema,
} from '../../products/product-input.js';
import {
  type ImportRecord,
  type ImportRecords,
  indexPrices,
} from '../import-records.js';
import type { ImportMapping } from '../imports.dto.js';
import {
  type FieldValues,
  parseFields,
  requireValue,
  RowError,
} from './fields.js';
import {
  assertUniqueRow,
  listChanges,
  type MappedRow,
  type Planner,
  type ReportedValues,
  type RowPlan,
} from './import-report.js';
import { NameIndex } from './name-index.js';
import { PRODUCT_FIELDS } from './product-fields.js';

type Product = ImportRecord<'products'>;
type ProductValues = Omit<
  FieldValues<typeof PRODUCT_FIELDS>,
  'price' | 'category'
>;

function toSkuKey(sku = ''): string {
  return sku.toLowerCase();
}

function createProduct(values: ProductValues): Product {
  return {
    id: randomUUID(),
    sku: requireValue('sku', values.sku),
    name: requireValue('name', values.name),
    unit: requireValue('unit', values.unit),
    vatRate: requireValue('vatRate', values.vatRate),
    packSize: '',
    categoryId: null,
    soldByWeight: values.unit === LOOSE_GOODS_UNIT,
    nominalWeightKg: null,
    description: '',
    allergens: null,
    active: true,
  };
}

function mergeProduct(base: Product, values: ProductValues): Product {
  const product = { ...base, ...values, sku: base.sku };
  if (product.soldByWeight && product.unit === LOOSE_GOODS_UNIT) {
    product.nominalWeightKg = values.nominalWeightKg ?? 1;
  }
  // Each field is already valid, so only the rules that relate the weight to the unit can fail.
  if (!productInputSchema.safeParse(product).success) {
    const weight = requireValue('nominalWeightKg', product.nominalWeightKg);
    throw new RowError({
      code: 'invalid_value',
      field: 'nominalWeightKg',
      text: String(weight),
    });
  }
  return product;
}

function findCategoryIcon(categoryName: string): CategoryIcon {
  const words = categoryName.toLowerCase().split(/\W+/);
  return (
    categoryIconSchema.options.find(icon => words.includes(icon)) ?? 'other'
  );
}

/** Matches rows to products by SKU. A blank cell keeps the product's current value. */
export class ProductPlanner implements Planner {
  private readonly categories: NameIndex;
  private readonly priceLists: NameIndex;
  private readonly productBySku: Map<string, Product>;
  private readonly priceByProductId: Map<string, number>;
  private readonly paddedSkuByNumber: Map<string, string>;
  private readonly rowsBySku: Map<string, MappedRow[]>;
  private readonly changedProducts: Product[] = [];
  private readonly changedPrices: ImportRecord<'priceListItems'>[] = [];

  constructor(
    rows: MappedRow[],
    private readonly mapping: ImportMapping,
    private readonly stored: ImportRecords<'products'>,
  ) {
    this.categories = new NameIndex(stored.categories);
    this.priceLists = new NameIndex(stored.priceLists);
    this.rowsBySku = Map.groupBy(rows, row => toSkuKey(row.texts.sku));
    this.productBySku = new Map(
      stored.products.map(product => [toSkuKey(product.sku), product]),
    );
    this.paddedSkuByNumber = new Map(
      stored.products
        .filter(({ sku }) => /^0\d+$/.test(sku))
        .map(({ sku }) => [sku.replace(/^0+/, ''), sku]),
    );
    this.priceByProductId = indexPrices(stored.priceListItems);
  }

  describeRow({ texts }: MappedRow): { name: string; reference: string } {
    const { sku = '', name } = texts;
    return {
      name: name ?? this.productBySku.get(toSkuKey(sku))?.name ?? '',
      reference: sku,
    };
  }

  planRow(row: MappedRow): RowPlan {
    const existing = this.matchProduct(row);
    const texts = existing
      ? row.texts
      : { ...this.mapping.defaultTextByField, ...row.texts };
    const { price, category, ...values } = parseFields(PRODUCT_FIELDS, texts);
    const product = mergeProduct(existing ?? createProduct(values), values);
    const currentPrice = this.priceByProductId.get(product.id);

    if (category) {
      product.categoryId = this.categories.findOrCreate(category).id;
    }
    if (!isDeepStrictEqual(product, existing)) {
      this.changedProducts.push(product);
    }
    if (price !== undefined && price !== currentPrice) {
      this.changedPrices.push({
        priceListId: this.priceLists.findOrCreate(this.mapping.priceListName)
          .id,
        productId: product.id,
        unitPriceMinor: price,
      });
    }
    return {
      isNew: !existing,
      changes: listChanges(
        existing && this.toReportedValues(existing, currentPrice),
        this.toReportedValues(product, price),
      ),
    };
  }

  getChangedRecords(): ImportRecords<'products'> {
    const nextPosition = this.stored.categories.reduce(
      (next, { position }) => Math.max(next, position + 1),
      0,
    );
    return {
      priceLists: this.priceLists.newRecords,
      categories: this.categories.newRecords.map((category, index) => ({
        ...category,
        icon: findCategoryIcon(category.name),
        position: nextPosition + index,
      })),
      products: this.changedProducts,
      priceListItems: this.changedPrices,
    };
  }

  private matchProduct(row: MappedRow): Product | undefined {
    const key = toSkuKey(requireValue('sku', row.texts.sku));
    assertUniqueRow(row, this.rowsBySku.get(key), 'sku');
    const product = this.productBySku.get(key);
    // Excel drops leading zeros, so "123" may be a new product or the existing "00123".
    const paddedSku = this.paddedSkuByNumber.get(key);
    if (!product && paddedSku && !this.rowsBySku.has(paddedSku)) {
      throw new RowError({
        code: 'ambiguous_match',
        field: 'sku',
        text: paddedSku,
      });
    }
    return product;
  }

  private toReportedValues(product: Product, price?: number): ReportedValues {
    const { id: _id, categoryId, ...values } = product;
    return { price, ...values, category: this.categories.findName(categoryId) };
  }
}
