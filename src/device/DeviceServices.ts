import { type ComponentType, createContext, useContext } from 'react';
import type { Connectivity } from './Connectivity';
import type { Files } from './Files';
import type { Keychain } from './Keychain';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Links } from './Links';
import type { Pickers } from './Pickers';
import type { TimePickerProps } from './TimePicker';

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface DeviceServices {
  storage: KeyValueStorage;
  keychain: Keychain;
  connectivity: Connectivity;
  files: Files;
  links: Links;
  pickers: Pickers;
  TimePicker: ComponentType<TimePickerProps>;
  clipboard: { setString(text: string): void };
  /** Sets the theme of the keyboard, the system's pickers and its navigation bar. */
  setAppearance: (appearance: 'system' | 'light' | 'dark') => void;
}

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice requires a DeviceContext ancestor');
  }
  return device;
}
