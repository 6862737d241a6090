import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { ApiError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { OrderEventService } from '../orders/order-event.service.js';
import { OrderMutationService } from '../orders/order-mutation.service.js';
import { getAllowedActions } from '../orders/order-transitions.js';
import type { OrderRow } from '../orders/order.model.js';
import { OrderRepository } from '../orders/order.repository.js';
import { DateOrdersRepository } from './date-orders.repository.js';
import { DeliveryDayRepository } from './delivery-day.repository.js';
import type {
  CancelOrdersInput,
  MoveOrdersInput,
  UndeliveredOrderList,
} from './delivery-schedule.dto.js';
import { DeliveryScheduleService } from './delivery-schedule.service.js';

/** Moves or cancels a date's orders, so that staff can close it. Each call changes all or none. */
@Injectable()
export class DateOrdersService {
  constructor(
    private readonly dateOrders: DateOrdersRepository,
    private readonly days: DeliveryDayRepository,
    private readonly schedule: DeliveryScheduleService,
    private readonly orders: OrderRepository,
    private readonly mutations: OrderMutationService,
    private readonly events: OrderEventService,
    private readonly clock: Clock,
  ) {}

  async listOrders(actor: Actor, date: string): Promise<UndeliveredOrderList> {
    const rows = await this.dateOrders.findUndeliveredOrders(
      actor.supplierId,
      date,
    );
    return {
      items: rows.map(row => ({
        ...row,
        allowedActions: getAllowedActions(row.status, actor.role),
      })),
    };
  }

  /**
   * Each order keeps its status and takes the cut-off of `newDate`. Permitted weekdays do not
   * apply: a bank holiday moves a Monday-only customer to Tuesday.
   */
  async moveOrders(
    actor: Actor,
    date: string,
    { orderIds, newDate }: MoveOrdersInput,
  ): Promise<void> {
    await this.schedule.beginScheduleChange(actor);
    const orders = await this.lockOrdersOfDate(actor, date, orderIds);
    const newDay = await this.days.findDay(actor.supplierId, newDate);
    if (
      !newDay?.open ||
      newDate === date ||
      newDate < this.clock.getToday(actor.timezone)
    ) {
      throw new ApiError(
        'DELIVERY_DATE_UNAVAILABLE',
        `Not another open delivery day: newDate=${newDate}`,
      );
    }
    await this.assertNoOpenOrders(actor, orders, newDate);

    await this.events.recordEvent({
      kind: 'rescheduled',
      orders: await this.orders.updateOrders(orderIds, {
        deliveryDate: newDate,
        cutoffAt: newDay.cutoffAt,
      }),
      actor,
      occurredAt: this.clock.getNow(),
    });
    await this.schedule.endScheduleChange(actor);
  }

  async cancelOrders(
    actor: Actor,
    date: string,
    { orderIds, reason }: CancelOrdersInput,
  ): Promise<void> {
    const orders = await this.lockOrdersOfDate(actor, date, orderIds);
    await this.mutations.transitionOrders(actor, orders, 'cancelled', {
      reason,
    });
  }

  /** Throws unless each order is for `date` and has not left the depot or been cancelled. */
  private async lockOrdersOfDate(
    actor: Actor,
    date: string,
    orderIds: string[],
  ): Promise<OrderRow[]> {
    const orders = await this.orders.lockOrders(actor.supplierId, orderIds);
    const foundIds = new Set(orders.map(order => order.id));
    const missingId = orderIds.find(id => !foundIds.has(id));
    if (missingId) {
      throw new NotFoundError('Order', missingId);
    }
    const changedOrder = orders.find(
      ({ deliveryDate, status }) =>
        deliveryDate !== date ||
        !getAllowedActions(status, actor.role).includes('cancel'),
    );
    if (changedOrder) {
      const { id, status, deliveryDate } = changedOrder;
      throw new ApiError(
        'INVALID_TRANSITION',
        `Cannot remove orderId=${id} from date=${date}: status=${status} deliveryDate=${deliveryDate}`,
      );
    }
    return orders;
  }

  /** The error's `orderIds` are the orders that cannot move. */
  private async assertNoOpenOrders(
    { supplierId }: Actor,
    orders: OrderRow[],
    newDate: string,
  ): Promise<void> {
    const existingOrders = await this.dateOrders.findUndeliveredOrders(
      supplierId,
      newDate,
    );
    const occupiedSiteIds = new Set(
      existingOrders
        .filter(order => order.status === 'open')
        .map(order => order.siteId),
    );
    const orderIds = orders
      .filter(order => occupiedSiteIds.has(order.siteId))
      .map(order => order.id);
    if (orderIds.length > 0) {
      throw new ApiError(
        'ORDER_EXISTS',
        `The sites of ${orderIds.length} orders have an open order on newDate=${newDate}`,
        { orderIds },
      );
    }
  }
}
