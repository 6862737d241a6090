import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import {
  ApiError,
  NotFoundError,
  ValidationError,
} from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { assertRevision } from '../common/revision.js';
import {
  type LockedStop,
  RunLifecycleService,
} from './run-lifecycle.service.js';
import { RunPlanRepository } from './run-plan.repository.js';
import { RunQueryService } from './run-query.service.js';
import { type NewRun, RunRepository, type RunRow } from './run.repository.js';
import type {
  AddStopsRequest,
  CreateRunRequest,
  MoveStopRequest,
  ReorderStopsRequest,
  Run,
  UpdateRunRequest,
} from './runs.dto.js';
import { StopAssignmentService } from './stop-assignment.service.js';
import { StopRepository } from './stop.repository.js';

/** The changes that staff make to runs and their stops. */
@Injectable()
export class RunPlanningService {
  constructor(
    private readonly runs: RunRepository,
    private readonly stops: StopRepository,
    private readonly plans: RunPlanRepository,
    private readonly queries: RunQueryService,
    private readonly assignments: StopAssignmentService,
    private readonly lifecycle: RunLifecycleService,
    private readonly clock: Clock,
  ) {}

  async createRun(
    actor: Actor,
    { orderIds, ...details }: CreateRunRequest,
  ): Promise<Run> {
    const { supplierId } = actor;
    await this.assertActiveDriver(supplierId, details.driverId);
    await this.runs.lockPlan(supplierId);
    await this.assertNameAvailable({ supplierId, ...details });
    const [run] = await this.runs.insertRuns([{ supplierId, ...details }]);
    return this.addStops(actor, run.id, { orderIds });
  }

  async updateRun(
    actor: Actor,
    runId: string,
    request: UpdateRunRequest,
    revision?: string,
  ): Promise<Run> {
    const run = await this.lockPlanOfRun(actor.supplierId, runId);
    assertRevision(await this.queries.getRun(actor, runId), revision);
    if (request.driverId !== run.driverId) {
      await this.assertActiveDriver(actor.supplierId, request.driverId);
    }
    if (request.name.toLowerCase() !== run.name.toLowerCase()) {
      await this.assertNameAvailable({ ...run, ...request });
    }
    await this.runs.updateRun(runId, request);
    return this.queries.getRun(actor, runId);
  }

  async deleteRun(actor: Actor, runId: string): Promise<void> {
    const { supplierId } = actor;
    await this.lockPlanOfRun(supplierId, runId);
    const orders = await this.lifecycle.lockOrdersOfRun(supplierId, runId);
    const stops = await this.stops.findStopsOfRun(supplierId, runId);
    if (stops.some(stop => stop.status !== 'pending')) {
      throw new ApiError(
        'RESOURCE_IN_USE',
        `Run has delivered or skipped stops: runId=${runId}`,
      );
    }
    await this.lifecycle.removeStops(supplierId, stops);
    await this.runs.updateRun(runId, { removedAt: this.clock.getNow() });
    await this.lifecycle.syncOrderStatuses(actor, orders);
  }

  async addStops(
    actor: Actor,
    runId: string,
    { orderIds }: AddStopsRequest,
  ): Promise<Run> {
    const run = await this.lockPlanOfRun(actor.supplierId, runId);
    await this.assignments.assignOrders(
      actor,
      run.date,
      orderIds.map(orderId => ({ runId, orderId })),
    );
    return this.queries.getRun(actor, runId);
  }

  async reorderStops(
    actor: Actor,
    runId: string,
    { stopIds }: ReorderStopsRequest,
  ): Promise<Run> {
    const { supplierId } = actor;
    await this.lockPlanOfRun(supplierId, runId);
    await this.lifecycle.lockOrdersOfRun(supplierId, runId);
    const stops = await this.stops.findStopsOfRun(supplierId, runId);
    const requestedIds = new Set(stopIds);
    if (
      stops.length !== stopIds.length ||
      stops.some(stop => !requestedIds.has(stop.id))
    ) {
      throw new ApiError(
        'RUN_CHANGED',
        `stopIds differ from the stops of runId=${runId}`,
      );
    }
    // Reusing the same numbers keeps them distinct from those of removed stops, which may return.
    await this.stops.updateSequences(
      stopIds.map((id, index) => ({ id, sequence: stops[index].sequence })),
    );
    return this.queries.getRun(actor, runId);
  }

  async removeStop(actor: Actor, stopId: string): Promise<void> {
    const { stop, order } = await this.lockPendingStop(actor, stopId);
    await this.lifecycle.removeStops(actor.supplierId, [stop]);
    await this.lifecycle.syncOrderStatuses(actor, [order]);
  }

  /** Replaces the stop, so that a late report from the first run's driver is a conflict. */
  async moveStop(
    actor: Actor,
    stopId: string,
    { runId }: MoveStopRequest,
  ): Promise<Run> {
    await this.lockPlanOfRun(actor.supplierId, runId);
    const { stop } = await this.lockPendingStop(actor, stopId);
    await this.runs.lockRuns(actor.supplierId, [stop.runId, runId]);
    await this.lifecycle.removeStops(actor.supplierId, [stop]);
    return this.addStops(actor, runId, { orderIds: [stop.orderId] });
  }

  private async lockPlanOfRun(
    supplierId: string,
    runId: string,
  ): Promise<RunRow> {
    await this.runs.lockPlan(supplierId);
    const run = await this.runs.findRun(supplierId, runId);
    if (!run) {
      throw new NotFoundError('Run', runId);
    }
    return run;
  }

  private async lockPendingStop(
    { supplierId }: Actor,
    stopId: string,
  ): Promise<LockedStop> {
    const { stop, order } = await this.lifecycle.lockStop(supplierId, stopId);
    if (stop.status !== 'pending' || stop.removedAt) {
      throw new ApiError('RUN_CHANGED', `Stop is not pending: id=${stopId}`);
    }
    return { stop, order };
  }

  /** Not a constraint: accepting a delivery conflict can restore a run whose name was reused. */
  private async assertNameAvailable(run: NewRun): Promise<void> {
    if (await this.runs.isNameTaken(run)) {
      throw new ApiError(
        'NAME_TAKEN',
        `Another run of date=${run.date} has the same name`,
      );
    }
  }

  private async assertActiveDriver(
    supplierId: string,
    driverId: string | null,
  ): Promise<void> {
    const drivers = await this.plans.findActiveDrivers(supplierId);
    if (driverId && !drivers.some(driver => driver.id === driverId)) {
      throw ValidationError.forField(
        'driverId',
        'Expected an active driver membership of the supplier',
      );
    }
  }
}
