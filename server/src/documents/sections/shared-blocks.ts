import type {
  PdfAddressesBlock,
  PdfFact,
  PdfSection,
  PdfTextCell,
} from '../../pdf/pdf-description.js';
import type { OrderSnapshot, Party } from '../document.model.js';

export function describeLetterhead({
  supplier,
}: OrderSnapshot): PdfSection['letterhead'] {
  return {
    name: supplier.name,
    lines: [
      joinNonEmpty([...supplier.addressLines, supplier.postcode], ', '),
      joinNonEmpty([supplier.phone, supplier.email], ' · '),
      supplier.vatNumber ? `VAT number ${supplier.vatNumber}` : '',
    ],
  };
}

export function describeAddress(
  label: string,
  { name, addressLines, postcode, phone = '' }: Party & { phone?: string },
): PdfAddressesBlock['addresses'][number] {
  return { label, name, lines: [...addressLines, postcode, phone] };
}

export function describeOrderFacts({
  orderNumber,
  poReference,
}: OrderSnapshot): PdfFact[] {
  return [
    { label: 'Order', value: String(orderNumber) },
    { label: 'PO reference', value: poReference },
  ];
}

export function describeProduct(
  line: { name: string; sku: string; packSize: string },
  details: string[],
): PdfTextCell {
  return {
    text: line.name,
    isBold: true,
    details: [joinNonEmpty([line.sku, line.packSize], ' · '), ...details],
  };
}

function joinNonEmpty(texts: string[], separator: string): string {
  return texts.filter(text => text !== '').join(separator);
}
