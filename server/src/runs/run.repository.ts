import { Injectable } from '@nestjs/common';
import { type Selectable, sql, type Updateable } from 'kysely';
import { acquireExclusiveLock } from '../database/advisory-locks.js';
import { Database } from '../database/database.js';
import { matchAnyId } from '../database/expressions.js';
import type { Runs, RunStatus } from '../database/tables.generated.js';

export type RunRow = Selectable<Runs>;
export type NewRun = Pick<RunRow, 'supplierId' | 'date' | 'name' | 'driverId'>;

/**
 * Transactions take locks in one order: the supplier's plan, then orders, then runs. An order's
 * lock guards its stops, and a run's lock guards its status and driver.
 */
@Injectable()
export class RunRepository {
  constructor(private readonly database: Database) {}

  /** Prevents other transactions from adding stops, so a run's orders are known before locking. */
  async lockPlan(supplierId: string): Promise<void> {
    await acquireExclusiveLock(this.database.query, `run-plan:${supplierId}`);
  }

  /** Locks in id order, and includes removed runs. */
  lockRuns(supplierId: string, runIds: string[]): Promise<RunRow[]> {
    return this.database.query
      .selectFrom('runs')
      .selectAll()
      .where('supplierId', '=', supplierId)
      .where(matchAnyId('id', runIds))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
  }

  findRun(supplierId: string, id: string): Promise<RunRow | undefined> {
    return this.database.query
      .selectFrom('runs')
      .selectAll()
      .where(eb => eb.and({ supplierId, id }))
      .where('removedAt', 'is', null)
      .executeTakeFirst();
  }

  async isNameTaken({ supplierId, date, name }: NewRun): Promise<boolean> {
    const row = await this.database.query
      .selectFrom('runs')
      .select('id')
      .where(eb => eb.and({ supplierId, date }))
      .where(sql<boolean>`lower(name) = lower(${name})`)
      .where('removedAt', 'is', null)
      .executeTakeFirst();
    return row !== undefined;
  }

  async hasAssignment(assignment: {
    supplierId: string;
    runId: string;
    driverId: string;
  }): Promise<boolean> {
    const row = await this.database.query
      .selectFrom('runAssignments')
      .select('runId')
      .where(eb => eb.and(assignment))
      .executeTakeFirst();
    return row !== undefined;
  }

  async insertRuns(runs: NewRun[]): Promise<RunRow[]> {
    if (runs.length === 0) {
      return [];
    }
    return this.database.query
      .insertInto('runs')
      .values(runs)
      .returningAll()
      .execute();
  }

  async updateRun(id: string, changes: Updateable<Runs>): Promise<void> {
    await this.database.query
      .updateTable('runs')
      .set(changes)
      .where('id', '=', id)
      .execute();
  }

  restoreRun(id: string): Promise<RunRow> {
    return this.database.query
      .updateTable('runs')
      .set({ removedAt: null })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  /** Derives each run's status from its stops. Locking first lets it see concurrent completions. */
  async refreshStatuses(supplierId: string, runIds: string[]): Promise<void> {
    await this.lockRuns(supplierId, runIds);
    await this.database.query
      .updateTable('runs')
      .set({
        status: sql<RunStatus>`(
          select case
            when coalesce(bool_and(stop.status <> 'pending'), runs.started_at is not null) then 'done'
            when runs.started_at is not null then 'in_progress'
            else 'planned'
          end::run_status
          from run_stops stop
          where stop.supplier_id = runs.supplier_id and stop.run_id = runs.id
            and stop.removed_at is null)`,
      })
      .where(matchAnyId('id', runIds))
      .execute();
  }
}
