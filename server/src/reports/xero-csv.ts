import Big from 'big.js';
import { stringify } from 'csv-stringify/sync';
import { formatMoney, formatWeight } from '../common/formatting.js';
import type {
  CreditNote,
  DocumentLine,
  Invoice,
} from '../documents/document.model.js';

/** Xero recommends importing at most 500 items from one file. */
export const XERO_FILE_DOCUMENT_COUNT = 500;

/** Xero's sales import template, which needs every column, plus its optional TaxAmount. */
const COLUMNS = [
  '*ContactName',
  'EmailAddress',
  'POAddressLine1',
  'POAddressLine2',
  'POAddressLine3',
  'POAddressLine4',
  'POCity',
  'PORegion',
  'POPostalCode',
  'POCountry',
  '*InvoiceNumber',
  'Reference',
  '*InvoiceDate',
  '*DueDate',
  'Total',
  'InventoryItemCode',
  '*Description',
  '*Quantity',
  '*UnitAmount',
  'Discount',
  '*AccountCode',
  '*TaxType',
  'TaxAmount',
  'TrackingName1',
  'TrackingOption1',
  'TrackingName2',
  'TrackingOption2',
  'Currency',
  'BrandingTheme',
] as const;

/** The display names of the default tax rates of a UK organisation. */
const TAX_TYPE_BY_VAT_RATE: Record<number, string> = {
  0: 'Zero Rated Income',
  5: '5% (VAT on Income)',
  20: '20% (VAT on Income)',
};
const UNREGISTERED_TAX_TYPE = 'No VAT';

export type ExportedDocument = Pick<
  Invoice | CreditNote,
  'reference' | 'issueDate' | 'dueDate' | 'snapshot' | 'lines'
>;

/** A Big is an amount in pounds. */
type XeroRow = Partial<Record<(typeof COLUMNS)[number], string | number | Big>>;

function toPounds(amountMinor: number): Big {
  return Big(amountMinor).div(100);
}

/** Exempts a negative amount from formula escaping. Options for every cell would be slow. */
function formatPounds(
  pounds: Big,
): string | { value: string; escape_formulas: false } {
  const value = pounds.toFixed(2);
  return value.startsWith('-') ? { value, escape_formulas: false } : value;
}

/** Returns DD/MM/YYYY for a YYYY-MM-DD `date`. */
function formatXeroDate(date: string): string {
  return date.split('-').toReversed().join('/');
}

function createDocumentCells({
  reference,
  issueDate,
  dueDate,
  snapshot,
}: ExportedDocument): XeroRow {
  const { name, email, addressLines, postcode } = snapshot.customer;
  return {
    '*ContactName': name,
    EmailAddress: email,
    POAddressLine1: addressLines[0],
    POAddressLine2: addressLines[1],
    POAddressLine3: addressLines[2],
    POAddressLine4: addressLines.slice(3).join(', '),
    POPostalCode: postcode,
    '*InvoiceNumber': reference,
    Reference:
      'invoiceReference' in snapshot
        ? snapshot.invoiceReference
        : snapshot.poReference || `Order ${snapshot.orderNumber}`,
    '*InvoiceDate': formatXeroDate(issueDate),
    '*DueDate': formatXeroDate(dueDate),
    Currency: 'GBP',
  };
}

/**
 * Quantity × UnitAmount is exactly the line's net amount, so Xero rounds nothing. Xero reads a
 * negative UnitAmount as a credit note.
 */
function createLineCells(line: DocumentLine): XeroRow {
  const quantity = line.weightKg === null ? Math.abs(line.quantity) : 1;
  const detail =
    line.weightKg === null
      ? line.packSize
      : `${formatWeight(Math.abs(line.weightKg))} at ${formatMoney(line.unitPriceMinor)} per kg`;
  return {
    '*Description': detail ? `${line.name} (${detail})` : line.name,
    '*Quantity': quantity,
    '*UnitAmount': toPounds(line.netMinor).div(quantity),
    TaxAmount: toPounds(line.vatMinor),
  };
}

export function createXeroCsv(
  documents: ExportedDocument[],
  accountCode: string,
): string {
  const rows = documents.flatMap(document =>
    document.lines.map((line): XeroRow => ({
      ...createDocumentCells(document),
      ...createLineCells(line),
      '*AccountCode': accountCode,
      '*TaxType': document.snapshot.supplier.vatNumber
        ? TAX_TYPE_BY_VAT_RATE[line.vatRate]
        : UNREGISTERED_TAX_TYPE,
    })),
  );
  return stringify(rows, {
    header: true,
    columns: COLUMNS,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: { object: pounds => formatPounds(pounds as unknown as Big) },
  });
}
