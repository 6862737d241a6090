import type { ImportReport } from '../../../api/api.generated';
import type { Tone } from '../../../design-system';

export type Outcome = keyof ImportReport;

export const OUTCOME_STYLES: Record<Outcome, { label: string; tone: Tone }> = {
  added: { label: 'New', tone: 'success' },
  changed: { label: 'Changed', tone: 'brand' },
  skipped: { label: 'Skipped', tone: 'danger' },
  unchanged: { label: 'Same', tone: 'neutral' },
};

export const OUTCOMES = Object.keys(OUTCOME_STYLES) as Outcome[];

/** Skipped rows come first, because they need attention before the import. */
export function getInitialOutcome(report: ImportReport): Outcome {
  if (report.skipped.rowCount > 0) {
    return 'skipped';
  }
  return OUTCOMES.find(outcome => report[outcome].rowCount > 0) ?? 'added';
}
