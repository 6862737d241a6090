import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import type { Links } from '../Links';

export const nativeLinks: Links = {
  canOpenUrl: url => Linking.canOpenURL(url),
  openUrl: url => Linking.openURL(url),
  async openInAppBrowser(url) {
    if (await InAppBrowser.isAvailable()) {
      await InAppBrowser.open(url);
    } else {
      await Linking.openURL(url);
    }
  },
};
