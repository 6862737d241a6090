import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { createPage, type Page } from '../common/pagination.js';
import {
  DocumentQueryRepository,
  getSortKey,
} from './document-query.repository.js';
import type { DocumentListQuery, DocumentSummary } from './documents.dto.js';

@Injectable()
export class DocumentsService {
  constructor(private readonly queries: DocumentQueryRepository) {}

  async listDocuments(
    actor: Actor,
    query: DocumentListQuery,
  ): Promise<Page<DocumentSummary>> {
    const rows = await this.queries.findSummaries(actor.supplierId, {
      ...query,
      customerId: actor.customerId ?? query.customerId,
    });
    return createPage(rows, query.limit, getSortKey);
  }
}
