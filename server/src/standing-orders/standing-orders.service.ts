import { Injectable } from '@nestjs/common';
import { type Actor, createSystemActor } from '../common/actor.js';
import {
  ApiError,
  NotFoundError,
  ValidationError,
} from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { LineResolver } from '../ordering/line-resolver.js';
import {
  assertMinimumReached,
  assertNotOnHold,
  isWeekdayPermitted,
  type TradingTerms,
} from '../ordering/trading-terms.js';
import { TradingTermsService } from '../ordering/trading-terms.service.js';
import { calculateOrderContent } from '../orders/order-lines.js';
import { OccurrenceService } from './occurrence.service.js';
import { StandingOrderQueryRepository } from './standing-order-query.repository.js';
import {
  type StandingOrderOwner,
  StandingOrderRepository,
  type StandingOrderRow,
} from './standing-order.repository.js';
import type {
  CreateStandingOrderRequest,
  PauseRequest,
  StandingOrder,
  StandingOrderContent,
  StandingOrderList,
  UpdateStandingOrderRequest,
} from './standing-orders.dto.js';

@Injectable()
export class StandingOrdersService {
  constructor(
    private readonly standingOrders: StandingOrderRepository,
    private readonly queries: StandingOrderQueryRepository,
    private readonly occurrences: OccurrenceService,
    private readonly tradingTerms: TradingTermsService,
    private readonly lineResolver: LineResolver,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listStandingOrders(
    { supplierId }: Actor,
    siteId: string,
  ): Promise<StandingOrderList> {
    return {
      items: await this.queries.findStandingOrders(supplierId, { siteId }),
    };
  }

  async createStandingOrder(
    actor: Actor,
    request: CreateStandingOrderRequest,
  ): Promise<StandingOrder> {
    const { supplierId } = actor;
    const { lines, ...fields } = request;
    const terms = await this.tradingTerms.getSiteTerms(
      supplierId,
      request.siteId,
    );
    await this.validateContent(actor, terms, request);
    const row = await this.standingOrders.upsertStandingOrder({
      ...fields,
      supplierId,
      customerId: terms.customerId,
      effectiveFrom: this.clock.getNow(),
    });
    await this.assertWeekdaysFree(row);
    await this.standingOrders.replaceLines(row, lines);
    return this.applySchedule(actor, row.id);
  }

  async updateStandingOrder(
    actor: Actor,
    id: string,
    request: UpdateStandingOrderRequest,
  ): Promise<StandingOrder> {
    const { lines, version, ...fields } = request;
    const current = await this.lockStandingOrder(actor, id);
    if (current.version !== version) {
      throw new ApiError(
        'VERSION_CONFLICT',
        `Stale version for standingOrderId=${id}: received ${version}, current ${current.version}`,
      );
    }
    const terms = await this.tradingTerms.getSiteTerms(
      actor.supplierId,
      current.siteId,
    );
    await this.validateContent(actor, terms, request);
    const row = await this.saveChanges(current, {
      ...fields,
      version: version + 1,
    });
    await this.assertWeekdaysFree(row);
    await this.standingOrders.replaceLines(row, lines);
    return this.applySchedule(actor, id);
  }

  /** Replaces the pause; null resumes. Orders that are already placed are not affected. */
  async setPause(
    actor: Actor,
    id: string,
    pause: PauseRequest | null,
  ): Promise<StandingOrder> {
    await this.saveChanges(await this.lockStandingOrder(actor, id), {
      pauseStartsOn: pause?.startsOn ?? null,
      pauseEndsOn: pause?.endsOn ?? null,
    });
    return this.applySchedule(actor, id);
  }

  async endStandingOrder(actor: Actor, id: string): Promise<void> {
    await this.standingOrders.deleteStandingOrder(
      await this.lockStandingOrder(actor, id),
    );
  }

  /** Call on restoring a customer or site, so that no date that closed while it was archived is placed. */
  restartStandingOrders(
    { supplierId }: Actor,
    owner: StandingOrderOwner,
  ): Promise<void> {
    return this.standingOrders.setEffectiveFrom(
      supplierId,
      owner,
      this.clock.getNow(),
    );
  }

  private async lockStandingOrder(
    { supplierId }: Actor,
    id: string,
  ): Promise<StandingOrderRow> {
    const row = await this.standingOrders.lockStandingOrder(supplierId, id);
    if (!row) {
      throw new NotFoundError('Standing order', id);
    }
    return row;
  }

  private async saveChanges(
    current: StandingOrderRow,
    changes: Partial<StandingOrderRow>,
  ): Promise<StandingOrderRow> {
    const effectiveFrom = this.clock.getNow();
    await this.database.elevateToSystem(() =>
      this.occurrences.skipOverdueOccurrences(current.supplierId, current.id),
    );
    return this.standingOrders.updateStandingOrder(current, {
      ...changes,
      effectiveFrom,
    });
  }

  private async validateContent(
    actor: Actor,
    terms: TradingTerms,
    { weekdays, lines }: StandingOrderContent,
  ): Promise<void> {
    assertNotOnHold(terms);
    if (!weekdays.every(weekday => isWeekdayPermitted(terms, weekday))) {
      throw ValidationError.forField(
        'weekdays',
        `Expected a subset of deliveryWeekdays=${terms.deliveryWeekdays?.join()}`,
      );
    }
    const { totals } = calculateOrderContent(
      await this.lineResolver.resolveLines(actor, terms.customerId, lines),
    );
    if (actor.role === 'customer') {
      assertMinimumReached(totals.netMinor, terms.minimumOrderMinor);
    }
  }

  /** A site has one order per date, so a second standing order for a weekday would never run. */
  private async assertWeekdaysFree({
    id,
    supplierId,
    siteId,
    weekdays,
  }: StandingOrderRow): Promise<void> {
    const siteRows = await this.standingOrders.lockSiteWeekdays(
      supplierId,
      siteId,
    );
    const overlapping = siteRows.find(
      other =>
        other.id !== id && other.weekdays.some(day => weekdays.includes(day)),
    );
    if (overlapping) {
      throw new ApiError(
        'WEEKDAY_TAKEN',
        `weekdays=${weekdays.join()} overlap standingOrderId=${overlapping.id}`,
      );
    }
  }

  /** Places what is due at once, since the cut-off may come before the next job run. */
  private async applySchedule(
    actor: Actor,
    id: string,
  ): Promise<StandingOrder> {
    await this.database.elevateToSystem(() =>
      this.occurrences.placeDueOccurrences(createSystemActor(actor), id),
    );
    const [standingOrder] = await this.queries.findStandingOrders(
      actor.supplierId,
      { id },
    );
    return standingOrder;
  }
}
