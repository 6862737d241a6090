import type { Actor } from '../common/actor.js';
import type {
  DeliveryConflictReason,
  OrderStatus,
  StopStatus,
} from '../database/tables.generated.js';
import type { OrderLine } from '../orders/order.model.js';
import type { LockedStop } from '../runs/run-lifecycle.service.js';
import type { RunRow } from '../runs/run.repository.js';
import type {
  CompleteStopRequest,
  ConflictLine,
  ReportedLine,
} from './deliveries.dto.js';

/** What happened at a stop. The comment of a skip is its reason. */
export type DeliveryReport = CompleteStopRequest & { status: StopStatus };

/** A stop as the server holds it when a report arrives. */
export interface StopState extends LockedStop {
  run: RunRow;
  lines: OrderLine[];
}

export function isDeliverable(status: OrderStatus): boolean {
  return status === 'approved' || status === 'out_for_delivery';
}

function haveSameApprovedQuantities(
  lines: OrderLine[],
  reportedLines: ReportedLine[],
): boolean {
  const quantityById = new Map(lines.map(line => [line.id, line.approvedQty]));
  const reportedIds = new Set(reportedLines.map(line => line.lineId));
  return (
    reportedLines.every(
      line => line.approvedQty === quantityById.get(line.lineId),
    ) && lines.every(line => line.approvedQty === 0 || reportedIds.has(line.id))
  );
}

/** Returns why `report` no longer fits the stop, or null if it can be applied. */
export function findConflictReason(
  reporter: Actor,
  report: DeliveryReport,
  { stop, order, run, lines }: StopState,
): DeliveryConflictReason | null {
  if (order.status === 'cancelled') {
    return 'order_cancelled';
  }
  if (order.status === 'delivered' || stop.status !== 'pending') {
    return 'already_recorded';
  }
  if (stop.removedAt) {
    return 'stop_removed';
  }
  if (reporter.role === 'driver' && run.driverId !== reporter.membershipId) {
    return 'run_reassigned';
  }
  const isOrderUnchanged =
    isDeliverable(order.status) &&
    haveSameApprovedQuantities(lines, report.lines);
  return report.status === 'skipped' || isOrderUnchanged
    ? null
    : 'order_changed';
}

function indexDeliveredQuantities(lines: ReportedLine[]): Map<string, number> {
  return new Map(lines.map(line => [line.lineId, line.deliveredQty]));
}

/** Delivered never exceeds approved, and a line that the reporter did not see was not delivered. */
export function applyDeliveredQuantities(
  lines: OrderLine[],
  reportedLines: ReportedLine[],
): (OrderLine & { deliveredQty: number })[] {
  const quantityById = indexDeliveredQuantities(reportedLines);
  return lines.map(line => ({
    ...line,
    deliveredQty: Math.min(
      quantityById.get(line.id) ?? 0,
      line.approvedQty ?? 0,
    ),
  }));
}

/** Sets each reported quantity beside the order's current one. */
export function compareLines(
  lines: OrderLine[],
  reportedLines: ReportedLine[],
): ConflictLine[] {
  const quantityById = indexDeliveredQuantities(reportedLines);
  const linesById = new Map(lines.map(line => [line.id, line]));
  return [...new Set([...linesById.keys(), ...quantityById.keys()])]
    .map(lineId => {
      const line = linesById.get(lineId);
      return {
        lineId,
        name: line?.name ?? null,
        unit: line?.unit ?? null,
        reportedQty: quantityById.get(lineId) ?? 0,
        approvedQty: line?.approvedQty ?? line?.orderedQty ?? 0,
      };
    })
    .filter(line => line.reportedQty > 0 || line.approvedQty > 0);
}
