import { Injectable } from '@nestjs/common';
import { sql, type Updateable } from 'kysely';
import { Database } from '../database/database.js';
import type { Suppliers } from '../database/tables.generated.js';
import type { BusinessDetails, SetupStatus } from './suppliers.dto.js';

@Injectable()
export class SupplierRepository {
  constructor(private readonly database: Database) {}

  getDetails(
    supplierId: string,
  ): Promise<Omit<BusinessDetails, 'availableTimezones' | 'revision'>> {
    const { query } = this.database;
    const invoiceKey = { supplierId, kind: 'invoice' } as const;
    const nextNumber = query
      .selectFrom('documentCounters')
      .select('nextNumber')
      .where(eb => eb.and(invoiceKey));
    const invoices = query
      .selectFrom('documents')
      .select('id')
      .where(eb => eb.and(invoiceKey));
    return query
      .selectFrom('suppliers')
      .select(eb => [
        'name',
        'addressLines',
        'postcode',
        'contactEmail',
        'contactPhone',
        'vatNumber',
        'paymentDetails',
        'defaultPaymentTermsDays',
        'timezone',
        'invoicePrefix',
        eb.fn.coalesce(nextNumber, eb.lit(1)).as('nextInvoiceNumber'),
        eb.exists(invoices).$castTo<boolean>().as('hasInvoices'),
      ])
      .where('id', '=', supplierId)
      .executeTakeFirstOrThrow();
  }

  async getSetupStatus(
    supplierId: string,
    today: string,
  ): Promise<SetupStatus> {
    const { rows } = await sql<SetupStatus>`
      select
        postcode <> '' and contact_email <> '' as has_business_details,
        exists (select from products where supplier_id = s.id and active) as has_products,
        exists (select from price_list_items where supplier_id = s.id) as has_prices,
        exists (select from delivery_days where supplier_id = s.id and open and date >= ${today})
          as has_delivery_days,
        exists (select from sites where supplier_id = s.id) as has_customers,
        exists (select from memberships where supplier_id = s.id and role <> 'staff')
          or exists (select from invitations where supplier_id = s.id and role <> 'staff')
          as has_users
      from suppliers s where s.id = ${supplierId}`.execute(this.database.query);
    return rows[0];
  }

  async updateSupplier(
    supplierId: string,
    changes: Updateable<Suppliers>,
  ): Promise<void> {
    await this.database.query
      .updateTable('suppliers')
      .set(changes)
      .where('id', '=', supplierId)
      .execute();
  }

  async setNextInvoiceNumber(
    supplierId: string,
    nextNumber: number,
  ): Promise<void> {
    await this.database.query
      .insertInto('documentCounters')
      .values({ supplierId, kind: 'invoice', nextNumber })
      .onConflict(conflict =>
        conflict.columns(['supplierId', 'kind']).doUpdateSet({ nextNumber }),
      )
      .execute();
  }
}
