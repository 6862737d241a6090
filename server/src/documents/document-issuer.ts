import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { SupplierContext } from '../common/actor.js';
import { Clock } from '../common/clock.js';
import { addDays, toLocalDate } from '../common/dates.js';
import type { OrderLine } from '../orders/order.model.js';
import { OrderRepository } from '../orders/order.repository.js';
import {
  createDeliveryNoteLines,
  createInvoiceLines,
  sumAmounts,
} from './document-lines.js';
import {
  type DocumentSource,
  DocumentSourceRepository,
} from './document-source.repository.js';
import {
  CREDIT_NOTE_PREFIX,
  type CreditNote,
  DELIVERY_NOTE_PREFIX,
  type DeliveryNote,
  type DocumentBase,
  type DocumentLine,
  type Invoice,
  type OrderSnapshot,
} from './document.model.js';
import { DocumentRepository } from './document.repository.js';

const MIN_NUMBER_LENGTH = 4;

/** Snapshots orders into documents. It needs the staff or the system database role. */
@Injectable()
export class DocumentIssuer {
  constructor(
    private readonly documents: DocumentRepository,
    private readonly sources: DocumentSourceRepository,
    private readonly orders: OrderRepository,
    private readonly clock: Clock,
  ) {}

  async issueDeliveryNotes(
    context: SupplierContext,
    orderIds: string[],
  ): Promise<void> {
    const sources = await this.loadSources(context, orderIds);
    const deliveryNotes = sources.map((source): DeliveryNote => ({
      ...this.createDocumentBase(context, source),
      kind: 'delivery_note',
      reference: formatDeliveryNoteReference(source),
      snapshot: {
        ...source.snapshot,
        deliveryDate: source.deliveryDate,
        note: source.note,
        lines: createDeliveryNoteLines(source.lines),
      },
    }));
    await this.documents.insertDocuments(deliveryNotes);
  }

  async issueInvoices(
    context: SupplierContext,
    orderIds: string[],
    deliveredAt: string,
  ): Promise<void> {
    const sources = await this.loadSources(context, orderIds);
    const supplyDate = toLocalDate(deliveredAt, context.timezone);
    const firstNumber = await this.documents.allocateNumbers(
      context.supplierId,
      'invoice',
      sources.length,
    );
    const invoices = sources.map((source, index): Invoice => {
      const { snapshot, paymentDetails } = source;
      const base = this.createDocumentBase(context, source);
      const lines = createInvoiceLines(source.lines);
      const number = firstNumber + index;
      return {
        ...base,
        ...sumAmounts(lines),
        kind: 'invoice',
        number,
        reference: formatReference(source.invoicePrefix, number),
        dueDate: addDays(base.issueDate, source.paymentTermsDays),
        snapshot: { ...snapshot, supplyDate, paymentDetails },
        lines,
      };
    });
    await this.documents.insertDocuments(invoices);
    await this.documents.insertLines(invoices);
  }

  /** `lines` have negative quantities and amounts. The parties are those of `invoice`. */
  async issueCreditNote(
    context: SupplierContext,
    invoice: Invoice,
    lines: DocumentLine[],
    note: string,
  ): Promise<CreditNote> {
    const number = await this.documents.allocateNumbers(
      context.supplierId,
      'credit_note',
      1,
    );
    const base = this.createDocumentBase(context, invoice);
    const creditNote: CreditNote = {
      ...base,
      ...sumAmounts(lines),
      kind: 'credit_note',
      number,
      reference: formatReference(CREDIT_NOTE_PREFIX, number),
      dueDate: base.issueDate,
      invoiceId: invoice.id,
      snapshot: {
        ...invoice.snapshot,
        invoiceReference: invoice.reference,
        invoiceDate: invoice.issueDate,
        note,
      },
      lines,
    };
    await this.documents.insertDocuments([creditNote]);
    await this.documents.insertLines([creditNote]);
    return creditNote;
  }

  private async loadSources(
    { supplierId }: SupplierContext,
    orderIds: string[],
  ): Promise<(DocumentSource & { lines: OrderLine[] })[]> {
    const sources = await this.sources.findSources(supplierId, orderIds);
    const linesByOrderId = await this.orders.findLinesByOrderId(
      supplierId,
      orderIds,
    );
    return sources.map(source => ({
      ...source,
      snapshot: applyDefaultBillingAddress(source.snapshot),
      lines: linesByOrderId.get(source.orderId) ?? [],
    }));
  }

  private createDocumentBase(
    { supplierId, timezone }: SupplierContext,
    { customerId, orderId }: Pick<DocumentBase, 'customerId' | 'orderId'>,
  ): DocumentBase {
    const id = randomUUID();
    const createdAt = this.clock.getNow();
    return {
      id,
      supplierId,
      customerId,
      orderId,
      issueDate: toLocalDate(createdAt, timezone),
      storagePath: `documents/${id}.pdf`,
      createdAt,
    };
  }
}

function formatReference(prefix: string, number: number): string {
  return `${prefix}${String(number).padStart(MIN_NUMBER_LENGTH, '0')}`;
}

/** Returns "DN-1043" for the first note of order 1043, and "DN-1043-2" for its replacement. */
function formatDeliveryNoteReference({
  snapshot,
  deliveryNoteCount,
}: DocumentSource): string {
  const revisionSuffix =
    deliveryNoteCount > 0 ? `-${deliveryNoteCount + 1}` : '';
  return `${DELIVERY_NOTE_PREFIX}${snapshot.orderNumber}${revisionSuffix}`;
}

/** A VAT invoice must show the customer's address, so one without any is billed at the site. */
function applyDefaultBillingAddress(snapshot: OrderSnapshot): OrderSnapshot {
  const { customer, site } = snapshot;
  const { addressLines, postcode } =
    customer.addressLines.length > 0 ? customer : site;
  return { ...snapshot, customer: { ...customer, addressLines, postcode } };
}
