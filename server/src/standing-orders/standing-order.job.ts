import { Injectable, type OnModuleInit } from '@nestjs/common';
import { JobQueue } from '../jobs/job-queue.js';
import { SupplierJobRunner } from '../jobs/supplier-job-runner.js';
import { OccurrenceService } from './occurrence.service.js';
import { StandingOrderQueryRepository } from './standing-order-query.repository.js';

@Injectable()
export class StandingOrderJob implements OnModuleInit {
  constructor(
    private readonly queries: StandingOrderQueryRepository,
    private readonly occurrences: OccurrenceService,
    private readonly jobs: JobQueue,
    private readonly runner: SupplierJobRunner,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob({
      name: 'place-standing-orders',
      schedule: '* * * * *',
      execute: () => this.placeStandingOrders(),
    });
  }

  /** Each standing order has its own transaction, so a failure does not stop the others. */
  private async placeStandingOrders(): Promise<void> {
    const errors: unknown[] = [];
    const supplierIdByStandingOrderId = new Map<string, string>();
    await this.runner
      .runForEachSupplier(async ({ supplierId }) => {
        const dueOccurrences =
          await this.queries.findDueOccurrences(supplierId);
        for (const { standingOrderId } of dueOccurrences) {
          supplierIdByStandingOrderId.set(standingOrderId, supplierId);
        }
      })
      .catch((error: unknown) => errors.push(error));

    for (const [id, supplierId] of supplierIdByStandingOrderId) {
      await this.placeStandingOrder(supplierId, id).catch((cause: unknown) =>
        errors.push(
          new Error(`Placement failed for standingOrderId=${id}`, { cause }),
        ),
      );
    }
    if (errors.length > 0) {
      throw new AggregateError(
        errors,
        `Standing order placement failed: errorCount=${errors.length}`,
      );
    }
  }

  private async placeStandingOrder(
    supplierId: string,
    id: string,
  ): Promise<void> {
    try {
      await this.runner.runForSupplier(supplierId, actor =>
        this.occurrences.placeDueOccurrences(actor, id),
      );
    } catch (error) {
      await this.runner.runForSupplier(supplierId, actor =>
        this.occurrences.failImminentOccurrences(actor, id),
      );
      throw error;
    }
  }
}
