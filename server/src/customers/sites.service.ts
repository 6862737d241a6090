import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { NotFoundError } from '../common/api-error.js';
import { addRevision, assertRevision } from '../common/revision.js';
import { rejectDuplicateName } from '../database/constraint-errors.js';
import { Database } from '../database/database.js';
import { lockRow } from '../database/supplier-rows.js';
import { StandingOrdersService } from '../standing-orders/standing-orders.service.js';
import { rejectReferencedRow } from './customer-errors.js';
import type { ArchiveInput, Customer } from './customers.dto.js';
import { CustomersService } from './customers.service.js';
import { SiteRepository, type SiteRow } from './site.repository.js';
import { EDITABLE_SITE_FIELDS, type SiteInput } from './sites.dto.js';

/** Creating or updating a site returns its customer, with all of the customer's sites. */
@Injectable()
export class SitesService {
  constructor(
    private readonly database: Database,
    private readonly sites: SiteRepository,
    private readonly customers: CustomersService,
    private readonly standingOrders: StandingOrdersService,
  ) {}

  async createSite(
    actor: Actor,
    customerId: string,
    site: SiteInput,
  ): Promise<Customer> {
    await this.customers.getSummary(actor, customerId);
    await this.sites
      .insertSite(actor.supplierId, customerId, site)
      .catch(rejectDuplicateName);
    return this.customers.getCustomer(actor, customerId);
  }

  async updateSite(
    actor: Actor,
    id: string,
    changes: SiteInput,
    revision?: string,
  ): Promise<Customer> {
    const { supplierId } = actor;
    await lockRow(this.database.query, { table: 'sites', supplierId, id });
    const site = await this.getSite(actor, id);
    assertRevision(addRevision(site, EDITABLE_SITE_FIELDS), revision);
    await this.sites
      .updateSite(supplierId, id, changes)
      .catch(rejectDuplicateName);
    return this.customers.getCustomer(actor, site.customerId);
  }

  async setArchived(
    actor: Actor,
    id: string,
    { archived }: ArchiveInput,
  ): Promise<Customer> {
    const current = await this.getSite(actor, id);
    await this.sites.updateSite(actor.supplierId, id, { archived });
    if (current.archived && !archived) {
      await this.standingOrders.restartStandingOrders(actor, { siteId: id });
    }
    return this.customers.getCustomer(actor, current.customerId);
  }

  async deleteSite(actor: Actor, id: string): Promise<void> {
    await this.getSite(actor, id);
    await this.sites
      .deleteSite(actor.supplierId, id)
      .catch(rejectReferencedRow);
  }

  private async getSite({ supplierId }: Actor, id: string): Promise<SiteRow> {
    const site = await this.sites.findSite(supplierId, id);
    if (!site) {
      throw new NotFoundError('Site', id);
    }
    return site;
  }
}
