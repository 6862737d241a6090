import { Injectable } from '@nestjs/common';
import { ApiError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import type { PdfSection } from '../pdf/pdf-description.js';
import { createPdfFileName, type PdfFile } from '../pdf/pdf-file.js';
import { PdfRenderer } from '../pdf/pdf-renderer.js';
import type { IssuedDocument } from './document.model.js';
import { DocumentRepository } from './document.repository.js';
import { describeCreditNote } from './sections/credit-note-section.js';
import { describeDeliveryNote } from './sections/delivery-note-section.js';
import { describeInvoice } from './sections/invoice-section.js';

@Injectable()
export class DocumentPdfService {
  constructor(
    private readonly documents: DocumentRepository,
    private readonly renderer: PdfRenderer,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Returns the stored PDF, rendering it on first use. A superseded document is not found. */
  async getPdf(supplierId: string, documentId: string): Promise<PdfFile> {
    const document = await this.documents.findDocument(supplierId, documentId);
    if (!document) {
      throw new NotFoundError('Document', documentId);
    }
    return {
      fileName: createPdfFileName(document.reference),
      content:
        (await this.documents.findPdf(document)) ??
        (await this.renderAndStorePdf(document)),
    };
  }

  /** Renders one PDF of the orders' delivery notes, in sequence, skipping orders that have none. */
  async renderDeliveryNotes(
    supplierId: string,
    orderIds: string[],
  ): Promise<Buffer> {
    const notes = await this.documents.findOrderDocuments(
      supplierId,
      orderIds,
      'delivery_note',
    );
    if (notes.length === 0) {
      throw new ApiError(
        'ORDER_NOT_APPROVED',
        `No delivery note exists for any of ${orderIds.length} orders`,
      );
    }
    const notesByOrderId = Map.groupBy(notes, note => note.orderId);
    return this.renderer.renderPdf({
      title: 'Delivery notes',
      createdAt: this.clock.getNow(),
      sections: orderIds
        .flatMap(orderId => notesByOrderId.get(orderId) ?? [])
        .map(describeDeliveryNote),
    });
  }

  private async renderAndStorePdf(document: IssuedDocument): Promise<Buffer> {
    const section = describeDocument(document);
    const content = await this.renderer.renderPdf({
      title: `${section.title} ${document.reference}`,
      createdAt: document.createdAt,
      sections: [section],
    });
    // The customer role cannot write files.
    await this.database.elevateToSystem(() =>
      this.documents.insertPdf(document, content),
    );
    return content;
  }
}

function describeDocument(document: IssuedDocument): PdfSection {
  switch (document.kind) {
    case 'delivery_note':
      return describeDeliveryNote(document);
    case 'invoice':
      return describeInvoice(document);
    case 'credit_note':
      return describeCreditNote(document);
  }
}
