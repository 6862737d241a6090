import type { DeviceServices } from '../../src/device/DeviceServices';
import { browserFiles } from './browserFiles';
import { browserKeychain } from './browserKeychain';
import { browserLinks } from './browserLinks';
import { browserPickers } from './browserPickers';
import { browserStorage } from './browserStorage';
import { BrowserTimePicker } from './BrowserTimePicker';

export const browserDevice: DeviceServices = {
  storage: browserStorage,
  keychain: browserKeychain,
  files: browserFiles,
  links: browserLinks,
  pickers: browserPickers,
  TimePicker: BrowserTimePicker,
  clipboard: { setString: text => navigator.clipboard.writeText(text) },
  setAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
  connectivity: {
    addListener(listener) {
      const subscription = new AbortController();
      for (const eventName of ['online', 'offline']) {
        window.addEventListener(eventName, () => listener(navigator.onLine), {
          signal: subscription.signal,
        });
      }
      listener(navigator.onLine);
      return () => subscription.abort();
    },
  },
};
