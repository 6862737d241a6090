import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { type Insertable, type Kysely, sql } from 'kysely';
import { AppConfig } from '../config/app-config.js';
import { createConnectionPool } from '../database/connection.js';
import { Database } from '../database/database.js';
import type { DB, Suppliers } from '../database/tables.generated.js';

const ERASED_USER_NAME = 'Deleted user';

@Injectable()
export class OperatorRepository implements OnApplicationShutdown {
  /** Connects as the table owner, for the statements that span suppliers. */
  private readonly ownerPool: Kysely<DB>;

  constructor(
    config: AppConfig,
    private readonly database: Database,
  ) {
    this.ownerPool = createConnectionPool({
      connectionString: config.values.DATABASE_URL,
    });
  }

  /** Runs in the current transaction. */
  async insertSupplier(supplier: Insertable<Suppliers>): Promise<void> {
    await this.database.query
      .insertInto('suppliers')
      .values(supplier)
      .execute();
  }

  findSuppliers(): Promise<{ id: string; name: string }[]> {
    return this.ownerPool
      .selectFrom('suppliers')
      .select(['id', 'name'])
      .orderBy('name')
      .execute();
  }

  findSuppliersWithOnlyStaffUser(userId: string): Promise<{ name: string }[]> {
    return this.ownerPool
      .selectFrom('suppliers')
      .innerJoin('memberships', 'memberships.supplierId', 'suppliers.id')
      .select('name')
      .where(eb => eb.and({ role: 'staff', active: true }))
      .groupBy('suppliers.id')
      .having(sql<boolean>`bool_and(user_id = ${userId})`)
      .execute();
  }

  async findUserId(email: string): Promise<string | undefined> {
    const user = await this.ownerPool
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    return user?.id;
  }

  async deleteInvitations(email: string): Promise<number> {
    const { numDeletedRows } = await this.ownerPool
      .deleteFrom('invitations')
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    return Number(numDeletedRows);
  }

  /** Keeps the user's row, which orders reference. A new copy of a name or email belongs here too. */
  anonymizeUser(userId: string): Promise<void> {
    return this.ownerPool.transaction().execute(async transaction => {
      const statements = [
        transaction
          .updateTable('users')
          .set({
            email: `${userId}@erased.invalid`,
            displayName: ERASED_USER_NAME,
            passwordHash: '',
            active: false,
          })
          .where('id', '=', userId),
        transaction
          .updateTable('memberships')
          .set({ active: false })
          .where('userId', '=', userId),
        transaction
          .updateTable('orderEvents')
          .set({ actorName: ERASED_USER_NAME })
          .where('actorUserId', '=', userId),
        transaction.deleteFrom('sessions').where('userId', '=', userId),
        transaction.deleteFrom('passwordResets').where('userId', '=', userId),
      ];
      for (const statement of statements) {
        await statement.execute();
      }
    });
  }

  onApplicationShutdown(): Promise<void> {
    return this.ownerPool.destroy();
  }
}
