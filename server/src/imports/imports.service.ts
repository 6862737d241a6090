import { Injectable, type OnModuleInit, StreamableFile } from '@nestjs/common';
import type { SupplierContext } from '../common/actor.js';
import { ApiError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import {
  mapConstraintViolation,
  rejectDuplicateName,
} from '../database/constraint-errors.js';
import { Database } from '../database/database.js';
import { assertRowsExist } from '../database/supplier-rows.js';
import { JobQueue } from '../jobs/job-queue.js';
import { SupplierJobRunner } from '../jobs/supplier-job-runner.js';
import { MAX_FILE_BYTES } from './import-limits.js';
import type { StoredTable } from './import-records.js';
import type { PlanRequest } from './import-tasks.js';
import { ImportWorker } from './import-worker.js';
import { ImportRepository } from './import.repository.js';
import type {
  ImportFile,
  ImportKind,
  ImportMapping,
  ImportReport,
  ImportUpload,
} from './imports.dto.js';
import { NameIndex } from './planning/name-index.js';

const FILE_RETENTION_HOURS = 24;

const rejectDuplicateSku = mapConstraintViolation(
  'products_sku_key',
  () => new ApiError('SKU_TAKEN', 'A concurrent request took an imported SKU'),
);

@Injectable()
export class ImportsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly imports: ImportRepository,
    private readonly worker: ImportWorker,
    private readonly jobs: JobQueue,
    private readonly runner: SupplierJobRunner,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob({
      name: 'delete-expired-import-files',
      schedule: '30 * * * *',
      execute: () =>
        this.runner.runForEachSupplier(actor => this.deleteExpiredFiles(actor)),
    });
  }

  async uploadFile(
    { supplierId }: SupplierContext,
    upload: ImportUpload,
  ): Promise<ImportFile> {
    if (Buffer.byteLength(upload.contentBase64, 'base64') > MAX_FILE_BYTES) {
      throw new ApiError(
        'PAYLOAD_TOO_LARGE',
        `File exceeds ${MAX_FILE_BYTES} bytes`,
      );
    }
    const { tableJson, description } = await this.worker.parseFile(upload);
    const id = await this.imports.insertFile({
      supplierId,
      kind: upload.kind,
      tableJson,
      createdAt: this.clock.getNow(),
    });
    return { id, ...description };
  }

  async previewImport(
    { supplierId }: SupplierContext,
    id: string,
    mapping: ImportMapping,
  ): Promise<ImportReport> {
    const file = await this.getFile(supplierId, id);
    const storedTables = await this.readTables(supplierId, file.kind, mapping);
    return this.worker.previewImport({ ...file, mapping, storedTables });
  }

  /** Plans again from the current data, so a repeated request changes nothing. */
  async applyImport(
    { supplierId }: SupplierContext,
    id: string,
    mapping: ImportMapping,
  ): Promise<ImportReport> {
    await this.imports.lockImports(supplierId);
    const plan = await this.planFromLockedRecords(supplierId, id, mapping);
    for (const table of plan.changedTables) {
      await this.imports
        .upsertRecords(supplierId, table)
        .catch(rejectDuplicateSku)
        .catch(rejectDuplicateName);
    }
    return plan.report;
  }

  async exportPriceList(
    { supplierId }: SupplierContext,
    priceListId: string,
  ): Promise<StreamableFile> {
    await assertRowsExist(this.database.query, {
      table: 'priceLists',
      supplierId,
      ids: [priceListId],
    });
    const csv = await this.worker.exportPriceList(
      await this.imports.readTables(supplierId, 'products', priceListId),
    );
    return new StreamableFile(Buffer.from(csv), {
      type: 'text/csv; charset=utf-8',
      disposition: 'attachment; filename="price-list.csv"',
    });
  }

  private async planFromLockedRecords(
    supplierId: string,
    id: string,
    mapping: ImportMapping,
  ): ReturnType<ImportWorker['planImport']> {
    const file = await this.getFile(supplierId, id);
    await this.imports.lockRecords(supplierId, file.kind);
    const storedTables = await this.readTables(supplierId, file.kind, mapping);
    return this.worker.planImport({ ...file, mapping, storedTables });
  }

  private async readTables(
    supplierId: string,
    kind: ImportKind,
    { priceListName }: ImportMapping,
  ): Promise<StoredTable[]> {
    const priceLists = await this.imports.findPriceLists(supplierId);
    const priceList = new NameIndex(priceLists).findByName(priceListName);
    return this.imports.readTables(supplierId, kind, priceList?.id ?? null);
  }

  private async getFile(
    supplierId: string,
    id: string,
  ): Promise<Pick<PlanRequest, 'kind' | 'tableJson'>> {
    const file = await this.imports.findFile(supplierId, id);
    if (!file) {
      throw new NotFoundError('Import file', id);
    }
    return file;
  }

  private deleteExpiredFiles({ supplierId }: SupplierContext): Promise<void> {
    const expiry = this.clock.getInstantAfter({ hours: -FILE_RETENTION_HOURS });
    return this.imports.deleteFilesBefore(supplierId, expiry);
  }
}
