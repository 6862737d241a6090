import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PendingDelivery } from './pendingDelivery';

/** The signed-in user's items, as stored on the device. */
interface DeliveryQueueState {
  status: 'loading' | 'loaded' | 'unreadable';
  items: PendingDelivery[];
}

const initialState: DeliveryQueueState = { status: 'loading', items: [] };

export const deliveryQueueSlice = createSlice({
  name: 'deliveryQueue',
  initialState,
  reducers: {
    queueUnloaded: () => initialState,
    queueLoaded(state, { payload: items }: PayloadAction<PendingDelivery[]>) {
      state.status = 'loaded';
      state.items = items;
    },
    queueLoadFailed(state) {
      state.status = 'unreadable';
    },
    deliveryQueued(state, { payload }: PayloadAction<PendingDelivery>) {
      state.items.push(payload);
    },
    deliveryUpdated(state, { payload }: PayloadAction<PendingDelivery>) {
      state.items = state.items.map(item =>
        item.clientId === payload.clientId ? payload : item,
      );
    },
    deliveryDiscarded(state, { payload: clientId }: PayloadAction<string>) {
      state.items = state.items.filter(item => item.clientId !== clientId);
    },
  },
  selectors: {
    selectNextDelivery: (state): PendingDelivery | undefined =>
      state.items.find(item => item.status === 'pending'),
    selectUnsentDeliveryCount: (state): number =>
      state.items.filter(item => item.status !== 'sent').length,
  },
});

export const {
  deliveryDiscarded,
  deliveryQueued,
  deliveryUpdated,
  queueLoaded,
  queueLoadFailed,
  queueUnloaded,
} = deliveryQueueSlice.actions;
export const { selectNextDelivery, selectUnsentDeliveryCount } =
  deliveryQueueSlice.selectors;
