import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { parseCursor } from '../common/pagination.js';
import { dateSchema } from '../common/schemas.js';
import { Database } from '../database/database.js';
import { matchSubstring } from '../database/expressions.js';
import { documentKindSchema } from '../orders/orders.dto.js';
import type { DocumentListQuery, DocumentSummary } from './documents.dto.js';

const DOCUMENT_KINDS = documentKindSchema.options;
const integerSchema = z.coerce.number().pipe(z.int32());

// The cursor holds the index of the kind, whose name may contain the cursor's separator.
const sortKeySchema = z.tuple([
  dateSchema,
  integerSchema,
  integerSchema
    .transform(index => DOCUMENT_KINDS[index])
    .pipe(documentKindSchema),
  integerSchema,
]);

type DocumentSummaryRow = DocumentSummary & { number: number | null };

/** An order has one current delivery note, so its missing number never decides the sequence. */
export function getSortKey(document: DocumentSummaryRow): (string | number)[] {
  return [
    document.deliveryDate,
    document.orderNumber,
    DOCUMENT_KINDS.indexOf(document.kind),
    document.number ?? 0,
  ];
}

/** Reads documents in the shape of the API's responses. */
@Injectable()
export class DocumentQueryRepository {
  constructor(private readonly database: Database) {}

  /** Returns up to `limit + 1` current documents, latest order first and an order's together. */
  findSummaries(
    supplierId: string,
    { kind, customerId, siteId, search, cursor, limit }: DocumentListQuery,
  ): Promise<DocumentSummaryRow[]> {
    let query = this.database.query
      .selectFrom('orders')
      .innerJoin('documents', 'documents.orderId', 'orders.id')
      .innerJoin('sites', 'sites.id', 'orders.siteId')
      .select(eb => [
        'documents.id',
        'documents.kind',
        'documents.number',
        'documents.reference',
        'documents.orderId',
        'documents.issueDate',
        'documents.dueDate',
        'documents.createdAt',
        'orders.number as orderNumber',
        'orders.deliveryDate',
        'sites.name as siteName',
        eb('documents.netMinor', '+', eb.ref('documents.vatMinor')).as(
          'totalMinor',
        ),
      ])
      .where(eb =>
        eb.and({
          'orders.supplierId': supplierId,
          'orders.customerId': customerId,
          'orders.siteId': siteId,
          'documents.supplierId': supplierId,
          'documents.kind': kind,
        }),
      )
      .where('documents.supersededAt', 'is', null);
    if (search) {
      query = query.where(eb =>
        eb.or([
          matchSubstring('documents.reference', search),
          matchSubstring('orders.number', search),
          matchSubstring('orders.poReference', search),
        ]),
      );
    }
    if (cursor) {
      const [deliveryDate, orderNumber, cursorKind, number] = parseCursor(
        cursor,
        sortKeySchema,
      );
      query = query
        // Implied by the next condition, but only this one can use an index of orders.
        .where(eb =>
          eb(
            eb.refTuple('orders.deliveryDate', 'orders.number'),
            '<=',
            eb.tuple(deliveryDate, orderNumber),
          ),
        )
        .where(eb =>
          eb(
            eb.refTuple(
              'orders.deliveryDate',
              'orders.number',
              'documents.kind',
              'documents.number',
            ),
            '<',
            eb.tuple(deliveryDate, orderNumber, cursorKind, number),
          ),
        );
    }
    return query
      .orderBy('orders.deliveryDate', 'desc')
      .orderBy('orders.number', 'desc')
      .orderBy('documents.kind', 'desc')
      .orderBy('documents.number', 'desc')
      .limit(limit + 1)
      .execute();
  }
}
