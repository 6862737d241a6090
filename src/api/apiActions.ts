import { createAction } from '@reduxjs/toolkit';

export interface ServerClock {
  /** The server's time minus the device's. */
  skewMs: number;
  /** The supplier's current UTC offset. */
  utcOffsetMinutes: number;
}

export interface CachedQuery {
  data?: unknown;
  fulfilledTimeStamp?: number;
}

export const sessionRejected = createAction('server/sessionRejected');
export const membershipRejected = createAction<{ membershipId: string }>(
  'server/membershipRejected',
);
export const serverClockMeasured = createAction<ServerClock>(
  'server/clockMeasured',
);
export const queryCacheRestored = createAction<{
  membershipId: string;
  queries: Record<string, CachedQuery>;
}>('queryCache/restored');
