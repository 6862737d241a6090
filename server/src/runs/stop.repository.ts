import { Injectable } from '@nestjs/common';
import { type Selectable, sql, type Updateable } from 'kysely';
import { NotFoundError } from '../common/api-error.js';
import { Database } from '../database/database.js';
import { matchAnyId } from '../database/expressions.js';
import { toRecordSet } from '../database/record-set.js';
import type { RunStatus, RunStops } from '../database/tables.generated.js';

export type StopRow = Selectable<RunStops>;
export type PendingStop = StopRow & { runDate: string; runStatus: RunStatus };

const KEY_COLUMNS = [
  'supplierId',
  'customerId',
  'runId',
  'orderId',
  'siteId',
] as const;

@Injectable()
export class StopRepository {
  constructor(private readonly database: Database) {}

  /** Includes a removed stop. */
  getStop(supplierId: string, id: string): Promise<StopRow> {
    return this.database.query
      .selectFrom('runStops')
      .selectAll()
      .where(eb => eb.and({ supplierId, id }))
      .executeTakeFirstOrThrow(() => new NotFoundError('Stop', id));
  }

  findStopsOfRun(supplierId: string, runId: string): Promise<StopRow[]> {
    return this.database.query
      .selectFrom('runStops')
      .selectAll()
      .where(eb => eb.and({ supplierId, runId }))
      .where('removedAt', 'is', null)
      .orderBy('sequence')
      .execute();
  }

  findPendingStops(
    supplierId: string,
    orders: { id: string }[],
  ): Promise<PendingStop[]> {
    const orderIds = orders.map(order => order.id);
    return this.database.query
      .selectFrom('runStops')
      .innerJoin('runs', 'runs.id', 'runStops.runId')
      .selectAll('runStops')
      .select(['runs.date as runDate', 'runs.status as runStatus'])
      .where('runStops.supplierId', '=', supplierId)
      .where(matchAnyId('orderId', orderIds))
      .where('runStops.status', '=', 'pending')
      .where('runStops.removedAt', 'is', null)
      .execute();
  }

  /** Inserts each stop after the last of its run, keeping the order of `stops`. */
  async appendStops(
    stops: Pick<StopRow, (typeof KEY_COLUMNS)[number]>[],
  ): Promise<void> {
    const rows = [...Map.groupBy(stops, stop => stop.runId).values()].flatMap(
      runStops =>
        runStops.map((stop, index) => ({ ...stop, sequence: index + 1 })),
    );
    await this.database.query
      .insertInto('runStops')
      .columns([...KEY_COLUMNS, 'sequence'])
      .expression(eb =>
        eb
          .selectFrom(toRecordSet('runStops', rows).as('stop'))
          .select(KEY_COLUMNS)
          .select(
            sql`stop.sequence + (
              select coalesce(max(sequence), 0) from run_stops
              where supplier_id = stop.supplier_id and run_id = stop.run_id)`.as(
              'sequence',
            ),
          ),
      )
      .execute();
  }

  async updateStops(
    stopIds: string[],
    changes: Updateable<RunStops>,
  ): Promise<void> {
    await this.database.query
      .updateTable('runStops')
      .set(changes)
      .where(matchAnyId('id', stopIds))
      .execute();
  }

  async updateSequences(
    sequences: Pick<StopRow, 'id' | 'sequence'>[],
  ): Promise<void> {
    await this.database.query
      .updateTable('runStops')
      .from(toRecordSet('runStops', sequences).as('reordered'))
      .set(eb => ({ sequence: eb.ref('reordered.sequence') }))
      .whereRef('runStops.id', '=', 'reordered.id')
      .execute();
  }
}
