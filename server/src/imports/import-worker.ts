import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { createWorkerPool } from '../common/worker-pool.js';
import type { StoredTable } from './import-records.js';
import type {
  ImportPlan,
  ParsedFile,
  ParseResult,
  PlanRequest,
} from './import-tasks.js';
import type { ImportReport, ImportUpload } from './imports.dto.js';

const TASK_TIMEOUT_MS = 30_000;

/** A request holds a database connection while its task waits, so a long queue would drain the pool. */
export const MAX_PENDING_TASK_COUNT = 4;

function rejectOversizedFile(error: NodeJS.ErrnoException): never {
  const isOverLimit =
    error.name === 'AbortError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
  throw isOverLimit
    ? new ApiError(
        'FILE_UNREADABLE',
        'Parsing exceeded the time or memory limit',
      )
    : error;
}

/** Runs import-tasks.ts in worker threads, so that a large file delays no other request. */
@Injectable()
export class ImportWorker implements OnApplicationShutdown {
  private pendingTaskCount = 0;
  private readonly pool = createWorkerPool(
    new URL('import-tasks', import.meta.url),
  );

  async parseFile(upload: ImportUpload): Promise<ParsedFile> {
    const result = await this.runTask<ParseResult>('parseFile', upload).catch(
      rejectOversizedFile,
    );
    if ('error' in result) {
      const { code, message, details } = result.error;
      throw new ApiError(code, message, details);
    }
    return result;
  }

  previewImport(request: PlanRequest): Promise<ImportReport> {
    return this.runTask('previewImport', request);
  }

  planImport(request: PlanRequest): Promise<ImportPlan> {
    return this.runTask('planImport', request);
  }

  exportPriceList(storedTables: StoredTable[]): Promise<string> {
    return this.runTask('exportPriceList', storedTables);
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }

  private async runTask<Result>(
    name: 'parseFile' | 'previewImport' | 'planImport' | 'exportPriceList',
    input: object,
  ): Promise<Result> {
    if (this.pendingTaskCount >= MAX_PENDING_TASK_COUNT) {
      throw new ApiError(
        'SERVICE_UNAVAILABLE',
        `Import workers are busy: pendingTaskCount=${this.pendingTaskCount}`,
      );
    }
    this.pendingTaskCount += 1;
    try {
      const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
      return (await this.pool.run(input, { name, signal })) as Result;
    } finally {
      this.pendingTaskCount -= 1;
    }
  }
}
