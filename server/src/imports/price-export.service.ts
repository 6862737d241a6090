import { Injectable, StreamableFile } from '@nestjs/common';
import Big from 'big.js';
import { stringify } from 'csv-stringify/sync';
import type { SupplierContext } from '../common/actor.js';
import { Database } from '../database/database.js';
import { assertRowsExist } from '../database/supplier-rows.js';
import {
  type ExportedProduct,
  PriceExportRepository,
} from './price-export.repository.js';
import { encodeTextCell } from './spreadsheet/text-cells.js';

const HEADINGS = [
  'SKU',
  'Name',
  'Category',
  'Unit',
  'Pack size',
  'Sold by weight',
  'Nominal weight (kg)',
  'VAT rate',
  'Price ex VAT (£)',
];

function formatProduct(product: ExportedProduct): string[] {
  const { unitPriceMinor } = product;
  return [
    encodeTextCell(product.sku),
    encodeTextCell(product.name),
    encodeTextCell(product.categoryName ?? ''),
    encodeTextCell(product.unit),
    encodeTextCell(product.packSize),
    product.soldByWeight ? 'Yes' : 'No',
    String(product.nominalWeightKg ?? ''),
    `${product.vatRate}%`,
    unitPriceMinor === null ? '' : Big(unitPriceMinor).div(100).toFixed(2),
  ];
}

@Injectable()
export class PriceExportService {
  constructor(
    private readonly database: Database,
    private readonly prices: PriceExportRepository,
  ) {}

  async exportPriceList(
    { supplierId }: SupplierContext,
    id: string,
  ): Promise<StreamableFile> {
    await assertRowsExist(this.database.query, {
      table: 'priceLists',
      supplierId,
      ids: [id],
    });
    const products = await this.prices.findActiveProducts(supplierId, id);
    // Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
    const csv = stringify([HEADINGS, ...products.map(formatProduct)], {
      bom: true,
      record_delimiter: 'windows',
      quoted_match: /[\r\n]/,
    });
    return new StreamableFile(Buffer.from(csv), {
      type: 'text/csv; charset=utf-8',
      disposition: 'attachment; filename="price-list.csv"',
    });
  }
}
