import { Injectable } from '@nestjs/common';
import { type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { Database } from '../database/database.js';
import type { Customers, DB } from '../database/tables.generated.js';
import type {
  Customer,
  CustomerInput,
  CustomerListQuery,
  CustomerSummary,
} from './customers.dto.js';

interface CustomerDetail extends Omit<Customer, 'revision' | 'sites'> {
  sites: Omit<Customer['sites'][number], 'revision'>[];
}

@Injectable()
export class CustomerRepository {
  constructor(private readonly database: Database) {}

  findSummaries(
    supplierId: string,
    { filter }: CustomerListQuery,
  ): Promise<CustomerSummary[]> {
    return this.selectSummaries(supplierId)
      .$if(filter === 'active', query => query.where('archived', '=', false))
      .orderBy(sql`lower(customers.name)`)
      .execute();
  }

  findSummary(
    supplierId: string,
    customerId: string,
  ): Promise<CustomerSummary | undefined> {
    return this.selectSummaries(supplierId)
      .where('customers.id', '=', customerId)
      .executeTakeFirst();
  }

  findDetail(
    supplierId: string,
    customerId: string,
  ): Promise<CustomerDetail | undefined> {
    const { query } = this.database;
    const key = { supplierId, customerId };
    const orders = query.selectFrom('orders').where(eb => eb.and(key));
    const sites = query
      .selectFrom('sites')
      .selectAll()
      .select(eb =>
        eb('id', 'in', orders.select('siteId'))
          .$castTo<boolean>()
          .as('hasOrders'),
      )
      .where(eb => eb.and(key))
      .orderBy('archived')
      .orderBy('name');
    const users = query
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select(['displayName', 'email'])
      .where(eb => eb.and(key))
      .where('memberships.active', '=', true)
      .where('users.active', '=', true)
      .orderBy('displayName');

    return this.selectSummaries(supplierId)
      .innerJoin('suppliers', 'suppliers.id', 'customers.supplierId')
      .select([
        'customers.contactPhone',
        'notes',
        'billingAddressLines',
        'billingPostcode',
        'paymentTermsDays',
        'defaultPaymentTermsDays',
        'minimumOrderMinor',
        'deliveryWeekdays',
        orders
          .select(eb => eb.fn.countAll<number>().as('count'))
          .where('status', '<>', 'cancelled')
          .$asScalar()
          .$notNull()
          .as('orderCount'),
        orders
          .select(eb => eb.fn.max('deliveryDate').as('date'))
          .where('status', '=', 'delivered')
          .as('lastDeliveryDate'),
        jsonArrayFrom(sites).as('sites'),
        jsonArrayFrom(users).as('users'),
      ])
      .where('customers.id', '=', customerId)
      .executeTakeFirst();
  }

  async isNamedInOffer(
    supplierId: string,
    customerId: string,
  ): Promise<boolean> {
    const offer = await this.database.query
      .selectFrom('offers')
      .select('id')
      .where('supplierId', '=', supplierId)
      .where(sql<boolean>`${customerId} = any(customer_ids)`)
      .executeTakeFirst();
    return offer !== undefined;
  }

  async insertCustomer(
    supplierId: string,
    customer: CustomerInput,
  ): Promise<string> {
    const { id } = await this.database.query
      .insertInto('customers')
      .values({ supplierId, ...customer })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  }

  async updateCustomer(
    supplierId: string,
    id: string,
    changes: Updateable<Customers>,
  ): Promise<void> {
    await this.database.query
      .updateTable('customers')
      .set(changes)
      .where(eb => eb.and({ supplierId, id }))
      .execute();
  }

  async deleteCustomerWithSites(supplierId: string, id: string): Promise<void> {
    await this.database.query
      .deleteFrom('sites')
      .where(eb => eb.and({ supplierId, customerId: id }))
      .execute();
    await this.database.query
      .deleteFrom('customers')
      .where(eb => eb.and({ supplierId, id }))
      .execute();
  }

  private selectSummaries(
    supplierId: string,
  ): SelectQueryBuilder<DB, 'customers' | 'priceLists', CustomerSummary> {
    return this.database.query
      .selectFrom('customers')
      .innerJoin('priceLists', 'priceLists.id', 'customers.priceListId')
      .select(eb => [
        'customers.id',
        'customers.name',
        'customers.contactName',
        'customers.contactEmail',
        'customers.priceListId',
        'customers.onHold',
        'customers.archived',
        'priceLists.name as priceListName',
        eb
          .selectFrom('sites')
          .select(eb.fn.countAll<number>().as('count'))
          .where('sites.supplierId', '=', supplierId)
          .whereRef('sites.customerId', '=', 'customers.id')
          .where('sites.archived', '=', false)
          .$asScalar()
          .$notNull()
          .as('siteCount'),
      ])
      .where('customers.supplierId', '=', supplierId);
  }
}
