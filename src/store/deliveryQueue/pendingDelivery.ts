import type {
  CompleteStopRequest,
  DeliveryConflictReason,
  ReportedLine,
  SkipStopRequest,
  StartRunRequest,
} from '../../api/api.generated';
import type { RequestError } from '../../api/requestError';
import type { ApiRequest } from '../../api/sendRequest';

/** The name and unit let a record be shown after its stop has left the run. */
export type RecordedLine = ReportedLine & { name: string; unit: string };

export interface Completion {
  lines: RecordedLine[];
  comment: string;
  recipientName: string;
  signaturePath: string | null;
}

export type StopOutcome =
  | { kind: 'complete'; payload: Completion }
  | { kind: 'skip'; payload: { reason: string } };

export type DriverAction = {
  runId: string;
  /** The name of the site, or of the run for a start. */
  title: string;
} & (
  { kind: 'start'; stopId?: undefined } | (StopOutcome & { stopId: string })
);

export type PendingDelivery = DriverAction & {
  clientId: string;
  userId: string;
  membershipId: string;
  /** Orders the replay; createdAt cannot, because the device's clock may be set back. */
  sequence: number;
  createdAt: string;
  attempts: number;
  /** A sent item is kept, because the cached run may be older than it. */
  status: 'pending' | 'rejected' | 'sent';
  /** Why the last attempt failed. */
  error?: RequestError;
  /** Set when the server kept the item for staff instead of applying it. */
  conflict?: { reason: DeliveryConflictReason; isAcknowledged: boolean };
};

export function createDeliveryRequest(item: PendingDelivery): ApiRequest {
  const { clientId, createdAt, membershipId } = item;
  const request = { method: 'POST', membershipId };
  const report = { clientId, completedAt: createdAt };
  switch (item.kind) {
    case 'start':
      return {
        ...request,
        url: `/runs/${item.runId}/start`,
        body: { startedAt: createdAt } satisfies StartRunRequest,
      };
    case 'complete':
      return {
        ...request,
        url: `/stops/${item.stopId}/complete`,
        body: { ...report, ...item.payload } satisfies CompleteStopRequest,
      };
    case 'skip':
      return {
        ...request,
        url: `/stops/${item.stopId}/skip`,
        body: { ...report, ...item.payload } satisfies SkipStopRequest,
      };
  }
}
