import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { addRevision } from '../common/revision.js';
import { DocumentPdfService } from '../documents/document-pdf.service.js';
import { createPdfFileName, type PdfFile } from '../pdf/pdf-file.js';
import { RunPlanRepository } from './run-plan.repository.js';
import {
  type Run,
  type RunPlan,
  type UnassignedOrder,
  updateRunRequestSchema,
} from './runs.dto.js';

const EDITABLE_FIELDS = updateRunRequestSchema.keyof().options;

@Injectable()
export class RunQueryService {
  constructor(
    private readonly plans: RunPlanRepository,
    private readonly pdfs: DocumentPdfService,
    private readonly clock: Clock,
  ) {}

  async getRun({ supplierId }: Actor, id: string): Promise<Run> {
    const [run] = await this.plans.findRuns(supplierId, { id });
    if (!run) {
      throw new NotFoundError('Run', id);
    }
    return addRevision(run, EDITABLE_FIELDS);
  }

  async getPlan(actor: Actor, date: string): Promise<RunPlan> {
    const { supplierId } = actor;
    const runs = await this.plans.findRuns(supplierId, { date });
    return {
      date,
      runs: runs.map(run => addRevision(run, EDITABLE_FIELDS)),
      unassignedOrders: await this.listUnassignedOrders(actor, date),
      drivers: await this.plans.findActiveDrivers(supplierId),
      previousPlanDate: await this.plans.findPreviousPlanDate(supplierId, date),
    };
  }

  async renderDeliveryNotes(actor: Actor, runId: string): Promise<PdfFile> {
    const { name, date, stops } = await this.getRun(actor, runId);
    // An order has two stops on a run when it is attempted again after a skip.
    const orderIds = [...new Set(stops.map(stop => stop.orderId))];
    return {
      fileName: createPdfFileName(`Delivery notes ${name} ${date}`),
      content: await this.pdfs.renderDeliveryNotes(actor.supplierId, orderIds),
    };
  }

  /** From today onwards, a date also offers the skipped and overdue orders of earlier dates. */
  private async listUnassignedOrders(
    { supplierId, timezone }: Actor,
    date: string,
  ): Promise<UnassignedOrder[]> {
    const today = this.clock.getToday(timezone);
    const orders = await this.plans.findUnassignedOrders(
      supplierId,
      date,
      today,
    );
    return orders.filter(({ deliveryDate, skipReason }) => {
      const isMissed = skipReason !== null || deliveryDate < today;
      return deliveryDate === date || (isMissed && date >= today);
    });
  }
}
