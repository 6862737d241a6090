import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { OccurrenceOutcome } from '../database/tables.generated.js';
import type { StandingOrderRow } from './standing-order.repository.js';

export interface OccurrenceResult {
  outcome: OccurrenceOutcome;
  orderId?: string;
  droppedProductNames?: string[];
}

@Injectable()
export class OccurrenceRepository {
  constructor(private readonly database: Database) {}

  async findExistingOrderId(
    { supplierId, customerId, siteId }: StandingOrderRow,
    deliveryDate: string,
  ): Promise<string | undefined> {
    const order = await this.database.query
      .selectFrom('orders')
      .select('id')
      .where(eb => eb.and({ supplierId, customerId, siteId, deliveryDate }))
      .where('status', '<>', 'cancelled')
      .executeTakeFirst();
    return order?.id;
  }

  async insertOccurrence(
    { id: standingOrderId, supplierId, customerId }: StandingOrderRow,
    deliveryDate: string,
    result: OccurrenceResult,
  ): Promise<void> {
    await this.database.query
      .insertInto('standingOrderOccurrences')
      .values({
        supplierId,
        customerId,
        standingOrderId,
        deliveryDate,
        ...result,
      })
      .execute();
  }
}
