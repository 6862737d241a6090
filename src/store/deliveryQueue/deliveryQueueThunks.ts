import { v4 as createUuid } from 'uuid';
import type { DeliveryReportResult } from '../../api/api.generated';
import type { RequestError } from '../../api/requestError';
import { type RequestResult, sendRequest } from '../../api/sendRequest';
import { createInstant } from '../../domain/dates';
import type { AppThunk } from '../storeTypes';
import {
  deliveryDiscarded,
  deliveryQueued,
  deliveryUpdated,
} from './deliveryQueueSlice';
import { deleteDelivery, writeDelivery } from './deliveryQueueStorage';
import {
  createDeliveryRequest,
  type DriverAction,
  type PendingDelivery,
} from './pendingDelivery';

/** These reject the attempt rather than the item. A 401 also ends the session, which pauses replay. */
const TEMPORARY_CLIENT_ERROR_STATUSES = [401, 408, 429];

function isRetryable({ status }: RequestError): boolean {
  return (
    status === undefined ||
    status >= 500 ||
    TEMPORARY_CLIENT_ERROR_STATUSES.includes(status)
  );
}

function applyResult(
  item: PendingDelivery,
  result: RequestResult<DeliveryReportResult | undefined>,
): PendingDelivery {
  const attemptedItem = {
    ...item,
    attempts: item.attempts + 1,
    error: result.error,
  };
  if (result.error) {
    return {
      ...attemptedItem,
      status: isRetryable(result.error) ? 'pending' : 'rejected',
    };
  }
  const reason = result.data?.conflictReason;
  return {
    ...attemptedItem,
    status: 'sent',
    conflict: reason ? { reason, isAcknowledged: false } : undefined,
  };
}

function updateDelivery(item: PendingDelivery): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    // If this write fails, a restart sends the stored item again and the server ignores it.
    await writeDelivery(device.storage, item).catch(() => undefined);
    dispatch(deliveryUpdated(item));
  };
}

/** Resolves once `action` is stored on the device. If that fails, it rejects and queues nothing. */
export function enqueueDelivery(action: DriverAction): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const { connection, deliveryQueue, session } = getState();
    const { user, membershipId } = session;
    if (!user || !membershipId || deliveryQueue.status !== 'loaded') {
      throw new Error(
        'enqueueDelivery requires a membership and a loaded queue',
      );
    }
    const { skewMs, utcOffsetMinutes } = connection.serverClock;
    const item: PendingDelivery = {
      ...action,
      clientId: createUuid(),
      userId: user.id,
      membershipId,
      sequence: (deliveryQueue.items.at(-1)?.sequence ?? 0) + 1,
      createdAt: createInstant(Date.now() + skewMs, utcOffsetMinutes),
      attempts: 0,
      status: 'pending',
    };
    await writeDelivery(device.storage, item);
    // The session may have ended during the write.
    if (getState().session.token === session.token) {
      dispatch(deliveryQueued(item));
    }
  };
}

/** Makes one attempt, and returns the item with its result. */
export function sendDelivery(
  item: PendingDelivery,
): AppThunk<Promise<PendingDelivery>> {
  return async (dispatch, getState, { httpClient }) => {
    const attemptedItem = applyResult(
      item,
      await sendRequest(
        { httpClient, dispatch, getState },
        createDeliveryRequest(item),
      ),
    );
    await dispatch(updateDelivery(attemptedItem));
    return attemptedItem;
  };
}

export function retryDelivery(item: PendingDelivery): AppThunk<Promise<void>> {
  return updateDelivery({ ...item, status: 'pending', error: undefined });
}

export function acknowledgeConflict(
  item: PendingDelivery,
): AppThunk<Promise<void>> {
  return updateDelivery({
    ...item,
    conflict: item.conflict && { ...item.conflict, isAcknowledged: true },
  });
}

export function discardDelivery(
  item: PendingDelivery,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await deleteDelivery(device.storage, item);
    dispatch(deliveryDiscarded(item.clientId));
  };
}
