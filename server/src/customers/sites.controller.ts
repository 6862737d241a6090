import { Body, Controller, Delete, Post, Put, Query } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint, IdParam } from '../common/decorators.js';
import { type RevisionQuery, revisionQuerySchema } from '../common/revision.js';
import {
  type ArchiveInput,
  archiveInputSchema,
  type Customer,
  customerSchema,
} from './customers.dto.js';
import { type SiteInput, siteInputSchema } from './sites.dto.js';
import { SitesService } from './sites.service.js';

@Controller()
export class SitesController {
  constructor(private readonly sites: SitesService) {}

  @Post('customers/:id/sites')
  @Endpoint({ access: ['staff'], response: customerSchema })
  createSite(
    @CurrentActor() actor: Actor,
    @IdParam() customerId: string,
    @Body({ schema: siteInputSchema }) input: SiteInput,
  ): Promise<Customer> {
    return this.sites.createSite(actor, customerId, input);
  }

  @Put('sites/:id')
  @Endpoint({ access: ['staff'], response: customerSchema })
  updateSite(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: siteInputSchema }) input: SiteInput,
    @Query({ schema: revisionQuerySchema }) { revision }: RevisionQuery,
  ): Promise<Customer> {
    return this.sites.updateSite(actor, id, input, revision);
  }

  @Put('sites/:id/archived')
  @Endpoint({ access: ['staff'], response: customerSchema })
  setSiteArchived(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: archiveInputSchema }) input: ArchiveInput,
  ): Promise<Customer> {
    return this.sites.setArchived(actor, id, input);
  }

  @Delete('sites/:id')
  @Endpoint({ access: ['staff'] })
  deleteSite(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.sites.deleteSite(actor, id);
  }
}
