import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Database } from '../database/database.js';
import type { SupplierUser } from './users.dto.js';

@Injectable()
export class UserRepository {
  constructor(private readonly database: Database) {}

  /**
   * Returns pending invitations, newest first, and then memberships by name. An invitation is not
   * joined to `users`, so it cannot reveal an account with another supplier.
   */
  async findUsers(supplierId: string, now: string): Promise<SupplierUser[]> {
    const { rows } = await sql<SupplierUser>`
      with entries as (
        select id, email, null as display_name, role, customer_id, created_at, expires_at,
          case when not is_sent then 'sending' when expires_at <= ${now} then 'expired'
            else 'invited' end as status
        from invitations where supplier_id = ${supplierId}
        union all
        select m.id, u.email, u.display_name, m.role, m.customer_id, m.created_at, null,
          case when m.active then 'active' else 'disabled' end
        from memberships m join users u on u.id = m.user_id and u.active
        where m.supplier_id = ${supplierId}
      )
      select entries.*, customers.name as customer_name
      from entries left join customers on customers.id = entries.customer_id
      order by lower(display_name) nulls first, entries.created_at desc
    `.execute(this.database.query);
    return rows;
  }

  /** Locks in id order, so that concurrent callers cannot deadlock. */
  lockActiveStaffMemberships(supplierId: string): Promise<{ id: string }[]> {
    return this.database.query
      .selectFrom('memberships')
      .select('id')
      .where(eb => eb.and({ supplierId, role: 'staff', active: true }))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
  }

  /** Returns false if the membership does not exist or its user was erased. */
  async updateMembership(
    supplierId: string,
    membershipId: string,
    active: boolean,
  ): Promise<boolean> {
    const { numUpdatedRows } = await this.database.query
      .updateTable('memberships')
      .from('users')
      .set({ active })
      .whereRef('users.id', '=', 'memberships.userId')
      .where('users.active', '=', true)
      .where('memberships.supplierId', '=', supplierId)
      .where('memberships.id', '=', membershipId)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  }
}
