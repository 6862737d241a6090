import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { ApiError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { OrderEventService } from '../orders/order-event.service.js';
import type { OrderRow } from '../orders/order.model.js';
import { OrderRepository } from '../orders/order.repository.js';
import { RunLifecycleService } from './run-lifecycle.service.js';
import { RunRepository } from './run.repository.js';
import { StopRepository } from './stop.repository.js';

export interface StopAssignment {
  runId: string;
  orderId: string;
}

@Injectable()
export class StopAssignmentService {
  constructor(
    private readonly runs: RunRepository,
    private readonly stops: StopRepository,
    private readonly lifecycle: RunLifecycleService,
    private readonly orders: OrderRepository,
    private readonly events: OrderEventService,
    private readonly clock: Clock,
  ) {}

  /** Appends orders to runs of `date`. The caller holds the plan lock. */
  async assignOrders(
    actor: Actor,
    date: string,
    assignments: StopAssignment[],
  ): Promise<void> {
    const { supplierId } = actor;
    const orders = await this.orders.lockOrders(
      supplierId,
      assignments.map(assignment => assignment.orderId),
    );
    const ordersById = new Map(orders.map(order => [order.id, order]));
    const newStops = assignments.map(({ runId, orderId }) => {
      const order = ordersById.get(orderId);
      if (!order) {
        throw new NotFoundError('Order', orderId);
      }
      this.assertDeliverable(actor, order, date);
      const { customerId, siteId } = order;
      return { supplierId, customerId, runId, orderId, siteId };
    });
    await this.assertNotOnRun(actor, orders, date);

    await this.rescheduleOrders(actor, orders, date);
    await this.stops.appendStops(newStops);
    await this.runs.refreshStatuses(
      supplierId,
      newStops.map(stop => stop.runId),
    );
    await this.lifecycle.syncOrderStatuses(actor, orders);
  }

  /** Sets the delivery date of those `lockedOrders` that are due on another. */
  async rescheduleOrders(
    actor: Actor,
    lockedOrders: OrderRow[],
    deliveryDate: string,
  ): Promise<void> {
    const orderIds = lockedOrders
      .filter(order => order.deliveryDate !== deliveryDate)
      .map(order => order.id);
    if (orderIds.length > 0) {
      await this.events.recordEvent({
        kind: 'rescheduled',
        orders: await this.orders.updateOrders(orderIds, { deliveryDate }),
        actor,
        occurredAt: this.clock.getNow(),
      });
    }
  }

  /** Ignores a run of a past date that was never started: rescheduling removes its stop. */
  private async assertNotOnRun(
    { supplierId, timezone }: Actor,
    orders: OrderRow[],
    date: string,
  ): Promise<void> {
    const today = this.clock.getToday(timezone);
    const stops = await this.stops.findPendingStops(supplierId, orders);
    const pendingStop = stops.find(
      ({ runStatus, runDate }) =>
        runStatus !== 'planned' || runDate >= today || runDate === date,
    );
    if (pendingStop) {
      throw new ApiError(
        'ORDER_ALREADY_ON_RUN',
        `Order has a pending stop: orderId=${pendingStop.orderId} runId=${pendingStop.runId}`,
        { orderId: pendingStop.orderId },
      );
    }
  }

  private assertDeliverable(actor: Actor, order: OrderRow, date: string): void {
    const { id, status, deliveryDate } = order;
    if (status === 'cancelled' || status === 'delivered') {
      throw new ApiError(
        'INVALID_TRANSITION',
        `Order cannot join a run: orderId=${id} status=${status}`,
      );
    }
    const canReschedule =
      status !== 'open' && date >= this.clock.getToday(actor.timezone);
    if (deliveryDate !== date && !canReschedule) {
      throw new ApiError(
        'DELIVERY_DATE_UNAVAILABLE',
        `Order cannot move to date=${date}: orderId=${id} status=${status}`,
      );
    }
  }
}
