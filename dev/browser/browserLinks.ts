import type { Links } from '../../src/device/Links';

/** A browser has no maps apps, so their links open the same product's website. */
function toWebUrl(url: string): string {
  return url
    .replace(/^maps:\/\//, 'https://maps.apple.com/')
    .replace(/^comgooglemaps:\/\//, 'https://maps.google.com/')
    .replace(/^waze:\/\//, 'https://waze.com/ul');
}

async function openInNewTab(url: string): Promise<void> {
  window.open(toWebUrl(url), '_blank', 'noopener');
}

export const browserLinks: Links = {
  canOpenUrl: async url => /^(https?|mailto|tel):/.test(toWebUrl(url)),
  openUrl: openInNewTab,
  openInAppBrowser: openInNewTab,
};
