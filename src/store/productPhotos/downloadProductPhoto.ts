import { downloadApiFile } from '../downloadApiFile';
import type { AppThunk } from '../storeTypes';
import {
  photoDownloaded,
  photoDownloadFailed,
  photoDownloadStarted,
} from './productPhotosSlice';

/** Downloads a photo once. A changed photo has a new storage path, so none needs revalidation. */
export function downloadProductPhoto(
  storagePath: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().productPhotos[storagePath]) {
      return;
    }
    dispatch(photoDownloadStarted(storagePath));
    const result = await dispatch(
      downloadApiFile({
        path: `/product-photos?storagePath=${encodeURIComponent(storagePath)}`,
        fileName: storagePath,
        mimeType: 'image/webp',
      }),
    );
    dispatch(
      result.error
        ? photoDownloadFailed(storagePath)
        : photoDownloaded({ storagePath, uri: result.file.uri }),
    );
  };
}
