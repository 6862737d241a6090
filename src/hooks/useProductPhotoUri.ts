import { useEffect } from 'react';
import { downloadProductPhoto } from '../store/productPhotos/downloadProductPhoto';
import { useAppDispatch, useAppSelector } from '../store/storeHooks';

/** A row that scrolls past within this time starts no download. */
const DOWNLOAD_DELAY_MS = 80;

/** Returns the local URI of a product photo, or undefined until it has been downloaded. */
export function useProductPhotoUri(
  storagePath: string | null,
): string | undefined {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const uri = useAppSelector(state =>
    storagePath ? state.productPhotos[storagePath]?.uri : undefined,
  );

  useEffect(() => {
    if (storagePath && !uri && isOnline) {
      const timeout = setTimeout(
        () => dispatch(downloadProductPhoto(storagePath)),
        DOWNLOAD_DELAY_MS,
      );
      return () => clearTimeout(timeout);
    }
  }, [dispatch, isOnline, storagePath, uri]);

  return uri;
}
