import { Global, Module } from '@nestjs/common';
import { BulkTaskRunner } from './common/bulk-task-runner.js';
import { Clock } from './common/clock.js';
import { AppConfig } from './config/app-config.js';
import { Database } from './database/database.js';
import { JobQueue } from './jobs/job-queue.js';
import { SupplierJobRunner } from './jobs/supplier-job-runner.js';

/** Infrastructure that every feature may inject. */
@Global()
@Module({
  providers: [
    { provide: AppConfig, useFactory: () => new AppConfig(process.env) },
    BulkTaskRunner,
    Clock,
    Database,
    JobQueue,
    SupplierJobRunner,
  ],
  exports: [
    AppConfig,
    BulkTaskRunner,
    Clock,
    Database,
    JobQueue,
    SupplierJobRunner,
  ],
})
export class CoreModule {}
