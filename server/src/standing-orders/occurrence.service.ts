import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { SystemActor } from '../common/actor.js';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import type { ErrorCode } from '../common/error-codes.js';
import type { OccurrenceOutcome } from '../database/tables.generated.js';
import { NoticeService } from '../notices/notice.service.js';
import { OrderPlacementService } from '../ordering/order-placement.service.js';
import type { RequestedLine } from '../ordering/ordering.dto.js';
import { PriceRepository } from '../pricing/price.repository.js';
import { createOccurrenceEmail } from './occurrence-email.js';
import {
  OccurrenceRepository,
  type OccurrenceResult,
} from './occurrence.repository.js';
import {
  type DueOccurrence,
  StandingOrderQueryRepository,
} from './standing-order-query.repository.js';
import {
  StandingOrderRepository,
  type StandingOrderRow,
} from './standing-order.repository.js';
import type { StandingOrderLine } from './standing-orders.dto.js';

/** The placement errors that skip an occurrence. After any other, the next job run tries again. */
const OUTCOME_BY_ERROR_CODE: Partial<Record<ErrorCode, OccurrenceOutcome>> = {
  ACCOUNT_ON_HOLD: 'account_on_hold',
  CUTOFF_PASSED: 'missed',
  DELIVERY_DATE_UNAVAILABLE: 'no_delivery',
  ORDER_EXISTS: 'order_exists',
  ORDER_TOTAL_TOO_LARGE: 'total_too_large',
};

/** A failing occurrence is retried until this long before its cut-off, which leaves time for a manual order. */
const FAILURE_NOTICE_PERIOD = { hours: 4 };

/** Turns the due dates of a standing order into ordinary orders. */
@Injectable()
export class OccurrenceService {
  constructor(
    private readonly standingOrders: StandingOrderRepository,
    private readonly queries: StandingOrderQueryRepository,
    private readonly occurrences: OccurrenceRepository,
    private readonly prices: PriceRepository,
    private readonly placement: OrderPlacementService,
    private readonly notices: NoticeService,
    private readonly clock: Clock,
  ) {}

  async placeDueOccurrences(actor: SystemActor, id: string): Promise<void> {
    const { supplierId } = actor;
    // The dates are read under the lock, so a concurrent job finds them already decided.
    const row = await this.standingOrders.lockStandingOrder(supplierId, id);
    const dueOccurrences = await this.queries.findDueOccurrences(
      supplierId,
      id,
    );
    if (!row || dueOccurrences.length === 0) {
      return;
    }
    const [{ lines, siteName }] = await this.queries.findStandingOrders(
      supplierId,
      { id },
    );
    for (const occurrence of dueOccurrences) {
      const result = await this.placeOccurrence(
        actor,
        row,
        lines,
        occurrence.deliveryDate,
      ).catch(toSkippedResult);
      await this.recordOccurrence(row, siteName, occurrence, result);
    }
  }

  /** Call after a failed placement. Records the due dates within FAILURE_NOTICE_PERIOD as failed. */
  failImminentOccurrences(
    { supplierId }: SystemActor,
    id: string,
  ): Promise<void> {
    const latestCutoff = this.clock.getInstantAfter(FAILURE_NOTICE_PERIOD);
    return this.skipOccurrences(supplierId, id, latestCutoff, 'failed');
  }

  /** Call before a change, after which the standing order covers no date that is past its cut-off. */
  skipOverdueOccurrences(supplierId: string, id: string): Promise<void> {
    return this.skipOccurrences(supplierId, id, this.clock.getNow(), 'missed');
  }

  private async skipOccurrences(
    supplierId: string,
    id: string,
    latestCutoff: string,
    outcome: OccurrenceOutcome,
  ): Promise<void> {
    const row = await this.standingOrders.lockStandingOrder(supplierId, id);
    const dueOccurrences = await this.queries.findDueOccurrences(
      supplierId,
      id,
    );
    const skippedOccurrences = dueOccurrences.filter(
      ({ cutoffAt }) => Date.parse(cutoffAt) <= Date.parse(latestCutoff),
    );
    if (!row || skippedOccurrences.length === 0) {
      return;
    }
    const [{ siteName }] = await this.queries.findStandingOrders(supplierId, {
      id,
    });
    for (const occurrence of skippedOccurrences) {
      await this.recordOccurrence(row, siteName, occurrence, { outcome });
    }
  }

  /** Tells the customer, unless the order was placed in full before its cut-off. */
  private async recordOccurrence(
    row: StandingOrderRow,
    siteName: string,
    { deliveryDate, cutoffAt }: DueOccurrence,
    result: OccurrenceResult,
  ): Promise<void> {
    await this.occurrences.insertOccurrence(row, deliveryDate, result);
    const content = createOccurrenceEmail({
      ...result,
      siteName,
      deliveryDate,
      isLate: this.clock.hasPassed(cutoffAt),
    });
    if (content) {
      await this.notices.enqueueNotice({
        supplierId: row.supplierId,
        customerId: row.customerId,
        kind: 'standing_order',
        content,
      });
    }
  }

  private async placeOccurrence(
    actor: SystemActor,
    row: StandingOrderRow,
    standingLines: StandingOrderLine[],
    deliveryDate: string,
  ): Promise<OccurrenceResult> {
    const existingOrderId = await this.occurrences.findExistingOrderId(
      row,
      deliveryDate,
    );
    if (existingOrderId) {
      return { outcome: 'order_exists', orderId: existingOrderId };
    }
    const { lines, droppedProductNames } = await this.priceLines(
      actor,
      row.customerId,
      standingLines,
    );
    if (lines.length === 0) {
      return { outcome: 'no_products', droppedProductNames };
    }
    const orderId = await this.placement.createOrderOnce(actor, {
      clientId: randomUUID(),
      siteId: row.siteId,
      deliveryDate,
      note: row.note,
      poReference: row.poReference,
      lines,
    });
    return { outcome: 'placed', orderId, droppedProductNames };
  }

  private async priceLines(
    actor: SystemActor,
    customerId: string,
    standingLines: StandingOrderLine[],
  ): Promise<{ lines: RequestedLine[]; droppedProductNames: string[] }> {
    const products = await this.prices.findPricedProducts(
      actor,
      customerId,
      standingLines.map(line => line.productId),
    );
    const productsById = new Map(
      products.map(product => [product.id, product]),
    );
    const lines: RequestedLine[] = [];
    const droppedProductNames: string[] = [];
    for (const { name, ...line } of standingLines) {
      const product = productsById.get(line.productId);
      // A decimal quantity cannot be ordered once the product is no longer sold by weight.
      if (
        product &&
        (product.soldByWeight || Number.isInteger(line.orderedQty))
      ) {
        lines.push({ ...line, unitPriceMinor: product.unitPriceMinor });
      } else {
        droppedProductNames.push(name);
      }
    }
    return { lines, droppedProductNames };
  }
}

function toSkippedResult(error: unknown): OccurrenceResult {
  if (error instanceof ApiError) {
    const outcome = OUTCOME_BY_ERROR_CODE[error.code];
    if (outcome) {
      return { outcome, orderId: error.details?.orderId };
    }
  }
  throw error;
}
