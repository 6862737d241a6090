import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';
import Share from 'react-native-share';
import type { Files, PdfViewProps } from '../Files';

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

export const nativeFiles: Files = {
  async downloadFile({ url, headers, fileName, mimeType, timeoutMs }) {
    const path = `${DOWNLOAD_DIRECTORY}/${fileName}`;
    const response = await BlobUtil.config({ path, timeout: timeoutMs }).fetch(
      'GET',
      url,
      headers,
    );
    const { status } = response.info();
    if (status !== 200) {
      return { status, responseText: await response.text() };
    }
    return { file: { uri: `file://${path}`, fileName, mimeType } };
  },
  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
  async deleteDownloads() {
    if (await BlobUtil.fs.exists(DOWNLOAD_DIRECTORY)) {
      await BlobUtil.fs.unlink(DOWNLOAD_DIRECTORY);
    }
  },
  PdfView,
};

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
