import { Injectable } from '@nestjs/common';
import type { Selectable, Updateable } from 'kysely';
import { Database } from '../database/database.js';
import type { Sites } from '../database/tables.generated.js';
import type { SiteInput } from './sites.dto.js';

export type SiteRow = Selectable<Sites>;

@Injectable()
export class SiteRepository {
  constructor(private readonly database: Database) {}

  findSite(supplierId: string, id: string): Promise<SiteRow | undefined> {
    return this.database.query
      .selectFrom('sites')
      .selectAll()
      .where(eb => eb.and({ supplierId, id }))
      .executeTakeFirst();
  }

  async insertSite(
    supplierId: string,
    customerId: string,
    site: SiteInput,
  ): Promise<void> {
    await this.database.query
      .insertInto('sites')
      .values({ supplierId, customerId, ...site })
      .execute();
  }

  async updateSite(
    supplierId: string,
    id: string,
    changes: Updateable<Sites>,
  ): Promise<void> {
    await this.database.query
      .updateTable('sites')
      .set(changes)
      .where(eb => eb.and({ supplierId, id }))
      .execute();
  }

  async deleteSite(supplierId: string, id: string): Promise<void> {
    await this.database.query
      .deleteFrom('sites')
      .where(eb => eb.and({ supplierId, id }))
      .execute();
  }
}
