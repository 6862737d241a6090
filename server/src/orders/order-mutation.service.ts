import { Injectable } from '@nestjs/common';
import {
  type Actor,
  getActorUserId,
  type SystemActor,
} from '../common/actor.js';
import { ApiError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import type { OrderEventKind } from '../database/tables.generated.js';
import { type OrderEvent, OrderEventService } from './order-event.service.js';
import { calculateOrderContent } from './order-lines.js';
import { getAllowedActions, getTransition } from './order-transitions.js';
import type { DraftLine, OrderRow } from './order.model.js';
import { OrderRepository } from './order.repository.js';
import type { OrderAction } from './orders.dto.js';

interface TransitionOptions extends Pick<OrderEvent, 'isAtCutoff' | 'reason'> {
  /** Defaults to now. */
  occurredAt?: string;
}

/** The write operations through which every feature changes an existing order. */
@Injectable()
export class OrderMutationService {
  constructor(
    private readonly orders: OrderRepository,
    private readonly events: OrderEventService,
    private readonly clock: Clock,
  ) {}

  /** Locks the order, and checks the cut-off, `expectedVersion` and that `action` is allowed. */
  async lockOrderForAction(
    actor: Actor,
    orderId: string,
    expectedVersion: number,
    action: OrderAction,
  ): Promise<OrderRow> {
    const [lockedOrder] = await this.orders.lockOrders(actor.supplierId, [
      orderId,
    ]);
    // The customer role can lock only open orders; reading the others gives the precise error.
    const order =
      lockedOrder ?? (await this.orders.findOrder(actor.supplierId, orderId));
    if (!order) {
      throw new NotFoundError('Order', orderId);
    }
    if (actor.role === 'customer' && this.clock.hasPassed(order.cutoffAt)) {
      throw new ApiError(
        'CUTOFF_PASSED',
        `Cut-off has passed for orderId=${orderId}: cutoffAt=${order.cutoffAt}`,
      );
    }
    if (order.version !== expectedVersion) {
      throw new ApiError(
        'VERSION_CONFLICT',
        `Stale version for orderId=${orderId}: received ${expectedVersion}, current ${order.version}`,
      );
    }
    if (!getAllowedActions(order.status, actor.role).includes(action)) {
      throw new ApiError(
        'INVALID_TRANSITION',
        `Invalid action for orderId=${orderId}: status=${order.status} action=${action}`,
      );
    }
    return order;
  }

  /** Saves all lines of each locked order, and recalculates their amounts and its totals. */
  async saveLines(
    drafts: { order: OrderRow; lines: DraftLine[] }[],
  ): Promise<OrderRow[]> {
    const contents = drafts.map(({ order, lines }) => ({
      order,
      ...calculateOrderContent(lines),
    }));
    await this.orders.upsertLines(contents);
    return this.orders.updateTotals(
      contents.map(({ order, totals }) => ({ id: order.id, ...totals })),
    );
  }

  /** Applies the declared transition for `kind` to each locked order, and records the event. */
  async transitionOrders(
    actor: Actor | SystemActor,
    lockedOrders: OrderRow[],
    kind: OrderEventKind,
    {
      reason,
      isAtCutoff,
      occurredAt = this.clock.getNow(),
    }: TransitionOptions = {},
  ): Promise<OrderRow[]> {
    const [transition] = lockedOrders.map(order =>
      getTransition(order, kind, actor.role),
    );
    if (!transition) {
      return [];
    }
    const changesByKind: Partial<Record<OrderEventKind, Partial<OrderRow>>> = {
      closed: { closedAt: occurredAt },
      approved: { approvedAt: occurredAt, approvedBy: getActorUserId(actor) },
      reopened: { approvedAt: null, approvedBy: null },
      cancelled: { cancelReason: reason },
      delivered: { deliveredAt: occurredAt },
    };
    const orders = await this.orders.updateOrders(
      lockedOrders.map(order => order.id),
      { status: transition.to, ...changesByKind[kind] },
    );
    await this.events.recordEvent({
      kind,
      orders,
      actor,
      occurredAt,
      isAtCutoff,
      reason,
    });
    return orders;
  }
}
