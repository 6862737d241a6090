import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { Clock } from '../common/clock.js';
import { OrderEventService } from '../orders/order-event.service.js';
import { calculateOrderContent } from '../orders/order-lines.js';
import { OrderMutationService } from '../orders/order-mutation.service.js';
import type { DraftLine, OrderRow } from '../orders/order.model.js';
import { OrderRepository } from '../orders/order.repository.js';
import type { Order } from '../orders/orders.dto.js';
import { OrdersService } from '../orders/orders.service.js';
import { LineResolver } from './line-resolver.js';
import type { UpdateOrderRequest } from './ordering.dto.js';
import { assertMinimumReached, assertNotOnHold } from './trading-terms.js';
import { TradingTermsService } from './trading-terms.service.js';

@Injectable()
export class OrderEditService {
  constructor(
    private readonly lineResolver: LineResolver,
    private readonly tradingTerms: TradingTermsService,
    private readonly orders: OrderRepository,
    private readonly ordersService: OrdersService,
    private readonly mutations: OrderMutationService,
    private readonly events: OrderEventService,
    private readonly clock: Clock,
  ) {}

  async updateOrder(
    actor: Actor,
    orderId: string,
    request: UpdateOrderRequest,
  ): Promise<Order> {
    const order = await this.mutations.lockOrderForAction(
      actor,
      orderId,
      request.version,
      'edit',
    );
    const existingLines = await this.orders.findLines(order);
    const requestedLines = await this.lineResolver.resolveLines(
      actor,
      order.customerId,
      request.lines,
      existingLines,
    );
    const { lines, totals } = calculateOrderContent(
      unlinkOrphanedSubstitutes(
        appendReviewLines(requestedLines, existingLines),
      ),
    );
    if (actor.role === 'customer') {
      await this.assertTermsMet(order, totals.netMinor);
    }

    await this.orders.deleteLinesExcept(
      order,
      lines.map(line => line.id),
    );
    await this.orders.upsertLines([{ order, lines }]);
    const orders = await this.orders.updateOrders([orderId], {
      ...totals,
      note: request.note,
      poReference: request.poReference,
    });
    await this.events.recordEvent({
      kind: 'changed',
      orders,
      actor,
      occurredAt: this.clock.getNow(),
    });
    return this.ordersService.getOrder(actor, orderId);
  }

  private async assertTermsMet(
    order: OrderRow,
    netMinor: number,
  ): Promise<void> {
    const terms = await this.tradingTerms.getSiteTerms(
      order.supplierId,
      order.siteId,
    );
    assertNotOnHold(terms);
    // An order that was accepted below the minimum can still be changed without lowering it.
    if (netMinor < order.netMinor) {
      assertMinimumReached(netMinor, terms.minimumOrderMinor);
    }
  }
}

/** Keeps the lines that staff added during review: with orderedQty=0, a request cannot list them. */
function appendReviewLines(
  requestedLines: DraftLine[],
  existingLines: DraftLine[],
): DraftLine[] {
  const requestedIds = new Set(requestedLines.map(line => line.id));
  const reviewLines = existingLines.filter(
    line => line.orderedQty === 0 && !requestedIds.has(line.id),
  );
  return [...requestedLines, ...reviewLines].map((line, position) => ({
    ...line,
    position,
  }));
}

/** A substitute for a product that left the order becomes an ordinary line. */
function unlinkOrphanedSubstitutes(lines: DraftLine[]): DraftLine[] {
  const productIds = new Set<string | null>(lines.map(line => line.productId));
  return lines.map(line =>
    productIds.has(line.substitutesProductId)
      ? line
      : { ...line, substitutesProductId: null },
  );
}
