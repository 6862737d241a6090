import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { SupplierContext } from '../common/actor.js';
import { Clock } from '../common/clock.js';
import { JobQueue } from '../jobs/job-queue.js';
import { SupplierJobRunner } from '../jobs/supplier-job-runner.js';
import { DeliveryDayRepository } from './delivery-day.repository.js';
import { expandWeeklyPattern } from './weekly-pattern.js';

@Injectable()
export class DeliveryDayGenerator implements OnModuleInit {
  constructor(
    private readonly deliveryDays: DeliveryDayRepository,
    private readonly jobs: JobQueue,
    private readonly runner: SupplierJobRunner,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob({
      name: 'generate-delivery-days',
      schedule: '0 * * * *',
      execute: () =>
        this.runner.runForEachSupplier(actor =>
          this.generateDeliveryDays(actor),
        ),
    });
  }

  /** Adds the weekly pattern's missing dates. Existing dates, and so staff overrides, are kept. */
  async generateDeliveryDays({
    supplierId,
    timezone,
  }: SupplierContext): Promise<void> {
    await this.deliveryDays.lockScheduleForShare(supplierId);
    const rules = await this.deliveryDays.findWeeklyPattern(supplierId);
    if (rules.length > 0) {
      const days = expandWeeklyPattern(
        rules,
        this.clock.getToday(timezone),
        timezone,
      );
      await this.deliveryDays.insertMissingDays(supplierId, days);
    }
  }
}
