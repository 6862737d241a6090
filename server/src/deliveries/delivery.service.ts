import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import {
  ApiError,
  NotFoundError,
  ValidationError,
} from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import type { Page } from '../common/pagination.js';
import { Database } from '../database/database.js';
import { OrderMutationService } from '../orders/order-mutation.service.js';
import { OrderRepository } from '../orders/order.repository.js';
import { resolveDeviceTime } from '../runs/device-time.js';
import { RunLifecycleService } from '../runs/run-lifecycle.service.js';
import { RunRepository } from '../runs/run.repository.js';
import { StopRepository } from '../runs/stop.repository.js';
import type {
  CompleteStopRequest,
  DriverRun,
  ReportResult,
  SkipStopRequest,
} from './deliveries.dto.js';
import {
  applyDeliveredQuantities,
  type DeliveryReport,
  findConflictReason,
  isDeliverable,
  type StopState,
} from './delivery-report.js';
import { DeliveryReportRepository } from './delivery-report.repository.js';
import { DriverRunRepository } from './driver-run.repository.js';

@Injectable()
export class DeliveryService {
  constructor(
    private readonly database: Database,
    private readonly driverRuns: DriverRunRepository,
    private readonly reports: DeliveryReportRepository,
    private readonly runs: RunRepository,
    private readonly stops: StopRepository,
    private readonly orders: OrderRepository,
    private readonly lifecycle: RunLifecycleService,
    private readonly mutations: OrderMutationService,
    private readonly clock: Clock,
  ) {}

  async listTodayRuns(actor: Actor): Promise<Page<DriverRun>> {
    const today = this.clock.getToday(actor.timezone);
    return { items: await this.driverRuns.findCurrentRuns(actor, today) };
  }

  async completeStop(
    actor: Actor,
    stopId: string,
    request: CompleteStopRequest,
  ): Promise<ReportResult> {
    const { clientId, completedAt, comment: reason } = request;
    if (request.lines.some(line => line.deliveredQty > 0)) {
      return this.submitReport(actor, stopId, {
        ...request,
        status: 'delivered',
      });
    }
    if (!reason) {
      throw ValidationError.forField(
        'comment',
        'Required when every deliveredQty is 0',
      );
    }
    return this.skipStop(actor, stopId, { clientId, completedAt, reason });
  }

  skipStop(
    actor: Actor,
    stopId: string,
    { reason, ...request }: SkipStopRequest,
  ): Promise<ReportResult> {
    return this.submitReport(actor, stopId, {
      ...request,
      status: 'skipped',
      lines: [],
      comment: reason,
      recipientName: '',
      signaturePath: null,
    });
  }

  /** Writes the report to the stop, its run and its order. */
  async applyReport(
    actor: Actor,
    report: DeliveryReport,
    { stop, order, lines }: StopState,
  ): Promise<void> {
    const { status, completedAt, comment, recipientName, signaturePath } =
      report;
    await this.stops.updateStops([stop.id], {
      status,
      completedAt,
      comment,
      recipientName,
      signaturePath,
      removedAt: null,
    });
    await this.runs.refreshStatuses(actor.supplierId, [stop.runId]);

    const time = { occurredAt: completedAt };
    // Staff can record a stop of a run that was never started.
    const [currentOrder] =
      order.status === 'approved'
        ? await this.mutations.transitionOrders(
            actor,
            [order],
            'dispatched',
            time,
          )
        : [order];
    if (status === 'delivered') {
      const orders = await this.mutations.saveLines([
        { order, lines: applyDeliveredQuantities(lines, report.lines) },
      ]);
      await this.mutations.transitionOrders(actor, orders, 'delivered', time);
    } else if (currentOrder.status === 'out_for_delivery') {
      await this.mutations.transitionOrders(actor, [currentOrder], 'returned', {
        ...time,
        reason: comment,
      });
    }
  }

  private async submitReport(
    actor: Actor,
    stopId: string,
    report: DeliveryReport,
  ): Promise<ReportResult> {
    // Staff may report on any stop of the supplier, to which the system role is also confined.
    if (
      actor.role !== 'staff' &&
      !(await this.driverRuns.wasDriverOfStop(stopId))
    ) {
      throw new NotFoundError('Stop', stopId);
    }
    return this.database.elevateToSystem(() =>
      this.recordReport(actor, stopId, report),
    );
  }

  private async recordReport(
    actor: Actor,
    stopId: string,
    receivedReport: DeliveryReport,
  ): Promise<ReportResult> {
    const { supplierId, membershipId: reporterId } = actor;
    // A concurrent duplicate waits for this lock, and then finds the first one's result.
    const { stop, order } = await this.lifecycle.lockStop(supplierId, stopId);
    const result = await this.reports.findResult(
      supplierId,
      receivedReport.clientId,
    );
    if (result) {
      return result;
    }

    const report = {
      ...receivedReport,
      completedAt: resolveDeviceTime(
        receivedReport.completedAt,
        this.clock,
        order.placedAt,
      ),
    };
    const [run] = await this.runs.lockRuns(supplierId, [stop.runId]);
    const lines = await this.orders.findLines(order);
    const state = { stop, order, run, lines };
    const conflictReason = findConflictReason(actor, report, state);
    if (conflictReason === 'order_changed') {
      await this.assertReportWasValid(report, state);
    }
    // Staff are online and can reload, so only a driver's outdated report is kept.
    if (conflictReason && actor.role === 'staff') {
      throw new ApiError(
        'RUN_CHANGED',
        `Report conflicts with stopId=${stopId}: reason=${conflictReason}`,
      );
    }
    await this.reports.insertReport({
      ...report,
      supplierId,
      stopId,
      reporterId,
      conflictReason,
    });
    if (!conflictReason) {
      await this.applyReport(actor, report, state);
    }
    return { conflictReason };
  }

  /** Only reopening withdraws an approval or deletes a line that a driver has seen. */
  private async assertReportWasValid(
    report: DeliveryReport,
    { order, lines }: StopState,
  ): Promise<void> {
    if (await this.reports.wasOrderReopened(order)) {
      return;
    }
    if (!isDeliverable(order.status)) {
      throw new ApiError(
        'ORDER_NOT_APPROVED',
        `Order is not approved: orderId=${order.id} status=${order.status}`,
      );
    }
    const lineIds = new Set(lines.map(line => line.id));
    if (report.lines.some(line => !lineIds.has(line.lineId))) {
      throw ValidationError.forField(
        'lines',
        `Expected only lines of orderId=${order.id}`,
      );
    }
  }
}
