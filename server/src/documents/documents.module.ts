import { Module } from '@nestjs/common';
import { OrdersModule } from '../orders/orders.module.js';
import { PdfModule } from '../pdf/pdf.module.js';
import { DocumentIssuer } from './document-issuer.js';
import { DocumentPdfService } from './document-pdf.service.js';
import { DocumentQueryRepository } from './document-query.repository.js';
import { DocumentSourceRepository } from './document-source.repository.js';
import { DocumentRepository } from './document.repository.js';
import { DocumentsController } from './documents.controller.js';
import { DocumentsService } from './documents.service.js';
import { OrderDocumentListener } from './order-document.listener.js';

@Module({
  imports: [OrdersModule, PdfModule],
  controllers: [DocumentsController],
  providers: [
    DocumentIssuer,
    DocumentPdfService,
    DocumentQueryRepository,
    DocumentRepository,
    DocumentSourceRepository,
    DocumentsService,
    OrderDocumentListener,
  ],
  exports: [DocumentIssuer, DocumentPdfService, DocumentRepository],
})
export class DocumentsModule {}
