import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { ApiError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import type { Page } from '../common/pagination.js';
import type { OrderStatus } from '../database/tables.generated.js';
import type { OrderLine } from '../orders/order.model.js';
import { OrderRepository } from '../orders/order.repository.js';
import { RunLifecycleService } from '../runs/run-lifecycle.service.js';
import { RunRepository } from '../runs/run.repository.js';
import { StopAssignmentService } from '../runs/stop-assignment.service.js';
import { StopRepository } from '../runs/stop.repository.js';
import type {
  DeliveryConflict,
  ReportedLine,
  SettleConflictRequest,
} from './deliveries.dto.js';
import {
  applyDeliveredQuantities,
  compareLines,
  isDeliverable,
} from './delivery-report.js';
import {
  DeliveryReportRepository,
  type ReportRow,
} from './delivery-report.repository.js';
import { DeliveryService } from './delivery.service.js';

function canAcceptReport(
  orderStatus: OrderStatus,
  lines: OrderLine[],
  reportedLines: ReportedLine[],
): boolean {
  return (
    isDeliverable(orderStatus) &&
    applyDeliveredQuantities(lines, reportedLines).some(
      line => line.deliveredQty > 0,
    )
  );
}

/** Drivers' reports that arrived after staff changed the order or the run. */
@Injectable()
export class DeliveryConflictService {
  constructor(
    private readonly reports: DeliveryReportRepository,
    private readonly runs: RunRepository,
    private readonly stops: StopRepository,
    private readonly orders: OrderRepository,
    private readonly deliveries: DeliveryService,
    private readonly lifecycle: RunLifecycleService,
    private readonly assignments: StopAssignmentService,
    private readonly clock: Clock,
  ) {}

  async listConflicts({ supplierId }: Actor): Promise<Page<DeliveryConflict>> {
    const conflicts = await this.reports.findOpenConflicts(supplierId);
    const linesByOrderId = await this.orders.findLinesByOrderId(
      supplierId,
      conflicts.map(conflict => conflict.order.id),
    );
    const items = conflicts.map(conflict => {
      const { order, status, lines: reportedLines } = conflict;
      const lines = linesByOrderId.get(order.id) ?? [];
      return {
        ...conflict,
        lines: status === 'skipped' ? [] : compareLines(lines, reportedLines),
        canAccept: canAcceptReport(order.status, lines, reportedLines),
      };
    });
    return { items };
  }

  async settleConflict(
    actor: Actor,
    id: string,
    { resolution }: SettleConflictRequest,
  ): Promise<void> {
    const report = await this.reports.lockConflict(actor.supplierId, id);
    if (!report) {
      throw new NotFoundError('Delivery conflict', id);
    }
    if (report.resolution) {
      throw new ApiError(
        'ALREADY_RESOLVED',
        `Delivery conflict is settled: id=${id} resolution=${report.resolution}`,
      );
    }
    if (resolution === 'accepted') {
      await this.acceptReport(actor, report);
    }
    await this.reports.updateReport(id, {
      resolution,
      resolvedBy: actor.userId,
      resolvedAt: this.clock.getNow(),
    });
  }

  /** Returns the order to the reported stop, from wherever staff moved it, and delivers it. */
  private async acceptReport(actor: Actor, report: ReportRow): Promise<void> {
    const { supplierId, stopId } = report;
    const { stop, order } = await this.lifecycle.lockStop(supplierId, stopId);
    const lines = await this.orders.findLines(order);
    if (!canAcceptReport(order.status, lines, report.lines)) {
      throw new ApiError(
        order.status === 'closed' ? 'ORDER_NOT_APPROVED' : 'INVALID_TRANSITION',
        `Report delivers nothing of orderId=${order.id}: status=${order.status}`,
      );
    }
    const pendingStops = await this.stops.findPendingStops(supplierId, [order]);
    await this.runs.lockRuns(
      supplierId,
      [stop, ...pendingStops].map(({ runId }) => runId),
    );
    await this.lifecycle.removeStops(supplierId, pendingStops);
    const run = await this.runs.restoreRun(stop.runId);
    await this.assignments.rescheduleOrders(actor, [order], run.date);
    await this.deliveries.applyReport(actor, report, {
      stop,
      order,
      run,
      lines,
    });
  }
}
