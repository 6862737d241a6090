import { Injectable } from '@nestjs/common';
import {
  type Compilable,
  type Insertable,
  type Selectable,
  sql,
  type Updateable,
} from 'kysely';
import { Database } from '../database/database.js';
import { matchAnyId } from '../database/expressions.js';
import {
  parseRecordSet,
  serializeRecords,
  toRecordSet,
} from '../database/record-set.js';
import { ReusableQuery } from '../database/reusable-query.js';
import type {
  OrderEvents,
  OrderLines,
  Orders,
} from '../database/tables.generated.js';
import {
  ORDER_LINE_COLUMNS,
  type OrderLine,
  type OrderRow,
  type OrderTotals,
  UNDELIVERED_STATUSES,
} from './order.model.js';

const EVENT_COLUMNS = [
  'supplierId',
  'customerId',
  'orderId',
  'kind',
  'occurredAt',
  'actorUserId',
  'actorName',
  'actorRole',
  'reason',
] as const;

/** Locks and writes orders. Each method is one statement, whatever the number of rows. */
@Injectable()
export class OrderRepository {
  private readonly lineUpsertQuery = new ReusableQuery(
    this.buildLineUpsert.bind(this),
  );

  constructor(private readonly database: Database) {}

  findOrder(
    supplierId: string,
    orderId: string,
  ): Promise<OrderRow | undefined> {
    return this.database.query
      .selectFrom('orders')
      .selectAll()
      .where('supplierId', '=', supplierId)
      .where('id', '=', orderId)
      .executeTakeFirst();
  }

  lockOrders(supplierId: string, orderIds: string[]): Promise<OrderRow[]> {
    return this.selectForUpdate(supplierId)
      .where(matchAnyId('id', orderIds))
      .execute();
  }

  lockExpiredOrders(supplierId: string, now: string): Promise<OrderRow[]> {
    return this.selectForUpdate(supplierId)
      .where('status', '=', sql.lit('open' as const))
      .where('cutoffAt', '<=', now)
      .execute();
  }

  lockUndeliveredOrders(supplierId: string): Promise<OrderRow[]> {
    return this.selectForUpdate(supplierId)
      .where('status', 'in', UNDELIVERED_STATUSES)
      .execute();
  }

  async findLinesByOrderId(
    supplierId: string,
    orderIds: string[],
  ): Promise<Map<string, OrderLine[]>> {
    const lines = await this.database.query
      .selectFrom('orderLines')
      .select(['orderId', ...ORDER_LINE_COLUMNS])
      .where('supplierId', '=', supplierId)
      .where(matchAnyId('orderId', orderIds))
      .orderBy('position')
      .execute();
    return Map.groupBy(lines, line => line.orderId);
  }

  async findLines({ supplierId, id }: OrderRow): Promise<OrderLine[]> {
    return (await this.findLinesByOrderId(supplierId, [id])).get(id) ?? [];
  }

  /** Returns undefined when the clientId is taken or the site has an open order for the date. */
  insertOrder(order: Insertable<Orders>): Promise<OrderRow | undefined> {
    return this.database.query
      .insertInto('orders')
      .values(order)
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
  }

  /** Applies the same `changes` to each order and increments its version. */
  updateOrders(
    orderIds: string[],
    changes: Updateable<Orders>,
  ): Promise<OrderRow[]> {
    return this.database.query
      .updateTable('orders')
      .set(eb => ({ ...changes, version: eb('version', '+', 1) }))
      .where(matchAnyId('id', orderIds))
      .returningAll()
      .execute();
  }

  /** Writes each order's totals and increments its version. */
  updateTotals(totals: (OrderTotals & { id: string })[]): Promise<OrderRow[]> {
    return this.database.query
      .updateTable('orders')
      .from(toRecordSet('orders', totals).as('totals'))
      .set(eb => ({
        netMinor: eb.ref('totals.netMinor'),
        vatMinor: eb.ref('totals.vatMinor'),
        isEstimate: eb.ref('totals.isEstimate'),
        lineCount: eb.ref('totals.lineCount'),
        shortLineCount: eb.ref('totals.shortLineCount'),
        version: eb('orders.version', '+', 1),
      }))
      .whereRef('orders.id', '=', 'totals.id')
      .returningAll('orders')
      .execute();
  }

  /** Inserts new lines and updates existing ones, whose product snapshot is kept. */
  async upsertLines(
    contents: { order: OrderRow; lines: OrderLine[] }[],
  ): Promise<void> {
    const rows = contents.flatMap(
      ({ order: { id, supplierId, customerId }, lines }) =>
        lines.map(line => ({ ...line, supplierId, customerId, orderId: id })),
    );
    await this.lineUpsertQuery.execute(
      this.database.query,
      serializeRecords(rows),
    );
  }

  /** Sets each line's vatRate to its product's, or to 0. The caller recalculates the amounts. */
  async resetVatRates(
    supplierId: string,
    orderIds: string[],
    isVatRegistered: boolean,
  ): Promise<void> {
    await this.database.query
      .updateTable('orderLines')
      .from('products')
      .set(eb => ({
        vatRate: isVatRegistered ? eb.ref('products.vatRate') : 0,
      }))
      .whereRef('products.id', '=', 'orderLines.productId')
      .where('orderLines.supplierId', '=', supplierId)
      .where(matchAnyId('orderId', orderIds))
      .execute();
  }

  async deleteLinesExcept(
    order: OrderRow,
    keptLineIds: string[],
  ): Promise<void> {
    await this.database.query
      .deleteFrom('orderLines')
      .where('supplierId', '=', order.supplierId)
      .where('orderId', '=', order.id)
      .where(eb => eb.not(matchAnyId('id', keptLineIds)))
      .execute();
  }

  async insertEvents(events: Insertable<OrderEvents>[]): Promise<void> {
    await this.database.query
      .insertInto('orderEvents')
      .columns(EVENT_COLUMNS)
      .expression(eb =>
        eb
          .selectFrom(toRecordSet('orderEvents', events).as('event'))
          .select(EVENT_COLUMNS),
      )
      .execute();
  }

  private buildLineUpsert(linesJson: string): Compilable {
    const columns = [
      'supplierId',
      'customerId',
      'orderId',
      ...ORDER_LINE_COLUMNS,
    ] as const;
    return this.database.query
      .insertInto('orderLines')
      .columns(columns)
      .expression(eb =>
        eb
          .selectFrom(
            parseRecordSet<Selectable<OrderLines>>('orderLines', linesJson).as(
              'line',
            ),
          )
          .select(columns),
      )
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(eb => ({
          position: eb.ref('excluded.position'),
          orderedQty: eb.ref('excluded.orderedQty'),
          approvedQty: eb.ref('excluded.approvedQty'),
          actualWeightKg: eb.ref('excluded.actualWeightKg'),
          deliveredQty: eb.ref('excluded.deliveredQty'),
          lineTotalMinor: eb.ref('excluded.lineTotalMinor'),
          vatMinor: eb.ref('excluded.vatMinor'),
          isEstimate: eb.ref('excluded.isEstimate'),
          note: eb.ref('excluded.note'),
          batchReference: eb.ref('excluded.batchReference'),
          substitutesProductId: eb.ref('excluded.substitutesProductId'),
        })),
      );
  }

  /** Locks in id order, so that two bulk operations cannot deadlock. */
  private selectForUpdate(supplierId: string) {
    return this.database.query
      .selectFrom('orders')
      .selectAll()
      .where('supplierId', '=', supplierId)
      .orderBy('id')
      .forNoKeyUpdate();
  }
}
