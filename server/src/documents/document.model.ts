import type { Selectable } from 'kysely';
import type { DocumentLines } from '../database/tables.generated.js';
import type { OrderLine } from '../orders/order.model.js';

export const CREDIT_NOTE_PREFIX = 'CN-';
export const DELIVERY_NOTE_PREFIX = 'DN-';

export interface Party {
  name: string;
  addressLines: string[];
  postcode: string;
}

/** What every document records about its order and the parties to it. */
export interface OrderSnapshot {
  supplier: Party & { email: string; phone: string; vatNumber: string | null };
  customer: Party & { email: string };
  site: Party & { phone: string; deliveryInstructions: string };
  orderNumber: number;
  poReference: string;
}

export type DeliveryNoteLine = Pick<
  OrderLine,
  | 'name'
  | 'sku'
  | 'unit'
  | 'packSize'
  | 'orderedQty'
  | 'actualWeightKg'
  | 'note'
  | 'batchReference'
> & {
  approvedQty: number;
  isShort: boolean;
  /** The name of the product that this line replaces. */
  substitutedName: string | null;
};

/** A line of an invoice or a credit note. */
export type DocumentLine = Omit<
  Selectable<DocumentLines>,
  'supplierId' | 'customerId' | 'documentId' | 'position' | 'issueDate'
>;

export const DOCUMENT_LINE_COLUMNS = [
  'productId',
  'name',
  'sku',
  'unit',
  'packSize',
  'note',
  'unitPriceMinor',
  'vatRate',
  'quantity',
  'weightKg',
  'netMinor',
  'vatMinor',
] as const satisfies (keyof DocumentLine)[];

export interface Amounts {
  netMinor: number;
  vatMinor: number;
}

export interface DocumentBase {
  id: string;
  supplierId: string;
  customerId: string;
  orderId: string;
  issueDate: string;
  storagePath: string;
  createdAt: string;
}

interface NumberedDocument extends DocumentBase, Amounts {
  number: number;
  reference: string;
  dueDate: string;
  lines: DocumentLine[];
}

export interface DeliveryNote extends DocumentBase {
  kind: 'delivery_note';
  reference: string;
  snapshot: OrderSnapshot & {
    deliveryDate: string;
    note: string;
    lines: DeliveryNoteLine[];
  };
}

export interface Invoice extends NumberedDocument {
  kind: 'invoice';
  snapshot: OrderSnapshot & { supplyDate: string; paymentDetails: string };
}

export interface CreditNote extends NumberedDocument {
  kind: 'credit_note';
  invoiceId: string;
  snapshot: OrderSnapshot & {
    invoiceReference: string;
    invoiceDate: string;
    note: string;
  };
}

export type IssuedDocument = DeliveryNote | Invoice | CreditNote;
