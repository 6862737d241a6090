import {
  Body,
  Controller,
  Delete,
  Get,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint, IdParam } from '../common/decorators.js';
import type { Page } from '../common/pagination.js';
import { type RevisionQuery, revisionQuerySchema } from '../common/revision.js';
import {
  type CreateOfferRequest,
  createOfferRequestSchema,
  type Offer,
  type OfferListQuery,
  offerListQuerySchema,
  offerPageSchema,
  type OfferRequest,
  offerRequestSchema,
  offerSchema,
} from './offers.dto.js';
import { OffersService } from './offers.service.js';

@Controller('offers')
export class OffersController {
  constructor(private readonly offers: OffersService) {}

  @Get()
  @Endpoint({ access: ['staff'], response: offerPageSchema })
  listOffers(
    @CurrentActor() actor: Actor,
    @Query({ schema: offerListQuerySchema }) query: OfferListQuery,
  ): Promise<Page<Offer>> {
    return this.offers.listOffers(actor, query);
  }

  @Get(':id')
  @Endpoint({ access: ['staff'], response: offerSchema })
  getOffer(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<Offer> {
    return this.offers.getOffer(actor, id);
  }

  @Post()
  @Endpoint({ access: ['staff'], response: offerSchema })
  createOffer(
    @CurrentActor() actor: Actor,
    @Body({ schema: createOfferRequestSchema }) request: CreateOfferRequest,
  ): Promise<Offer> {
    return this.offers.createOffer(actor, request);
  }

  @Put(':id')
  @Endpoint({ access: ['staff'], response: offerSchema })
  updateOffer(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: offerRequestSchema }) request: OfferRequest,
    @Query({ schema: revisionQuerySchema }) { revision }: RevisionQuery,
  ): Promise<Offer> {
    return this.offers.updateOffer(actor, id, request, revision);
  }

  @Delete(':id')
  @Endpoint({ access: ['staff'] })
  deleteOffer(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.offers.deleteOffer(actor, id);
  }
}
