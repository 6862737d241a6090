import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { toZonedInstant } from '../common/dates.js';
import type { PdfFile } from '../pdf/pdf-file.js';
import { PdfRenderer } from '../pdf/pdf-renderer.js';
import type {
  DayOrderList,
  DayProduct,
  DayQuery,
  DayView,
  PickListQuery,
} from './day-view.dto.js';
import { DayViewRepository } from './day-view.repository.js';
import {
  createCustomerTable,
  createProductTable,
  describePickList,
} from './pick-list.js';

@Injectable()
export class DayViewService {
  constructor(
    private readonly days: DayViewRepository,
    private readonly renderer: PdfRenderer,
    private readonly clock: Clock,
  ) {}

  async getDayView(
    { supplierId }: Actor,
    { date }: DayQuery,
  ): Promise<DayView> {
    const summary = await this.days.findSummary(supplierId, date);
    const products = await this.days.findProductTotals(supplierId, date);
    return { ...summary, products };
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
    const lines = await this.days.findLines(supplierId, date, productId);
    return { name: product.name, lines };
  }

  async renderPickList(
    { supplierId, timezone }: Actor,
    { date, groupBy }: PickListQuery,
  ): Promise<PdfFile> {
    const supplier = await this.days.getSupplier(supplierId);
    const lines = await this.days.findLines(supplierId, date);
    const table =
      groupBy === 'product'
        ? createProductTable(
            await this.days.findProductTotals(supplierId, date),
            lines,
          )
        : createCustomerTable(lines);
    const description = describePickList({
      supplierName: supplier.name,
      date,
      groupBy,
      printedAt: toZonedInstant(this.clock.getNow(), timezone),
      lines,
      table,
    });
    return {
      fileName: `pick-list-${date}-by-${groupBy}.pdf`,
      content: await this.renderer.renderPdf(description),
    };
  }
}
