import type {
  ProblemReason,
  ProblemReportStatus,
} from '../../api/api.generated';
import type { Tone } from '../../design-system';

export const REASON_LABELS: Record<ProblemReason, string> = {
  missing: 'Missing',
  damaged: 'Damaged',
  other: 'Other',
};

export const REPORT_STATUSES: Record<
  ProblemReportStatus,
  { label: string; tone: Tone }
> = {
  open: { label: 'Waiting', tone: 'warning' },
  accepted: { label: 'Credited', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
};
