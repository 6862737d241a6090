import { Body, Controller, Delete, Get, Post, Put } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint, IdParam } from '../common/decorators.js';
import {
  type AssignCustomersRequest,
  assignCustomersRequestSchema,
  type CreatePriceListRequest,
  createPriceListRequestSchema,
  type PriceList,
  type PriceListCollection,
  priceListCollectionSchema,
  priceListSchema,
  type PriceListSummary,
  priceListSummarySchema,
  type RenamePriceListRequest,
  renamePriceListRequestSchema,
  type UpdatePricesRequest,
  updatePricesRequestSchema,
} from './price-lists.dto.js';
import { PriceListsService } from './price-lists.service.js';

@Controller('price-lists')
export class PriceListsController {
  constructor(private readonly priceLists: PriceListsService) {}

  @Get()
  @Endpoint({ access: ['staff'], response: priceListCollectionSchema })
  listPriceLists(@CurrentActor() actor: Actor): Promise<PriceListCollection> {
    return this.priceLists.listPriceLists(actor);
  }

  @Get(':id')
  @Endpoint({ access: ['staff'], response: priceListSchema })
  getPriceList(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<PriceList> {
    return this.priceLists.getPriceList(actor, id);
  }

  @Post()
  @Endpoint({ access: ['staff'], response: priceListSummarySchema })
  createPriceList(
    @CurrentActor() actor: Actor,
    @Body({ schema: createPriceListRequestSchema })
    request: CreatePriceListRequest,
  ): Promise<PriceListSummary> {
    return this.priceLists.createPriceList(actor, request);
  }

  @Put(':id')
  @Endpoint({ access: ['staff'], response: priceListSummarySchema })
  renamePriceList(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: renamePriceListRequestSchema })
    request: RenamePriceListRequest,
  ): Promise<PriceListSummary> {
    return this.priceLists.renamePriceList(actor, id, request);
  }

  @Delete(':id')
  @Endpoint({ access: ['staff'] })
  deletePriceList(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.priceLists.deletePriceList(actor, id);
  }

  @Post(':id/prices')
  @Endpoint({ access: ['staff'], response: priceListSchema })
  updatePrices(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: updatePricesRequestSchema }) request: UpdatePricesRequest,
  ): Promise<PriceList> {
    return this.priceLists.updatePrices(actor, id, request);
  }

  @Post(':id/customers')
  @Endpoint({ access: ['staff'] })
  assignPriceListCustomers(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: assignCustomersRequestSchema })
    request: AssignCustomersRequest,
  ): Promise<void> {
    return this.priceLists.assignCustomers(actor, id, request);
  }
}
