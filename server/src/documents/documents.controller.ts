import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint, IdParam } from '../common/decorators.js';
import type { Page } from '../common/pagination.js';
import { createPdfResponse, PDF_CONTENT_TYPE } from '../pdf/pdf-file.js';
import { DocumentPdfService } from './document-pdf.service.js';
import {
  type DocumentListQuery,
  documentListQuerySchema,
  documentPageSchema,
  type DocumentSummary,
} from './documents.dto.js';
import { DocumentsService } from './documents.service.js';

@Controller('documents')
export class DocumentsController {
  constructor(
    private readonly documents: DocumentsService,
    private readonly pdfs: DocumentPdfService,
  ) {}

  @Get()
  @Endpoint({ access: ['customer', 'staff'], response: documentPageSchema })
  listDocuments(
    @CurrentActor() actor: Actor,
    @Query({ schema: documentListQuerySchema }) query: DocumentListQuery,
  ): Promise<Page<DocumentSummary>> {
    return this.documents.listDocuments(actor, query);
  }

  @Get(':id')
  @Endpoint({ access: ['customer', 'staff'], contentType: PDF_CONTENT_TYPE })
  async downloadDocument(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    return createPdfResponse(await this.pdfs.getPdf(actor.supplierId, id));
  }
}
