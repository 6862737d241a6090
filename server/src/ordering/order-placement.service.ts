import { hash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  type Actor,
  getActorUserId,
  type SystemActor,
} from '../common/actor.js';
import { ApiError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { DeliveryDayRepository } from '../delivery-days/delivery-day.repository.js';
import { OrderEventService } from '../orders/order-event.service.js';
import { calculateOrderContent } from '../orders/order-lines.js';
import { OrderRepository } from '../orders/order.repository.js';
import type { Order } from '../orders/orders.dto.js';
import { OrdersService } from '../orders/orders.service.js';
import { LineResolver } from './line-resolver.js';
import type { PlaceOrderRequest } from './ordering.dto.js';
import {
  OrderingRepository,
  type PlacementContext,
} from './ordering.repository.js';
import {
  assertMinimumReached,
  assertNotOnHold,
  isDatePermitted,
} from './trading-terms.js';

@Injectable()
export class OrderPlacementService {
  constructor(
    private readonly ordering: OrderingRepository,
    private readonly deliveryDays: DeliveryDayRepository,
    private readonly lineResolver: LineResolver,
    private readonly orders: OrderRepository,
    private readonly ordersService: OrdersService,
    private readonly events: OrderEventService,
    private readonly clock: Clock,
  ) {}

  async placeOrder(actor: Actor, request: PlaceOrderRequest): Promise<Order> {
    return this.ordersService.getOrder(
      actor,
      await this.createOrderOnce(actor, request),
    );
  }

  /** Returns the id of the new order, or of the order that an identical earlier request created. */
  async createOrderOnce(
    actor: Actor | SystemActor,
    request: PlaceOrderRequest,
  ): Promise<string> {
    await this.deliveryDays.lockScheduleForShare(actor.supplierId);
    const context = await this.getContext(actor, request);
    const orderId =
      findReplayedOrderId(context, request) ??
      (await this.createOrder(actor, context, request)) ??
      // A concurrent request committed first, and its order is visible now.
      findReplayedOrderId(await this.getContext(actor, request), request);
    if (!orderId) {
      throw new ApiError(
        'VERSION_CONFLICT',
        `Concurrent change to the orders of siteId=${request.siteId}`,
      );
    }
    return orderId;
  }

  private async getContext(
    { supplierId }: Actor | SystemActor,
    request: PlaceOrderRequest,
  ): Promise<PlacementContext> {
    const context = await this.ordering.findPlacementContext(
      supplierId,
      request,
    );
    if (!context) {
      throw new NotFoundError('Site', request.siteId);
    }
    if (request.repeatedFromId) {
      const sourceOrder = await this.orders.findOrder(
        supplierId,
        request.repeatedFromId,
      );
      if (sourceOrder?.customerId !== context.customerId) {
        throw new NotFoundError('Order', request.repeatedFromId);
      }
    }
    return context;
  }

  private async createOrder(
    actor: Actor | SystemActor,
    context: PlacementContext,
    request: PlaceOrderRequest,
  ): Promise<string | undefined> {
    const { lines: requestedLines, ...fields } = request;
    const { customerId, cutoffAt } = context;
    assertNotOnHold(context);
    if (!cutoffAt || !isDatePermitted(context, request.deliveryDate)) {
      throw new ApiError(
        'DELIVERY_DATE_UNAVAILABLE',
        `Not an open delivery day for customerId=${customerId}: deliveryDate=${request.deliveryDate}`,
      );
    }
    const now = this.clock.getNow();
    const isLate = this.clock.hasPassed(cutoffAt);
    const canOrderLate =
      actor.role !== 'customer' &&
      request.deliveryDate >= this.clock.getToday(actor.timezone);
    if (isLate && !canOrderLate) {
      throw new ApiError(
        'CUTOFF_PASSED',
        `Cut-off has passed for deliveryDate=${request.deliveryDate}: cutoffAt=${cutoffAt}`,
      );
    }

    const { lines, totals } = calculateOrderContent(
      await this.lineResolver.resolveLines(actor, customerId, requestedLines),
    );
    if (actor.role === 'customer') {
      assertMinimumReached(totals.netMinor, context.minimumOrderMinor);
    }
    const order = await this.orders.insertOrder({
      ...fields,
      ...totals,
      supplierId: actor.supplierId,
      customerId,
      cutoffAt,
      status: isLate ? 'closed' : 'open',
      requestHash: hashRequest(request),
      placedBy: getActorUserId(actor),
      placedAt: now,
      closedAt: isLate ? now : null,
    });
    if (order) {
      await this.orders.upsertLines([{ order, lines }]);
      await this.events.recordEvent({
        kind: 'placed',
        orders: [order],
        actor,
        occurredAt: now,
      });
    }
    return order?.id;
  }
}

function hashRequest(request: PlaceOrderRequest): string {
  return hash('sha256', JSON.stringify(request), 'base64url');
}

/** Throws when `request` conflicts with an existing order and is not a retry of it. */
function findReplayedOrderId(
  { previousAttempt, openOrderId }: PlacementContext,
  request: PlaceOrderRequest,
): string | undefined {
  if (previousAttempt && previousAttempt.requestHash === hashRequest(request)) {
    return previousAttempt.id;
  }
  const orderId = previousAttempt?.id ?? openOrderId;
  if (orderId) {
    throw new ApiError(
      'ORDER_EXISTS',
      `An order exists for this clientId, or for this siteId and deliveryDate: orderId=${orderId}`,
      { orderId },
    );
  }
  return undefined;
}
