import {
  Body,
  Controller,
  Delete,
  Get,
  Post,
  Put,
  Query,
  type StreamableFile,
} from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint, IdParam } from '../common/decorators.js';
import { type RevisionQuery, revisionQuerySchema } from '../common/revision.js';
import { createPdfResponse, PDF_CONTENT_TYPE } from '../pdf/pdf-file.js';
import { RunCopyService } from './run-copy.service.js';
import { RunLifecycleService } from './run-lifecycle.service.js';
import { RunPlanningService } from './run-planning.service.js';
import { RunQueryService } from './run-query.service.js';
import {
  type AddStopsRequest,
  addStopsRequestSchema,
  type CopyRunsRequest,
  copyRunsRequestSchema,
  type CreateRunRequest,
  createRunRequestSchema,
  type MoveStopRequest,
  moveStopRequestSchema,
  type ReorderStopsRequest,
  reorderStopsRequestSchema,
  type Run,
  type RunPlan,
  type RunPlanQuery,
  runPlanQuerySchema,
  runPlanSchema,
  runSchema,
  type StartRunRequest,
  startRunRequestSchema,
  type UpdateRunRequest,
  updateRunRequestSchema,
} from './runs.dto.js';

@Controller()
export class RunsController {
  constructor(
    private readonly queries: RunQueryService,
    private readonly planning: RunPlanningService,
    private readonly copies: RunCopyService,
    private readonly lifecycle: RunLifecycleService,
  ) {}

  @Get('runs')
  @Endpoint({ access: ['staff'], response: runPlanSchema })
  getRunPlan(
    @CurrentActor() actor: Actor,
    @Query({ schema: runPlanQuerySchema }) query: RunPlanQuery,
  ): Promise<RunPlan> {
    return this.queries.getPlan(actor, query.date);
  }

  @Post('runs')
  @Endpoint({ access: ['staff'], response: runSchema })
  createRun(
    @CurrentActor() actor: Actor,
    @Body({ schema: createRunRequestSchema }) request: CreateRunRequest,
  ): Promise<Run> {
    return this.planning.createRun(actor, request);
  }

  @Post('runs/copy')
  @Endpoint({ access: ['staff'], response: runPlanSchema })
  copyPreviousRuns(
    @CurrentActor() actor: Actor,
    @Body({ schema: copyRunsRequestSchema }) request: CopyRunsRequest,
  ): Promise<RunPlan> {
    return this.copies.copyPreviousRuns(actor, request.date);
  }

  @Put('runs/:id')
  @Endpoint({ access: ['staff'], response: runSchema })
  updateRun(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: updateRunRequestSchema }) request: UpdateRunRequest,
    @Query({ schema: revisionQuerySchema }) { revision }: RevisionQuery,
  ): Promise<Run> {
    return this.planning.updateRun(actor, id, request, revision);
  }

  @Delete('runs/:id')
  @Endpoint({ access: ['staff'] })
  deleteRun(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.planning.deleteRun(actor, id);
  }

  @Get('runs/:id/delivery-notes')
  @Endpoint({ access: ['staff'], contentType: PDF_CONTENT_TYPE })
  async downloadRunDeliveryNotes(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    return createPdfResponse(await this.queries.renderDeliveryNotes(actor, id));
  }

  @Post('runs/:id/start')
  @Endpoint({ access: ['driver'] })
  startRun(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: startRunRequestSchema }) request: StartRunRequest,
  ): Promise<void> {
    return this.lifecycle.startRun(actor, id, request);
  }

  @Post('runs/:id/stops')
  @Endpoint({ access: ['staff'], response: runSchema })
  addStops(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: addStopsRequestSchema }) request: AddStopsRequest,
  ): Promise<Run> {
    return this.planning.addStops(actor, id, request);
  }

  @Put('runs/:id/sequence')
  @Endpoint({ access: ['staff'], response: runSchema })
  reorderStops(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: reorderStopsRequestSchema }) request: ReorderStopsRequest,
  ): Promise<Run> {
    return this.planning.reorderStops(actor, id, request);
  }

  @Post('stops/:id/move')
  @Endpoint({ access: ['staff'], response: runSchema })
  moveStop(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: moveStopRequestSchema }) request: MoveStopRequest,
  ): Promise<Run> {
    return this.planning.moveStop(actor, id, request);
  }

  @Delete('stops/:id')
  @Endpoint({ access: ['staff'] })
  removeStop(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.planning.removeStop(actor, id);
  }
}
