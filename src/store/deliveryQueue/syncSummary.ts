import { createSelector } from '@reduxjs/toolkit';
import { generatedApi } from '../../api/api.generated';
import { isConnectionError } from '../../api/requestError';
import type { RootState } from '../storeTypes';
import { selectNextDelivery } from './deliveryQueueSlice';

const selectRunsQuery = generatedApi.endpoints.listTodayRuns.select();

/** A phone can report a connection that carries nothing, so failed requests count too. */
function selectIsOffline(state: RootState): boolean {
  return (
    !state.connection.isOnline ||
    isConnectionError(selectNextDelivery(state)?.error) ||
    isConnectionError(selectRunsQuery(state).error)
  );
}

export const selectSyncSummary = createSelector(
  [selectIsOffline, (state: RootState) => state.deliveryQueue.items],
  (isOffline, items) => ({
    isOffline,
    pendingItems: items.filter(item => item.status === 'pending'),
    rejectedItems: items.filter(item => item.status === 'rejected'),
    conflictItems: items.filter(
      item => item.conflict?.isAcknowledged === false,
    ),
  }),
);
