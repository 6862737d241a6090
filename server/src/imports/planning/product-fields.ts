import { moneySchema, nameSchema } from '../../common/schemas.js';
import { productInputSchema } from '../../products/product-input.js';
import type { PRODUCT_FIELD_NAMES } from '../imports.dto.js';
import {
  parseAllergenNames,
  parseBoolean,
  parsePrice,
  parseSku,
  parseVatRate,
  parseWeight,
} from './cell-parsers.js';
import type { FieldDefinition } from './fields.js';

const product = productInputSchema.shape;

export const PRODUCT_FIELDS = {
  sku: {
    headings: [
      'SKU',
      'Product code',
      'Item code',
      'Stock code',
      'Code',
      'Product ID',
      'Item number',
      'Item no',
      'PLU',
      'Reference',
      'Ref',
    ],
    parseCell: parseSku,
    schema: product.sku,
  },
  name: {
    headings: [
      'Product name',
      'Item name',
      'Name',
      'Product',
      'Item',
      'Title',
      'Product description',
      'Item description',
      'Description',
    ],
    schema: product.name,
  },
  price: {
    headings: [
      'Price ex VAT',
      'Price excl VAT',
      'Net price',
      'Selling price',
      'Sales price',
      'Sell price',
      'Trade price',
      'Unit price',
      'Price',
      'Price GBP',
      'List price',
    ],
    parseCell: parsePrice,
    schema: moneySchema,
  },
  unit: {
    headings: ['Unit', 'Unit of sale', 'Unit of measure', 'UOM', 'Sold as'],
    schema: product.unit,
  },
  vatRate: {
    headings: ['VAT rate', 'VAT', 'Tax rate'],
    parseCell: parseVatRate,
    schema: product.vatRate,
  },
  packSize: {
    headings: ['Pack size', 'Pack', 'Size', 'Case size', 'Quantity per unit'],
    schema: product.packSize,
  },
  category: {
    headings: [
      'Category',
      'Category name',
      'Product group',
      'Group',
      'Department',
    ],
    schema: nameSchema,
  },
  soldByWeight: {
    headings: ['Sold by weight', 'By weight', 'Catch weight', 'Weighed'],
    parseCell: parseBoolean,
    schema: product.soldByWeight,
  },
  nominalWeightKg: {
    headings: [
      'Typical weight kg',
      'Nominal weight kg',
      'Nominal weight',
      'Typical weight',
      'Average weight',
      'Weight kg',
      'Weight',
    ],
    parseCell: parseWeight,
    schema: product.nominalWeightKg.unwrap(),
  },
  description: {
    headings: [
      'Long description',
      'Product description',
      'Description',
      'Details',
    ],
    parseCell: String,
    schema: product.description,
  },
  allergens: {
    headings: ['Allergens', 'Allergen'],
    parseCell: parseAllergenNames,
    schema: product.allergens.unwrap(),
  },
  active: {
    headings: ['Active', 'On sale'],
    parseCell: parseBoolean,
    schema: product.active,
  },
} satisfies Record<(typeof PRODUCT_FIELD_NAMES)[number], FieldDefinition>;
