import type { Links } from '../../src/device/Links';

async function openInNewTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export const browserLinks: Links = {
  canOpenUrl: async url => /^(https?|mailto|tel):/.test(url),
  openUrl: openInNewTab,
  openInAppBrowser: openInNewTab,
};
