import { Body, Controller, Get, Put, Query } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint } from '../common/decorators.js';
import { type RevisionQuery, revisionQuerySchema } from '../common/revision.js';
import {
  type BusinessDetails,
  type BusinessDetailsInput,
  businessDetailsInputSchema,
  businessDetailsSchema,
  type SetupStatus,
  setupStatusSchema,
} from './suppliers.dto.js';
import { SuppliersService } from './suppliers.service.js';

@Controller('supplier')
export class SuppliersController {
  constructor(private readonly suppliers: SuppliersService) {}

  @Get()
  @Endpoint({ access: ['staff'], response: businessDetailsSchema })
  getBusinessDetails(@CurrentActor() actor: Actor): Promise<BusinessDetails> {
    return this.suppliers.getBusinessDetails(actor);
  }

  @Put()
  @Endpoint({ access: ['staff'], response: businessDetailsSchema })
  updateBusinessDetails(
    @CurrentActor() actor: Actor,
    @Body({ schema: businessDetailsInputSchema }) input: BusinessDetailsInput,
    @Query({ schema: revisionQuerySchema }) { revision }: RevisionQuery,
  ): Promise<BusinessDetails> {
    return this.suppliers.updateBusinessDetails(actor, input, revision);
  }

  @Get('setup')
  @Endpoint({ access: ['staff'], response: setupStatusSchema })
  getSetupStatus(@CurrentActor() actor: Actor): Promise<SetupStatus> {
    return this.suppliers.getSetupStatus(actor);
  }
}
