import { Injectable } from '@nestjs/common';
import type { Actor, SystemActor } from '../common/actor.js';
import type { OrderEventKind } from '../database/tables.generated.js';
import type { OrderRow } from './order.model.js';
import { OrderRepository } from './order.repository.js';

/** One thing that happened to one or more orders of a supplier. */
export interface OrderEvent {
  kind: OrderEventKind;
  /** The orders after the change; never empty. */
  orders: OrderRow[];
  actor: Actor | SystemActor;
  occurredAt: string;
  /** The timeline shows each order's cut-off instead of `occurredAt`. */
  isAtCutoff?: boolean;
  reason?: string;
}

type OrderEventListener = (event: OrderEvent) => Promise<void>;

/**
 * Writes the order timeline, and lets other features react without this one importing them.
 * Listeners run one at a time, in the transaction and under the database role of the change.
 */
@Injectable()
export class OrderEventService {
  private readonly subscriptions: {
    kinds: OrderEventKind[];
    listener: OrderEventListener;
  }[] = [];

  constructor(private readonly orders: OrderRepository) {}

  addListener(kinds: OrderEventKind[], listener: OrderEventListener): void {
    this.subscriptions.push({ kinds, listener });
  }

  async recordEvent(event: OrderEvent): Promise<void> {
    const { kind, actor, occurredAt, isAtCutoff, reason } = event;
    const user = actor.role === 'system' ? undefined : actor;
    await this.orders.insertEvents(
      event.orders.map(order => ({
        supplierId: order.supplierId,
        customerId: order.customerId,
        orderId: order.id,
        kind,
        occurredAt: isAtCutoff ? order.cutoffAt : occurredAt,
        actorUserId: user?.userId,
        actorName: user?.displayName,
        actorRole: user?.role,
        reason,
      })),
    );
    for (const { kinds, listener } of this.subscriptions) {
      if (kinds.includes(kind)) {
        await listener(event);
      }
    }
  }
}
