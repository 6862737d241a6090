import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance } from 'react-native';
import type { DeviceServices } from '../DeviceServices';
import { createNativeConnectivity } from './nativeConnectivity';
import { nativeFiles } from './nativeFiles';
import { nativeKeychain } from './nativeKeychain';
import { nativeLinks } from './nativeLinks';
import { nativePickers } from './nativePickers';
import { NativeTimePicker } from './NativeTimePicker';

export function createNativeDevice(apiUrl: string): DeviceServices {
  return {
    storage: createAsyncStorage('dawnrun'),
    keychain: nativeKeychain,
    connectivity: createNativeConnectivity(apiUrl),
    files: nativeFiles,
    links: nativeLinks,
    pickers: nativePickers,
    TimePicker: NativeTimePicker,
    clipboard: Clipboard,
    setAppearance: appearance =>
      Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
  };
}
