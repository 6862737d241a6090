import type { ErrorCode, ErrorDetails, ErrorResponse } from './api.generated';

/** The API sends 503; a proxy that cannot reach it sends any of these. */
const UNAVAILABLE_STATUSES = [502, 503, 504];

export interface RequestError {
  code: ErrorCode | 'NETWORK_UNREACHABLE' | 'REQUEST_TIMEOUT';
  /** Absent when no response arrived. */
  status?: number;
  details?: ErrorDetails;
}

/** A proxy in front of the API may answer with a body that is not an ErrorResponse. */
export function createResponseError(
  status: number,
  body: Partial<ErrorResponse> | undefined,
): RequestError {
  return {
    status,
    code: body?.code ?? 'INTERNAL_ERROR',
    details: body?.details,
  };
}

/** Narrows the `error` of a query, a mutation or a catch clause. */
export function toRequestError(error: unknown): RequestError {
  const hasCode =
    typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? (error as RequestError) : { code: 'INTERNAL_ERROR' };
}

export function isConnectionError(error: unknown): boolean {
  const { code } = toRequestError(error);
  return code === 'NETWORK_UNREACHABLE' || code === 'REQUEST_TIMEOUT';
}

/** Whether the same request may succeed in a moment. */
export function isTemporaryError(error: unknown): boolean {
  const { status = 0 } = toRequestError(error);
  return isConnectionError(error) || UNAVAILABLE_STATUSES.includes(status);
}
