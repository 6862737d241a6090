import {
  createSlice,
  isFulfilled,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { type ServerClock, serverClockMeasured } from '../api/apiActions';

/** A smaller change is network latency, and not worth a render. */
const MIN_SKEW_CHANGE_MS = 2_000;

interface ConnectionState {
  isOnline: boolean;
  /** Increments whenever data on screen may be out of date. */
  dataRevision: number;
  serverClock: ServerClock;
}

const initialState: ConnectionState = {
  isOnline: true,
  dataRevision: 0,
  serverClock: { skewMs: 0, utcOffsetMinutes: 0 },
};

function isFulfilledMutation(action: UnknownAction): boolean {
  return (
    isFulfilled(action) &&
    (action.meta.arg as { type?: string } | undefined)?.type === 'mutation'
  );
}

function incrementDataRevision(state: ConnectionState): void {
  state.dataRevision += 1;
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      if (isOnline && !state.isOnline) {
        incrementDataRevision(state);
      }
      state.isOnline = isOnline;
    },
    dataInvalidated: incrementDataRevision,
  },
  extraReducers: builder =>
    builder
      .addCase(serverClockMeasured, (state, { payload }) => {
        const { skewMs, utcOffsetMinutes } = state.serverClock;
        if (
          Math.abs(payload.skewMs - skewMs) >= MIN_SKEW_CHANGE_MS ||
          payload.utcOffsetMinutes !== utcOffsetMinutes
        ) {
          state.serverClock = payload;
        }
      })
      .addMatcher(isFulfilledMutation, incrementDataRevision),
});

export const { connectivityChanged, dataInvalidated } = connectionSlice.actions;
