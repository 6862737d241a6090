import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '../store/storeHooks';

export const POLLING_INTERVAL_MS = 20_000;

/** Returns query options that poll while the screen has focus and the device is online. */
export function useLivePolling(): { pollingInterval: number } {
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(state => state.connection.isOnline);
  return { pollingInterval: isFocused && isOnline ? POLLING_INTERVAL_MS : 0 };
}
