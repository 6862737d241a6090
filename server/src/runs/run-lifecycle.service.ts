import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Actor, SystemActor } from '../common/actor.js';
import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import {
  type OrderEvent,
  OrderEventService,
} from '../orders/order-event.service.js';
import { OrderMutationService } from '../orders/order-mutation.service.js';
import type { OrderRow } from '../orders/order.model.js';
import { OrderRepository } from '../orders/order.repository.js';
import { resolveDeviceTime } from './device-time.js';
import { RunRepository } from './run.repository.js';
import type { StartRunRequest } from './runs.dto.js';
import { StopRepository, type StopRow } from './stop.repository.js';

export interface LockedStop {
  stop: StopRow;
  order: OrderRow;
}

/** Keeps the statuses of runs, stops and orders in step. */
@Injectable()
export class RunLifecycleService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly runs: RunRepository,
    private readonly stops: StopRepository,
    private readonly orders: OrderRepository,
    private readonly mutations: OrderMutationService,
    private readonly events: OrderEventService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.events.addListener(['approved'], ({ actor, orders }) =>
      this.syncOrderStatuses(actor, orders),
    );
    // A customer who cancels has no access to runs.
    this.events.addListener(['cancelled', 'rescheduled'], event =>
      this.database.elevateToSystem(() => this.removeObsoleteStops(event)),
    );
  }

  /** Succeeds without effect if the run has since been started, removed or reassigned. */
  async startRun(
    actor: Actor,
    runId: string,
    request: StartRunRequest,
  ): Promise<void> {
    const { supplierId, membershipId: driverId } = actor;
    if (!(await this.runs.hasAssignment({ supplierId, runId, driverId }))) {
      throw new NotFoundError('Run', runId);
    }
    const startedAt = resolveDeviceTime(
      request.startedAt ?? this.clock.getNow(),
      this.clock,
    );
    await this.database.elevateToSystem(async () => {
      await this.runs.lockPlan(supplierId);
      const orders = await this.lockOrdersOfRun(supplierId, runId);
      const [run] = await this.runs.lockRuns(supplierId, [runId]);
      if (run.startedAt || run.removedAt || run.driverId !== driverId) {
        return;
      }
      await this.runs.updateRun(runId, { startedAt });
      await this.runs.refreshStatuses(supplierId, [runId]);
      await this.syncOrderStatuses(actor, orders, startedAt);
    });
  }

  /** The caller holds the plan lock. */
  async lockOrdersOfRun(
    supplierId: string,
    runId: string,
  ): Promise<OrderRow[]> {
    const stops = await this.stops.findStopsOfRun(supplierId, runId);
    return this.orders.lockOrders(
      supplierId,
      stops.map(stop => stop.orderId),
    );
  }

  /** Locks the stop's order, and reads the stop again because it may have changed meanwhile. */
  async lockStop(supplierId: string, stopId: string): Promise<LockedStop> {
    const { orderId } = await this.stops.getStop(supplierId, stopId);
    const [order] = await this.orders.lockOrders(supplierId, [orderId]);
    return { order, stop: await this.stops.getStop(supplierId, stopId) };
  }

  /** An approved order is out for delivery exactly while it is pending on a run in progress. */
  async syncOrderStatuses(
    actor: Actor | SystemActor,
    lockedOrders: OrderRow[],
    occurredAt?: string,
  ): Promise<void> {
    const stops = await this.stops.findPendingStops(
      actor.supplierId,
      lockedOrders,
    );
    const activeOrderIds = new Set(
      stops
        .filter(stop => stop.runStatus === 'in_progress')
        .map(stop => stop.orderId),
    );
    const toDispatch = lockedOrders.filter(
      ({ id, status }) => status === 'approved' && activeOrderIds.has(id),
    );
    const toReturn = lockedOrders.filter(
      ({ id, status }) =>
        status === 'out_for_delivery' && !activeOrderIds.has(id),
    );
    await this.mutations.transitionOrders(actor, toDispatch, 'dispatched', {
      occurredAt,
    });
    await this.mutations.transitionOrders(actor, toReturn, 'returned');
  }

  /** Soft-deletes pending stops whose orders are locked. */
  async removeStops(supplierId: string, stops: StopRow[]): Promise<void> {
    await this.stops.updateStops(
      stops.map(stop => stop.id),
      { removedAt: this.clock.getNow() },
    );
    await this.runs.refreshStatuses(
      supplierId,
      stops.map(stop => stop.runId),
    );
  }

  private async removeObsoleteStops({
    kind,
    actor,
    orders,
  }: OrderEvent): Promise<void> {
    const dateByOrderId = new Map(
      orders.map(order => [order.id, order.deliveryDate]),
    );
    const stops = await this.stops.findPendingStops(actor.supplierId, orders);
    const obsoleteStops = stops.filter(
      ({ runDate, orderId }) =>
        kind === 'cancelled' || runDate !== dateByOrderId.get(orderId),
    );
    if (obsoleteStops.length > 0) {
      await this.removeStops(actor.supplierId, obsoleteStops);
      await this.syncOrderStatuses(actor, orders);
    }
  }
}
