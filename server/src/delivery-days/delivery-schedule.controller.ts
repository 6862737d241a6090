import { Body, Controller, Get, Param, Post, Put, Query } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint } from '../common/decorators.js';
import { type RevisionQuery, revisionQuerySchema } from '../common/revision.js';
import { dateSchema } from '../common/schemas.js';
import { DateOrdersService } from './date-orders.service.js';
import {
  type CancelOrdersInput,
  cancelOrdersInputSchema,
  type CutoffRule,
  cutoffRuleSchema,
  type DeliverySchedule,
  deliveryScheduleSchema,
  type MoveOrdersInput,
  moveOrdersInputSchema,
  type PatternUpdate,
  patternUpdateSchema,
  type UndeliveredOrderList,
  undeliveredOrderListSchema,
  type WeeklyPatternInput,
  weeklyPatternInputSchema,
} from './delivery-schedule.dto.js';
import { DeliveryScheduleService } from './delivery-schedule.service.js';

function DateParam(): ParameterDecorator {
  return Param('date', { schema: dateSchema });
}

@Controller('delivery-schedule')
export class DeliveryScheduleController {
  constructor(
    private readonly schedule: DeliveryScheduleService,
    private readonly dateOrders: DateOrdersService,
  ) {}

  @Get()
  @Endpoint({ access: ['staff'], response: deliveryScheduleSchema })
  getDeliverySchedule(@CurrentActor() actor: Actor): Promise<DeliverySchedule> {
    return this.schedule.getSchedule(actor);
  }

  @Put('pattern')
  @Endpoint({ access: ['staff'], response: patternUpdateSchema })
  updateWeeklyPattern(
    @CurrentActor() actor: Actor,
    @Body({ schema: weeklyPatternInputSchema }) input: WeeklyPatternInput,
    @Query({ schema: revisionQuerySchema }) { revision }: RevisionQuery,
  ): Promise<PatternUpdate> {
    return this.schedule.updateWeeklyPattern(actor, input, revision);
  }

  @Post('dates/:date/open')
  @Endpoint({ access: ['staff'] })
  openDeliveryDate(
    @CurrentActor() actor: Actor,
    @DateParam() date: string,
    @Body({ schema: cutoffRuleSchema }) rule: CutoffRule,
  ): Promise<void> {
    return this.schedule.openDate(actor, date, rule);
  }

  @Post('dates/:date/close')
  @Endpoint({ access: ['staff'] })
  closeDeliveryDate(
    @CurrentActor() actor: Actor,
    @DateParam() date: string,
  ): Promise<void> {
    return this.schedule.closeDate(actor, date);
  }

  @Get('dates/:date/orders')
  @Endpoint({ access: ['staff'], response: undeliveredOrderListSchema })
  listUndeliveredOrders(
    @CurrentActor() actor: Actor,
    @DateParam() date: string,
  ): Promise<UndeliveredOrderList> {
    return this.dateOrders.listOrders(actor, date);
  }

  @Post('dates/:date/orders/move')
  @Endpoint({ access: ['staff'] })
  moveDateOrders(
    @CurrentActor() actor: Actor,
    @DateParam() date: string,
    @Body({ schema: moveOrdersInputSchema }) input: MoveOrdersInput,
  ): Promise<void> {
    return this.dateOrders.moveOrders(actor, date, input);
  }

  @Post('dates/:date/orders/cancel')
  @Endpoint({ access: ['staff'] })
  cancelDateOrders(
    @CurrentActor() actor: Actor,
    @DateParam() date: string,
    @Body({ schema: cancelOrdersInputSchema }) input: CancelOrdersInput,
  ): Promise<void> {
    return this.dateOrders.cancelOrders(actor, date, input);
  }
}
