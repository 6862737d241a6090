import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../src/device/KeyValueStorage';

/** The library's browser build stores entries in IndexedDB. */
export const browserStorage: KeyValueStorage = createAsyncStorage('dawnrun');
