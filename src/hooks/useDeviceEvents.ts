import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/DeviceServices';
import { connectivityChanged, dataInvalidated } from '../store/connectionSlice';
import { useAppDispatch } from '../store/storeHooks';

/** Tells the store when connectivity changes and when the app returns to the foreground. */
export function useDeviceEvents(): void {
  const dispatch = useAppDispatch();
  const { connectivity } = useDevice();

  useEffect(
    () =>
      connectivity.addListener(isOnline =>
        dispatch(connectivityChanged(isOnline)),
      ),
    [connectivity, dispatch],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        dispatch(dataInvalidated());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}
