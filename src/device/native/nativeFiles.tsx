import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';
import Pdf from 'react-native-pdf';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import type { DownloadRequest, Files, PdfViewProps } from '../Files';

// Android shares files only from the cache directory.
const DOWNLOAD_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/downloads`;

// The default fits a whole page, which is unreadable in a short window.
const FIT_WIDTH_POLICY = 0;

function PdfView({ file, onError }: PdfViewProps): ReactNode {
  return (
    <Pdf
      source={{ uri: file.uri }}
      fitPolicy={FIT_WIDTH_POLICY}
      trustAllCerts={false}
      onError={onError}
      style={styles.pdf}
    />
  );
}

/** Android applies the library's timeout only to connecting, so a stalled download is cancelled here. */
function fetchToPath(
  { url, headers, timeoutMs }: DownloadRequest,
  path: string,
): Promise<FetchBlobResponse> {
  const task = BlobUtil.config({ path }).fetch('GET', url, headers);
  let timeout: ReturnType<typeof setTimeout> | undefined;
  function restartTimeout(): void {
    clearTimeout(timeout);
    timeout = setTimeout(() => task.cancel(), timeoutMs);
  }
  restartTimeout();
  return task.progress(restartTimeout).finally(() => clearTimeout(timeout));
}

async function deletePath(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

export const nativeFiles: Files = {
  async downloadFile(request) {
    const { fileName, mimeType } = request;
    // Writing in place would truncate a file that a PDF view or another download has open.
    const temporaryPath = `${DOWNLOAD_DIRECTORY}/${createUuid()}`;
    const response = await fetchToPath(request, temporaryPath);
    const { status } = response.info();
    if (status !== 200) {
      return { status, responseText: await response.text() };
    }
    const path = `${DOWNLOAD_DIRECTORY}/${fileName}`;
    await deletePath(path);
    await BlobUtil.fs.mv(temporaryPath, path);
    return { file: { uri: `file://${path}`, fileName, mimeType } };
  },
  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
  deleteDownloads: () => deletePath(DOWNLOAD_DIRECTORY),
  PdfView,
};

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
