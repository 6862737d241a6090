import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import { generatedApi } from '../../api/api.generated';
import { isConnectionError } from '../../api/requestError';
import { dataInvalidated } from '../connectionSlice';
import type {
  AppDispatch,
  RootState,
  StartListening,
  StoreDependencies,
} from '../storeTypes';
import {
  queueLoaded,
  queueLoadFailed,
  queueUnloaded,
  selectNextDelivery,
} from './deliveryQueueSlice';
import { readDeliveries } from './deliveryQueueStorage';
import { sendDelivery } from './deliveryQueueThunks';

const FIRST_RETRY_DELAY_MS = 4_000;
export const MAX_RETRY_DELAY_MS = 60_000;

/** Once the listener is cancelled, its `condition` and `pause` throw, which ends the replay. */
type Listener = ListenerEffectAPI<RootState, AppDispatch, StoreDependencies>;

function selectSignedInUserId({ session }: RootState): string | undefined {
  return session.status === 'signedIn' ? session.user?.id : undefined;
}

/** The jitter keeps a fleet of phones from retrying together after an outage. */
function calculateRetryDelayMs(attempts: number): number {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (attempts - 1),
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

async function loadQueue(userId: string, listener: Listener): Promise<void> {
  const { condition, dispatch, extra, pause } = listener;
  const items = await pause(
    readDeliveries(extra.device.storage, userId).catch(() => null),
  );
  if (items) {
    dispatch(queueLoaded(items));
  } else {
    dispatch(queueLoadFailed());
    await condition(dataInvalidated.match);
    await loadQueue(userId, listener);
  }
}

async function replayNextDelivery({
  condition,
  dispatch,
  getState,
  pause,
}: Listener): Promise<void> {
  const item = selectNextDelivery(getState());
  if (!item) {
    await condition(
      (_action, state) => selectNextDelivery(state) !== undefined,
    );
    return;
  }
  // The revision changes on reconnection and on return to the foreground, also during the attempt.
  const { dataRevision } = getState().connection;
  const hasRevisionChanged = (): boolean =>
    getState().connection.dataRevision !== dataRevision;

  const { status, attempts, error } = await pause(dispatch(sendDelivery(item)));
  if (status === 'pending' && !hasRevisionChanged()) {
    // Signal can return without the device reporting any change.
    const hasReconnected = (action: unknown): boolean =>
      isConnectionError(error) &&
      generatedApi.endpoints.listTodayRuns.matchFulfilled(action);
    await condition(
      action => hasRevisionChanged() || hasReconnected(action),
      calculateRetryDelayMs(attempts),
    );
  } else if (!selectNextDelivery(getState())) {
    dispatch(dataInvalidated());
  }
}

/** Sends the signed-in user's items one at a time, in order, for as long as their session lasts. */
export function addDeliveryQueueListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectSignedInUserId(state) !== selectSignedInUserId(previousState),
    async effect(_action, listener) {
      listener.cancelActiveListeners();
      listener.dispatch(queueUnloaded());
      const userId = selectSignedInUserId(listener.getState());
      if (userId) {
        await loadQueue(userId, listener);
        while (!listener.signal.aborted) {
          await replayNextDelivery(listener);
        }
      }
    },
  });
}
