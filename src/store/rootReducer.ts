import {
  combineReducers,
  type Reducer,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { generatedApi } from '../api/api.generated';
import type { KeyValueStorage } from '../device/KeyValueStorage';
import { basketsSlice } from './baskets/basketsSlice';
import { connectionSlice } from './connectionSlice';
import { deliveryQueueSlice } from './deliveryQueue/deliveryQueueSlice';
import { preferencesSlice } from './preferencesSlice';
import { productPhotosSlice } from './productPhotos/productPhotosSlice';
import { PERSISTED_SESSION_KEYS, sessionSlice } from './session/sessionSlice';

/** A change to a persisted slice needs a new version and a redux-persist migration. */
const FORMAT_VERSION = 1;

const reducers = {
  api: generatedApi.reducer,
  baskets: basketsSlice.reducer,
  connection: connectionSlice.reducer,
  deliveryQueue: deliveryQueueSlice.reducer,
  preferences: preferencesSlice.reducer,
  productPhotos: productPhotosSlice.reducer,
  session: sessionSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

export function createRootReducer(
  storage: KeyValueStorage,
): Reducer<RootState> {
  function persistSlice<Key extends keyof RootState>(
    key: Key,
    whitelist?: (keyof RootState[Key] & string)[],
  ): Reducer {
    // With the default timeout, a slow read would be replaced by the initial state and lose data.
    return persistReducer(
      { key, storage, whitelist, version: FORMAT_VERSION, timeout: 0 },
      reducers[key] as Reducer,
    );
  }

  return combineReducers({
    ...reducers,
    baskets: persistSlice('baskets'),
    connection: persistSlice('connection', ['serverClock']),
    preferences: persistSlice('preferences'),
    session: persistSlice('session', PERSISTED_SESSION_KEYS),
  });
}
