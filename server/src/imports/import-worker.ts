import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { BulkTaskRunner } from '../common/bulk-task-runner.js';
import type { StoredTable } from './import-records.js';
import type {
  ImportPlan,
  ParsedFile,
  ParseResult,
  PlanRequest,
} from './import-tasks.js';
import type { ImportReport, ImportUpload } from './imports.dto.js';

const TASK_MODULE_URL = new URL('import-tasks', import.meta.url);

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
export class ImportWorker {
  constructor(private readonly tasks: BulkTaskRunner) {}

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

  private runTask<Result>(
    name: 'parseFile' | 'previewImport' | 'planImport' | 'exportPriceList',
    input: object,
  ): Promise<Result> {
    return this.tasks.runTask(TASK_MODULE_URL, name, input);
  }
}
