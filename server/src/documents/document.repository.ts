import { Injectable } from '@nestjs/common';
import type { Selectable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { Database } from '../database/database.js';
import { matchAnyId } from '../database/expressions.js';
import { toRecordSet } from '../database/record-set.js';
import type { Documents } from '../database/tables.generated.js';
import { PDF_CONTENT_TYPE } from '../pdf/pdf-file.js';
import {
  type CreditNote,
  DOCUMENT_LINE_COLUMNS,
  type Invoice,
  type IssuedDocument,
} from './document.model.js';

const DOCUMENT_COLUMNS = [
  'id',
  'supplierId',
  'customerId',
  'orderId',
  'kind',
  'number',
  'reference',
  'issueDate',
  'dueDate',
  'netMinor',
  'vatMinor',
  'invoiceId',
  'snapshot',
  'storagePath',
  'createdAt',
] as const;

const LINE_COLUMNS = [
  'supplierId',
  'customerId',
  'documentId',
  'position',
  'issueDate',
  ...DOCUMENT_LINE_COLUMNS,
] as const;

/** Reads and writes whole documents. Each method is one statement, whatever the number of rows. */
@Injectable()
export class DocumentRepository {
  constructor(private readonly database: Database) {}

  /**
   * Returns the first of `count` consecutive numbers. The counter stays locked until the
   * transaction ends and rolls back with it, which keeps the numbers gap-free.
   */
  async allocateNumbers(
    supplierId: string,
    kind: 'invoice' | 'credit_note',
    count: number,
  ): Promise<number> {
    const { nextNumber } = await this.database.query
      .insertInto('documentCounters')
      .values({ supplierId, kind, nextNumber: 1 + count })
      .onConflict(conflict =>
        conflict.columns(['supplierId', 'kind']).doUpdateSet(eb => ({
          nextNumber: eb('documentCounters.nextNumber', '+', count),
        })),
      )
      .returning('nextNumber')
      .executeTakeFirstOrThrow();
    return nextNumber - count;
  }

  /** All `documents` must be of one kind. */
  async insertDocuments(documents: IssuedDocument[]): Promise<void> {
    await this.database.query
      .insertInto('documents')
      .columns(DOCUMENT_COLUMNS)
      .expression(eb =>
        eb
          .selectFrom(
            toRecordSet('documents', documents)
              .$castTo<Selectable<Documents>>()
              .as('document'),
          )
          .select(DOCUMENT_COLUMNS),
      )
      .execute();
  }

  async insertLines(documents: (Invoice | CreditNote)[]): Promise<void> {
    const rows = documents.flatMap(
      ({ id, supplierId, customerId, issueDate, lines }) =>
        lines.map((line, position) => ({
          ...line,
          supplierId,
          customerId,
          documentId: id,
          position,
          issueDate,
        })),
    );
    await this.database.query
      .insertInto('documentLines')
      .columns(LINE_COLUMNS)
      .expression(eb =>
        eb
          .selectFrom(toRecordSet('documentLines', rows).as('line'))
          .select(LINE_COLUMNS),
      )
      .execute();
  }

  async supersedeDeliveryNotes(
    supplierId: string,
    orderIds: string[],
    supersededAt: string,
  ): Promise<void> {
    await this.database.query
      .updateTable('documents')
      .set({ supersededAt })
      .where('supplierId', '=', supplierId)
      .where(matchAnyId('orderId', orderIds))
      .where('kind', '=', 'delivery_note')
      .where('supersededAt', 'is', null)
      .execute();
  }

  findDocument(
    supplierId: string,
    documentId: string,
  ): Promise<IssuedDocument | undefined> {
    return this.selectCurrentDocuments(supplierId)
      .where('id', '=', documentId)
      .executeTakeFirst();
  }

  findOrderDocuments<Kind extends IssuedDocument['kind']>(
    supplierId: string,
    orderIds: string[],
    kind: Kind,
  ): Promise<Extract<IssuedDocument, { kind: Kind }>[]> {
    return this.selectCurrentDocuments(supplierId)
      .where(matchAnyId('orderId', orderIds))
      .where('kind', '=', kind)
      .execute() as Promise<Extract<IssuedDocument, { kind: Kind }>[]>;
  }

  async findPdf({
    supplierId,
    storagePath,
  }: IssuedDocument): Promise<Buffer | undefined> {
    const file = await this.database.query
      .selectFrom('files')
      .select('content')
      .where(eb => eb.and({ supplierId, storagePath }))
      .executeTakeFirst();
    return file?.content;
  }

  /** Keeps the existing file when a concurrent download stored it first. */
  async insertPdf(
    { supplierId, customerId, storagePath }: IssuedDocument,
    content: Buffer,
  ): Promise<void> {
    await this.database.query
      .insertInto('files')
      .values({
        supplierId,
        customerId,
        storagePath,
        contentType: PDF_CONTENT_TYPE,
        content,
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }

  private selectCurrentDocuments(supplierId: string) {
    return this.database.query
      .selectFrom('documents')
      .select(DOCUMENT_COLUMNS)
      .select(eb =>
        jsonArrayFrom(
          eb
            .selectFrom('documentLines')
            .select(DOCUMENT_LINE_COLUMNS)
            .where('documentLines.supplierId', '=', supplierId)
            .whereRef('documentId', '=', 'documents.id')
            .orderBy('position'),
        ).as('lines'),
      )
      .where('supplierId', '=', supplierId)
      .where('supersededAt', 'is', null)
      .$castTo<IssuedDocument>();
  }
}
