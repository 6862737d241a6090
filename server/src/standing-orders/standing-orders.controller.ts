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
import { type SiteQuery, siteQuerySchema } from '../ordering/ordering.dto.js';
import {
  type CreateStandingOrderRequest,
  createStandingOrderRequestSchema,
  type PauseRequest,
  pauseRequestSchema,
  type StandingOrder,
  type StandingOrderList,
  standingOrderListSchema,
  standingOrderSchema,
  type UpdateStandingOrderRequest,
  updateStandingOrderRequestSchema,
} from './standing-orders.dto.js';
import { StandingOrdersService } from './standing-orders.service.js';

@Controller('standing-orders')
export class StandingOrdersController {
  constructor(private readonly standingOrders: StandingOrdersService) {}

  @Get()
  @Endpoint({
    access: ['customer', 'staff'],
    response: standingOrderListSchema,
  })
  listStandingOrders(
    @CurrentActor() actor: Actor,
    @Query({ schema: siteQuerySchema }) query: SiteQuery,
  ): Promise<StandingOrderList> {
    return this.standingOrders.listStandingOrders(actor, query.siteId);
  }

  @Post()
  @Endpoint({ access: ['customer', 'staff'], response: standingOrderSchema })
  createStandingOrder(
    @CurrentActor() actor: Actor,
    @Body({ schema: createStandingOrderRequestSchema })
    request: CreateStandingOrderRequest,
  ): Promise<StandingOrder> {
    return this.standingOrders.createStandingOrder(actor, request);
  }

  @Put(':id')
  @Endpoint({ access: ['customer', 'staff'], response: standingOrderSchema })
  updateStandingOrder(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: updateStandingOrderRequestSchema })
    request: UpdateStandingOrderRequest,
  ): Promise<StandingOrder> {
    return this.standingOrders.updateStandingOrder(actor, id, request);
  }

  @Put(':id/pause')
  @Endpoint({ access: ['customer', 'staff'], response: standingOrderSchema })
  pauseStandingOrder(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: pauseRequestSchema }) request: PauseRequest,
  ): Promise<StandingOrder> {
    return this.standingOrders.setPause(actor, id, request);
  }

  @Delete(':id/pause')
  @Endpoint({ access: ['customer', 'staff'], response: standingOrderSchema })
  resumeStandingOrder(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<StandingOrder> {
    return this.standingOrders.setPause(actor, id, null);
  }

  @Delete(':id')
  @Endpoint({ access: ['customer', 'staff'] })
  endStandingOrder(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.standingOrders.endStandingOrder(actor, id);
  }
}
