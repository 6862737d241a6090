import type { Files } from '../../src/device/Files';
import { BrowserPdfView } from './BrowserPdfView';

const objectUrls: string[] = [];

export const browserFiles: Files = {
  async downloadFile({ url, headers, fileName, mimeType, timeoutMs }) {
    const response = await fetch(url, {
      headers,
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      return { status: response.status, responseText: await response.text() };
    }
    const uri = URL.createObjectURL(await response.blob());
    objectUrls.push(uri);
    return { file: { uri, fileName, mimeType } };
  },
  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: fileName,
    }).click();
  },
  async deleteDownloads() {
    objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
  PdfView: BrowserPdfView,
};
