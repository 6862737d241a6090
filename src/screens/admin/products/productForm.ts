import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type {
  PriceListSummary,
  Product,
  ProductRequest,
} from '../../../api/api.generated';
import { ALLERGENS } from '../../../domain/allergens';
import { formatMoneyInput } from '../../../domain/money';
import {
  INVALID_PRICE_MESSAGE,
  isValidOptionalPrice,
  parsePrice,
} from '../../../domain/prices';
import { isLooseGoods } from '../../../domain/quantities';
import { parseWeight } from '../../../domain/weights';

export const productFormSchema = z
  .object({
    name: z.string().trim().min(1, 'Enter the product’s name.'),
    sku: z.string().trim().min(1, 'Enter a SKU.'),
    categoryId: z.string().nullable(),
    description: z.string(),
    saleMethod: z.enum(['counted', 'weighed', 'loose']),
    unit: z.string().trim(),
    packSize: z.string(),
    nominalWeight: z.string(),
    vatRate: z.number(),
    /** The text of each price field, by price list id. */
    prices: z.record(
      z.string(),
      z.string().refine(isValidOptionalPrice, INVALID_PRICE_MESSAGE),
    ),
    allergenStatement: z.enum(['notStated', 'none', 'contains']),
    allergens: z.array(z.enum(ALLERGENS)),
    /** The stored photo, or null when there is none or the user removed it. */
    photoStoragePath: z.string().nullable(),
    /** A newly picked photo, or ''. */
    photoBase64: z.string(),
    active: z.boolean(),
  })
  .refine(values => values.saleMethod === 'loose' || values.unit !== '', {
    path: ['unit'],
    error: 'Enter what customers order, such as box.',
  })
  .refine(
    values =>
      values.saleMethod !== 'weighed' || values.unit.toLowerCase() !== 'kg',
    {
      path: ['unit'],
      error: 'To sell by the kg, choose Loose.',
    },
  )
  .refine(
    values =>
      values.saleMethod !== 'weighed' ||
      parseWeight(values.nominalWeight) !== null,
    {
      path: ['nominalWeight'],
      error: 'Enter a weight such as 1.4.',
    },
  )
  .refine(
    values =>
      values.allergenStatement !== 'contains' || values.allergens.length > 0,
    {
      path: ['allergens'],
      error: 'Choose at least one allergen, or choose None.',
    },
  );

export type ProductFormValues = z.infer<typeof productFormSchema>;
export type ProductForm = UseFormReturn<ProductFormValues>;

function getSaleMethod(product?: Product): ProductFormValues['saleMethod'] {
  if (!product?.soldByWeight) {
    return 'counted';
  }
  return isLooseGoods(product) ? 'loose' : 'weighed';
}

function getAllergenStatement(
  product?: Product,
): ProductFormValues['allergenStatement'] {
  if (!product?.allergens) {
    return 'notStated';
  }
  return product.allergens.length === 0 ? 'none' : 'contains';
}

function getPriceText(
  product: Product | undefined,
  priceListId: string,
): string {
  const price = product?.prices.find(item => item.priceListId === priceListId);
  return price ? formatMoneyInput(price.unitPriceMinor) : '';
}

export function toFormValues(
  product: Product | undefined,
  priceLists: PriceListSummary[],
): ProductFormValues {
  return {
    name: product?.name ?? '',
    sku: product?.sku ?? '',
    categoryId: product?.categoryId ?? null,
    description: product?.description ?? '',
    saleMethod: getSaleMethod(product),
    unit: product?.unit ?? 'each',
    packSize: product?.packSize ?? '',
    nominalWeight: String(product?.nominalWeightKg ?? ''),
    vatRate: product?.vatRate ?? 0,
    prices: Object.fromEntries(
      priceLists.map(({ id }) => [id, getPriceText(product, id)]),
    ),
    allergenStatement: getAllergenStatement(product),
    allergens: product?.allergens ?? [],
    photoStoragePath: product?.photoStoragePath ?? null,
    photoBase64: '',
    active: product?.active ?? true,
  };
}

export function toPack({
  saleMethod,
  unit,
  packSize,
  nominalWeight,
}: ProductFormValues): Pick<
  Product,
  'unit' | 'packSize' | 'soldByWeight' | 'nominalWeightKg'
> {
  switch (saleMethod) {
    case 'counted':
      return { unit, packSize, soldByWeight: false, nominalWeightKg: null };
    case 'weighed':
      return {
        unit,
        packSize,
        soldByWeight: true,
        nominalWeightKg: parseWeight(nominalWeight),
      };
    case 'loose':
      return { unit: 'kg', packSize, soldByWeight: true, nominalWeightKg: 1 };
  }
}

/** Sends only the prices and photo that differ from `savedValues`. */
export function toProductRequest(
  values: ProductFormValues,
  savedValues: ProductFormValues,
): ProductRequest {
  const { name, sku, categoryId, description, vatRate, active } = values;
  const allergensByStatement = {
    notStated: null,
    none: [],
    contains: values.allergens,
  };
  const isPhotoRemoved =
    values.photoStoragePath === null && savedValues.photoStoragePath !== null;
  return {
    name,
    sku,
    categoryId,
    description,
    vatRate,
    active,
    ...toPack(values),
    allergens: allergensByStatement[values.allergenStatement],
    prices: Object.entries(values.prices)
      .filter(([priceListId, text]) => text !== savedValues.prices[priceListId])
      .map(([priceListId, text]) => ({
        priceListId,
        unitPriceMinor: parsePrice(text),
      })),
    photoBase64: values.photoBase64 || (isPhotoRemoved ? null : undefined),
  };
}
