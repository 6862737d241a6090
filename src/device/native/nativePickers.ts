import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { PickedFile, Pickers } from '../Pickers';

const MAX_PHOTO_DIMENSION = 1600;

async function describeFile(
  name: string,
  fileUri: string,
): Promise<PickedFile> {
  const path = decodeURIComponent(fileUri.replace('file://', ''));
  const { size } = await BlobUtil.fs.stat(path);
  return {
    name,
    sizeBytes: Number(size),
    readBase64: () => BlobUtil.fs.readFile(path, 'base64'),
  };
}

export const nativePickers: Pickers = {
  async pickPhoto(source) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const { assets, errorCode } = await launchPicker({
      mediaType: 'photo',
      maxWidth: MAX_PHOTO_DIMENSION,
      maxHeight: MAX_PHOTO_DIMENSION,
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(
        `Image picker failed: source=${source} errorCode=${errorCode}`,
      );
    }
    const asset = assets?.[0];
    return asset?.uri
      ? describeFile(asset.fileName ?? 'photo', asset.uri)
      : null;
  },

  async pickSpreadsheet() {
    try {
      const [document] = await pick({
        // Android reports a CSV file emailed from Windows as an .xls one.
        type: [types.csv, types.xlsx, types.xls, types.plainText].flat(),
      });
      const fileName = document.name ?? 'spreadsheet';
      const [copy] = await keepLocalCopy({
        files: [{ uri: document.uri, fileName }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(`Copying the picked file failed: ${copy.copyError}`);
      }
      return await describeFile(fileName, copy.localUri);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
