import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { ApiError } from '../common/api-error.js';
import { RunPlanRepository, type RunWithStops } from './run-plan.repository.js';
import { RunQueryService } from './run-query.service.js';
import { RunRepository } from './run.repository.js';
import type { Run, RunOrder, RunPlan } from './runs.dto.js';
import {
  type StopAssignment,
  StopAssignmentService,
} from './stop-assignment.service.js';

type NamedRun = Pick<Run, 'id' | 'name'>;

function findRunByName<Item extends NamedRun>(
  runs: Item[],
  name: string,
): Item | undefined {
  return runs.find(run => run.name.toLowerCase() === name.toLowerCase());
}

/** Gives each order the run and position that its site had in `previousRuns`. */
function matchOrdersToRuns(
  orders: RunOrder[],
  runs: NamedRun[],
  previousRuns: RunWithStops[],
): StopAssignment[] {
  const ordersBySiteId = Map.groupBy(orders, order => order.siteId);
  const assignments: StopAssignment[] = [];
  for (const run of runs) {
    for (const stop of findRunByName(previousRuns, run.name)?.stops ?? []) {
      const { siteId } = stop.order;
      for (const order of ordersBySiteId.get(siteId) ?? []) {
        assignments.push({ runId: run.id, orderId: order.id });
      }
      ordersBySiteId.delete(siteId);
    }
  }
  return assignments;
}

@Injectable()
export class RunCopyService {
  constructor(
    private readonly runs: RunRepository,
    private readonly plans: RunPlanRepository,
    private readonly queries: RunQueryService,
    private readonly assignments: StopAssignmentService,
  ) {}

  /** Runs are matched by name, so calling it again places only the orders that arrived since. */
  async copyPreviousRuns(actor: Actor, date: string): Promise<RunPlan> {
    const { supplierId } = actor;
    await this.runs.lockPlan(supplierId);
    const plan = await this.queries.getPlan(actor, date);
    if (!plan.previousPlanDate) {
      throw new ApiError(
        'NOT_FOUND',
        `No earlier run on the weekday of date=${date}`,
      );
    }
    const previousRuns = await this.plans.findRuns(supplierId, {
      date: plan.previousPlanDate,
    });
    const newRuns = await this.runs.insertRuns(
      previousRuns
        .filter(run => run.stops.length > 0)
        .filter(run => !findRunByName(plan.runs, run.name))
        .map(({ name, driverId }) => ({
          supplierId,
          date,
          name,
          driverId: plan.drivers.find(({ id }) => id === driverId)?.id ?? null,
        })),
    );
    const dueOrders = plan.unassignedOrders.filter(
      order => order.deliveryDate === date && order.skipReason === null,
    );
    await this.assignments.assignOrders(
      actor,
      date,
      matchOrdersToRuns(dueOrders, [...plan.runs, ...newRuns], previousRuns),
    );
    return this.queries.getPlan(actor, date);
  }
}
