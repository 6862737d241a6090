import type { ReactNode } from 'react';
import { getErrorMessage } from '../api/errorMessages';
import {
  isTemporaryError,
  type RequestError,
  toRequestError,
} from '../api/requestError';
import { Banner } from '../design-system';

const CONFLICT_CODES: RequestError['code'][] = [
  'VERSION_CONFLICT',
  'INVALID_TRANSITION',
  'RECORD_CHANGED',
  'RUN_CHANGED',
];

interface ErrorBannerProps {
  /** The error of a mutation. Nothing is shown without one. */
  error: unknown;
  /** Offered after a connection error or an outage. */
  onRetry?: () => unknown;
  /** Offered after a conflict with someone else's change. */
  onReload?: () => unknown;
}

export function ErrorBanner({
  error,
  onRetry,
  onReload,
}: ErrorBannerProps): ReactNode {
  if (!error) {
    return null;
  }
  const retryAction =
    onRetry && isTemporaryError(error)
      ? { label: 'Retry', onPress: onRetry }
      : undefined;
  const reloadAction =
    onReload && CONFLICT_CODES.includes(toRequestError(error).code)
      ? { label: 'Reload', onPress: onReload }
      : undefined;
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      action={retryAction ?? reloadAction}
    />
  );
}
