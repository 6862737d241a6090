import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { ApiError, NotFoundError } from '../common/api-error.js';
import { BulkTaskRunner } from '../common/bulk-task-runner.js';
import { Clock } from '../common/clock.js';
import type { ConditionalResponse } from '../common/conditional-response.js';
import { toZonedInstant } from '../common/dates.js';
import { ResponseCache } from '../common/response-cache.js';
import { serializeObject } from '../database/json-text.js';
import type { PdfFile } from '../pdf/pdf-file.js';
import {
  type DayOrderList,
  type DayProduct,
  type DayQuery,
  type DayView,
  dayViewSchema,
  type PickListQuery,
} from './day-view.dto.js';
import { DayViewRepository } from './day-view.repository.js';
import type { PickListTask } from './pick-list-task.js';

/** Part of the ETag. Increment it when `dayViewSchema` changes. */
const FORMAT_VERSION = 1;
const MAX_CACHE_BYTES = 8 * 1024 * 1024;
/** Rendering more lines would exceed the app's request timeout. */
export const MAX_PICK_LIST_LINE_COUNT = 40_000;
const PICK_LIST_MODULE_URL = new URL('pick-list-task', import.meta.url);

const summarySchema = dayViewSchema.omit({ products: true });

@Injectable()
export class DayViewService {
  private readonly cache = new ResponseCache(MAX_CACHE_BYTES);

  constructor(
    private readonly days: DayViewRepository,
    private readonly tasks: BulkTaskRunner,
    private readonly clock: Clock,
  ) {}

  getDayView(
    { supplierId }: Actor,
    { date }: DayQuery,
    ifNoneMatch?: string,
  ): Promise<ConditionalResponse> {
    return this.cache.getResponse(
      {
        getEtag: async () =>
          `W/"${FORMAT_VERSION}-${await this.days.findDayHash(supplierId, date)}"`,
        buildJson: async etag =>
          serializeObject<DayView, 'products'>(
            summarySchema.parse({
              etag,
              ...(await this.days.findSummary(supplierId, date)),
            }),
            'products',
            await this.days.findProductTotalsJson(supplierId, date),
          ),
      },
      ifNoneMatch,
    );
  }

  async listDayOrders(
    { supplierId }: Actor,
    { date }: DayQuery,
  ): Promise<DayOrderList> {
    return { items: await this.days.findOrders(supplierId, date) };
  }

  async getDayProduct(
    { supplierId }: Actor,
    productId: string,
    { date }: DayQuery,
  ): Promise<DayProduct> {
    const product = await this.days.findProduct(supplierId, productId);
    if (!product) {
      throw new NotFoundError('Product', productId);
    }
    const lines = await this.days.findProductLines(supplierId, date, productId);
    return { name: product.name, lines };
  }

  async renderPickList(
    { supplierId, timezone }: Actor,
    { date, groupBy }: PickListQuery,
  ): Promise<PdfFile> {
    const lineCount = await this.days.countLines(supplierId, date);
    if (lineCount > MAX_PICK_LIST_LINE_COUNT) {
      throw new ApiError(
        'PICK_LIST_TOO_LONG',
        `lineCount=${lineCount} exceeds ${MAX_PICK_LIST_LINE_COUNT}`,
        { count: MAX_PICK_LIST_LINE_COUNT },
      );
    }
    const supplier = await this.days.getSupplier(supplierId);
    const task: PickListTask = {
      supplierName: supplier.name,
      date,
      groupBy,
      printedAt: toZonedInstant(this.clock.getNow(), timezone),
      productTotalsJson: await this.days.findProductTotalsJson(
        supplierId,
        date,
      ),
      lineTuples: await this.days.findPickListLineTuples(supplierId, date),
    };
    const content = await this.tasks.runTask<Uint8Array>(
      PICK_LIST_MODULE_URL,
      'renderPickList',
      task,
    );
    return {
      fileName: `pick-list-${date}-by-${groupBy}.pdf`,
      content: Buffer.from(content),
    };
  }
}
