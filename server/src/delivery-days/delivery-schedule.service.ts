import { Injectable } from '@nestjs/common';
import type { Actor, SupplierContext } from '../common/actor.js';
import { ApiError, ValidationError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { addDays, toInstant } from '../common/dates.js';
import { addRevision, assertRevision } from '../common/revision.js';
import { Database } from '../database/database.js';
import { CutoffService } from '../orders/cutoff.service.js';
import { DeliveryDayGenerator } from './delivery-day-generator.js';
import { DeliveryDayRepository } from './delivery-day.repository.js';
import type {
  CutoffRule,
  DeliverySchedule,
  PatternUpdate,
  WeeklyPatternInput,
} from './delivery-schedule.dto.js';
import { planPatternChange } from './pattern-change.js';
import {
  calculateCutoff,
  convertCutoff,
  expandWeeklyPattern,
  findPatternCutoff,
} from './weekly-pattern.js';

/** How far ahead staff can see and change dates. */
const SCHEDULE_DAY_COUNT = 366;

@Injectable()
export class DeliveryScheduleService {
  constructor(
    private readonly days: DeliveryDayRepository,
    private readonly generator: DeliveryDayGenerator,
    private readonly cutoff: CutoffService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Dates beyond the generated rows are projected from the weekly pattern. */
  async getSchedule({
    supplierId,
    timezone,
  }: Actor): Promise<DeliverySchedule> {
    const today = this.clock.getToday(timezone);
    const pattern = await this.getWeeklyPattern(supplierId);
    const storedDays = await this.days.findDaysFrom(supplierId, today);
    const storedDates = new Set(storedDays.map(day => day.date));
    const projectedDays = expandWeeklyPattern(
      pattern.weekdays,
      today,
      timezone,
      SCHEDULE_DAY_COUNT,
    )
      .filter(day => !storedDates.has(day.date))
      .map(day => ({ ...day, open: true, isOverride: false, orderCount: 0 }));
    return {
      ...pattern,
      lastDate: addDays(today, SCHEDULE_DAY_COUNT),
      days: [...storedDays, ...projectedDays].toSorted((a, b) =>
        a.date.localeCompare(b.date),
      ),
    };
  }

  /** Overrides are kept. A date that leaves the pattern but has orders becomes an open override. */
  async updateWeeklyPattern(
    actor: Actor,
    pattern: WeeklyPatternInput,
    revision?: string,
  ): Promise<PatternUpdate> {
    const { supplierId, timezone } = actor;
    await this.beginScheduleChange(actor);
    assertRevision(await this.getWeeklyPattern(supplierId), revision);
    await this.days.replaceWeeklyPattern(supplierId, pattern);

    const storedDays = await this.days.findDaysFrom(
      supplierId,
      this.clock.getToday(timezone),
    );
    const { updatedDays, keptDays, removedDates } = planPatternChange(
      storedDays,
      pattern.weekdays,
      timezone,
    );
    await this.days.upsertDays(supplierId, [...updatedDays, ...keptDays]);
    await this.days.deleteDays(supplierId, removedDates);
    await this.generator.generateDeliveryDays(actor);
    await this.endScheduleChange(actor);
    return { keptDates: keptDays.map(day => day.date) };
  }

  /** A cut-off equal to the weekly pattern's returns the date to the pattern. */
  async openDate(actor: Actor, date: string, rule: CutoffRule): Promise<void> {
    const { supplierId, timezone } = actor;
    this.assertDateEditable(actor, date);
    await this.beginScheduleChange(actor);
    const weekdays = await this.days.findWeeklyPattern(supplierId);
    const cutoffAt = calculateCutoff(date, rule, timezone);
    const isOverride = cutoffAt !== findPatternCutoff(date, weekdays, timezone);
    await this.days.upsertDays(supplierId, [
      { date, open: true, cutoffAt, isOverride },
    ]);
    await this.endScheduleChange(actor);
  }

  async closeDate(actor: Actor, date: string): Promise<void> {
    const { supplierId, timezone } = actor;
    this.assertDateEditable(actor, date);
    await this.beginScheduleChange(actor);
    const day = await this.days.findDay(supplierId, date);
    if (day && day.orderCount > 0) {
      throw new ApiError(
        'DELIVERY_DATE_HAS_ORDERS',
        `Undelivered orders exist for date=${date}: count=${day.orderCount}`,
        { count: day.orderCount },
      );
    }
    // cutoff_at is NOT NULL, but has no effect on a closed date.
    const cutoffAt = day?.cutoffAt ?? toInstant(date, '00:00', timezone);
    await this.days.upsertDays(supplierId, [
      { date, open: false, cutoffAt, isOverride: true },
    ]);
  }

  /**
   * Gives each cut-off that has not passed the same wall-clock time in `newTimezone`.
   * Call it between `beginScheduleChange` and `endScheduleChange`.
   */
  async convertFutureCutoffs(
    { supplierId, timezone }: SupplierContext,
    newTimezone: string,
  ): Promise<void> {
    const storedDays = await this.days.findDaysFrom(
      supplierId,
      this.clock.getToday(timezone),
    );
    await this.days.upsertDays(
      supplierId,
      storedDays
        .filter(day => !this.clock.hasPassed(day.cutoffAt))
        .map(day => ({
          ...day,
          cutoffAt: convertCutoff(day.cutoffAt, timezone, newTimezone),
        })),
    );
  }

  /** Closes expired orders under the lock, so that moving a passed cut-off never reopens one. */
  async beginScheduleChange(actor: Actor): Promise<void> {
    await this.days.lockScheduleForUpdate(actor.supplierId);
    await this.database.elevateToSystem(() =>
      this.cutoff.closeExpiredOrders(actor),
    );
  }

  /** Closes, as of now, the orders whose cut-off the change moved into the past. */
  async endScheduleChange(actor: Actor): Promise<void> {
    await this.database.elevateToSystem(() =>
      this.cutoff.closeExpiredOrders(actor, { isAtCutoff: false }),
    );
  }

  private async getWeeklyPattern(
    supplierId: string,
  ): Promise<Omit<DeliverySchedule, 'days' | 'lastDate'>> {
    const pattern = {
      defaultCutoffTime: await this.days.getDefaultCutoffTime(supplierId),
      weekdays: await this.days.findWeeklyPattern(supplierId),
    };
    return addRevision(pattern, ['defaultCutoffTime', 'weekdays']);
  }

  private assertDateEditable({ timezone }: Actor, date: string): void {
    const today = this.clock.getToday(timezone);
    const lastDate = addDays(today, SCHEDULE_DAY_COUNT);
    if (date < today || date > lastDate) {
      throw ValidationError.forField(
        'date',
        `Expected a date from ${today} to ${lastDate}`,
      );
    }
  }
}
