import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { generatedApi } from '../api/api.generated';
import { addDeliveryQueueListener } from './deliveryQueue/deliveryQueueListener';
import { addQueryCacheListeners } from './queryCache/queryCacheListeners';
import { createRootReducer } from './rootReducer';
import { addSessionListeners } from './session/sessionListeners';
import { restoreSession } from './session/sessionThunks';
import type { AppDispatch, RootState, StoreDependencies } from './storeTypes';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store, loads its persisted state and then restores the session. */
export function createAppStore(dependencies: StoreDependencies): AppStore {
  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreDependencies
  >({ extra: dependencies });
  addQueryCacheListeners(listeners.startListening, dependencies.device.storage);
  addDeliveryQueueListener(listeners.startListening);
  addSessionListeners(listeners.startListening);

  const store = configureStore({
    reducer: createRootReducer(dependencies.device.storage),
    // Both checks walk the whole state on each action, which is too slow with a large catalogue.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(generatedApi.middleware),
  });
  persistStore(store, null, () => store.dispatch(restoreSession()));
  return store;
}
