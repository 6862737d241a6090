import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ApiError } from './api-error.js';
import { createWorkerPool, resolveTaskModule } from './worker-pool.js';

const TASK_TIMEOUT_MS = 30_000;

/** A request holds a database connection while its task waits, so a long queue would drain the pool. */
export const MAX_PENDING_TASK_COUNT = 4;

/**
 * Runs pick lists and spreadsheets, which can take seconds and over 100 MiB each, in shared worker
 * threads. PdfRenderer has its own, so that no invoice waits behind them.
 */
@Injectable()
export class BulkTaskRunner implements OnApplicationShutdown {
  private pendingTaskCount = 0;
  private readonly pool = createWorkerPool();

  /** Calls the function that the module at `moduleUrl` exports as `name`. */
  async runTask<Result>(
    moduleUrl: URL,
    name: string,
    input: object,
  ): Promise<Result> {
    if (this.pendingTaskCount >= MAX_PENDING_TASK_COUNT) {
      throw new ApiError(
        'SERVICE_UNAVAILABLE',
        `Worker threads are busy: pendingTaskCount=${this.pendingTaskCount}`,
      );
    }
    this.pendingTaskCount += 1;
    try {
      return await this.pool.run(input, {
        filename: resolveTaskModule(moduleUrl),
        name,
        signal: AbortSignal.timeout(TASK_TIMEOUT_MS),
      });
    } finally {
      this.pendingTaskCount -= 1;
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}
