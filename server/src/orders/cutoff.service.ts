import { Injectable, type OnModuleInit } from '@nestjs/common';
import { createSystemActor, type SupplierContext } from '../common/actor.js';
import { Clock } from '../common/clock.js';
import { JobQueue } from '../jobs/job-queue.js';
import { SupplierJobRunner } from '../jobs/supplier-job-runner.js';
import { OrderMutationService } from './order-mutation.service.js';
import { OrderRepository } from './order.repository.js';

@Injectable()
export class CutoffService implements OnModuleInit {
  constructor(
    private readonly orders: OrderRepository,
    private readonly mutations: OrderMutationService,
    private readonly jobs: JobQueue,
    private readonly runner: SupplierJobRunner,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob({
      name: 'close-expired-orders',
      schedule: '* * * * *',
      execute: () =>
        this.runner.runForEachSupplier(actor => this.closeExpiredOrders(actor)),
    });
  }

  /**
   * An order closes at its cut-off, however much later this runs. `isAtCutoff` is false when
   * cut-offs have just moved into the past: those orders were open until now.
   */
  async closeExpiredOrders(
    context: SupplierContext,
    { isAtCutoff = true } = {},
  ): Promise<void> {
    const orders = await this.orders.lockExpiredOrders(
      context.supplierId,
      this.clock.getNow(),
    );
    await this.mutations.transitionOrders(
      createSystemActor(context),
      orders,
      'closed',
      { isAtCutoff },
    );
  }
}
