import type { Selectable } from 'kysely';
import type {
  ProblemReportLines,
  ProblemReports,
} from '../database/tables.generated.js';
import type { DocumentLine } from '../documents/document.model.js';
import type { CreditableLine } from './credits.dto.js';

export type ReportRow = Selectable<ProblemReports>;
export type ReportLineRow = Selectable<ProblemReportLines>;

/** An invoice line, with how much of it has been and can still be credited. */
export interface LineBalance extends CreditableLine {
  invoiceLine: DocumentLine;
}

/** A line of one report, with the balance that the order's other reports leave. */
export type ReportedLine = LineBalance &
  Pick<ReportLineRow, 'reason' | 'reportedQty' | 'acceptedQty'>;

export type AcceptedLine = ReportedLine & { acceptedQty: number };
