import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { ApiError, NotFoundError } from '../common/api-error.js';
import { addRevision, assertRevision } from '../common/revision.js';
import { rejectDuplicateName } from '../database/constraint-errors.js';
import { Database } from '../database/database.js';
import { lockRow } from '../database/supplier-rows.js';
import { StandingOrdersService } from '../standing-orders/standing-orders.service.js';
import {
  rejectReferencedRow,
  rejectUnknownPriceList,
} from './customer-errors.js';
import { CustomerRepository } from './customer.repository.js';
import {
  type ArchiveInput,
  type Customer,
  type CustomerInput,
  customerInputSchema,
  type CustomerList,
  type CustomerListQuery,
  type CustomerSummary,
  type NewCustomerInput,
  type TradingTermsInput,
  tradingTermsInputSchema,
} from './customers.dto.js';
import { SiteRepository } from './site.repository.js';
import { EDITABLE_SITE_FIELDS } from './sites.dto.js';

const EDITABLE_FIELDS = [
  ...customerInputSchema.keyof().options,
  ...tradingTermsInputSchema.keyof().options,
];

@Injectable()
export class CustomersService {
  constructor(
    private readonly database: Database,
    private readonly customers: CustomerRepository,
    private readonly sites: SiteRepository,
    private readonly standingOrders: StandingOrdersService,
  ) {}

  async listCustomers(
    { supplierId }: Actor,
    query: CustomerListQuery,
  ): Promise<CustomerList> {
    return { items: await this.customers.findSummaries(supplierId, query) };
  }

  async getCustomer({ supplierId }: Actor, id: string): Promise<Customer> {
    const customer = await this.customers.findDetail(supplierId, id);
    if (!customer) {
      throw new NotFoundError('Customer', id);
    }
    return {
      ...addRevision(customer, EDITABLE_FIELDS),
      sites: customer.sites.map(site =>
        addRevision(site, EDITABLE_SITE_FIELDS),
      ),
    };
  }

  async getSummary(
    { supplierId }: Actor,
    id: string,
  ): Promise<CustomerSummary> {
    const customer = await this.customers.findSummary(supplierId, id);
    if (!customer) {
      throw new NotFoundError('Customer', id);
    }
    return customer;
  }

  async createCustomer(
    actor: Actor,
    { site, ...customer }: NewCustomerInput,
  ): Promise<Customer> {
    const id = await this.customers
      .insertCustomer(actor.supplierId, customer)
      .catch(rejectDuplicateName)
      .catch(rejectUnknownPriceList);
    await this.sites.insertSite(actor.supplierId, id, site);
    return this.getCustomer(actor, id);
  }

  async updateCustomer(
    actor: Actor,
    id: string,
    changes: CustomerInput | TradingTermsInput,
    revision?: string,
  ): Promise<Customer> {
    const { supplierId } = actor;
    await lockRow(this.database.query, { table: 'customers', supplierId, id });
    assertRevision(await this.getCustomer(actor, id), revision);
    await this.customers
      .updateCustomer(supplierId, id, changes)
      .catch(rejectDuplicateName)
      .catch(rejectUnknownPriceList);
    return this.getCustomer(actor, id);
  }

  async setArchived(
    actor: Actor,
    id: string,
    { archived }: ArchiveInput,
  ): Promise<Customer> {
    const current = await this.getSummary(actor, id);
    await this.customers.updateCustomer(actor.supplierId, id, { archived });
    if (current.archived && !archived) {
      await this.standingOrders.restartStandingOrders(actor, {
        customerId: id,
      });
    }
    return this.getCustomer(actor, id);
  }

  async deleteCustomer(actor: Actor, id: string): Promise<void> {
    await this.getSummary(actor, id);
    // offers.customer_ids is an array, which no foreign key protects.
    if (await this.customers.isNamedInOffer(actor.supplierId, id)) {
      throw new ApiError('RESOURCE_IN_USE', `An offer names customerId=${id}`);
    }
    await this.customers
      .deleteCustomerWithSites(actor.supplierId, id)
      .catch(rejectReferencedRow);
  }
}
