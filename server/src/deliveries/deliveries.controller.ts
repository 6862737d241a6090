import { Body, Controller, Get, Post } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint, IdParam } from '../common/decorators.js';
import type { Page } from '../common/pagination.js';
import {
  type CompleteStopRequest,
  completeStopRequestSchema,
  type DeliveryConflict,
  deliveryConflictListSchema,
  type DriverRun,
  driverRunListSchema,
  type ReportResult,
  reportResultSchema,
  type SettleConflictRequest,
  settleConflictRequestSchema,
  type SkipStopRequest,
  skipStopRequestSchema,
} from './deliveries.dto.js';
import { DeliveryConflictService } from './delivery-conflict.service.js';
import { DeliveryService } from './delivery.service.js';

@Controller()
export class DeliveriesController {
  constructor(
    private readonly deliveries: DeliveryService,
    private readonly conflicts: DeliveryConflictService,
  ) {}

  @Get('runs/today')
  @Endpoint({ access: ['driver'], response: driverRunListSchema })
  listTodayRuns(@CurrentActor() actor: Actor): Promise<Page<DriverRun>> {
    return this.deliveries.listTodayRuns(actor);
  }

  @Post('stops/:id/complete')
  @Endpoint({ access: ['driver', 'staff'], response: reportResultSchema })
  completeStop(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: completeStopRequestSchema }) request: CompleteStopRequest,
  ): Promise<ReportResult> {
    return this.deliveries.completeStop(actor, id, request);
  }

  @Post('stops/:id/skip')
  @Endpoint({ access: ['driver', 'staff'], response: reportResultSchema })
  skipStop(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: skipStopRequestSchema }) request: SkipStopRequest,
  ): Promise<ReportResult> {
    return this.deliveries.skipStop(actor, id, request);
  }

  @Get('delivery-conflicts')
  @Endpoint({ access: ['staff'], response: deliveryConflictListSchema })
  listDeliveryConflicts(
    @CurrentActor() actor: Actor,
  ): Promise<Page<DeliveryConflict>> {
    return this.conflicts.listConflicts(actor);
  }

  @Post('delivery-conflicts/:id/settle')
  @Endpoint({ access: ['staff'] })
  settleDeliveryConflict(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: settleConflictRequestSchema })
    request: SettleConflictRequest,
  ): Promise<void> {
    return this.conflicts.settleConflict(actor, id, request);
  }
}
