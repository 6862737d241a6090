import type { Run, RunOrder, RunStatus } from '../../../api/api.generated';
import type { Tone } from '../../../design-system';

export const RUN_STATUSES: Record<RunStatus, { label: string; tone: Tone }> = {
  planned: { label: 'Planned', tone: 'brand' },
  in_progress: { label: 'On the road', tone: 'warning' },
  done: { label: 'Finished', tone: 'success' },
};

interface RunProgress {
  doneCount: number;
  shortCount: number;
  skippedCount: number;
  unapprovedCount: number;
}

export function isAwaitingApproval({ status }: RunOrder): boolean {
  return status === 'open' || status === 'closed';
}

export function calculateProgress({ stops }: Run): RunProgress {
  return {
    doneCount: stops.filter(stop => stop.status !== 'pending').length,
    shortCount: stops.filter(stop => stop.shortages.length > 0).length,
    skippedCount: stops.filter(stop => stop.status === 'skipped').length,
    unapprovedCount: stops.filter(stop => isAwaitingApproval(stop.order))
      .length,
  };
}
