import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { generatedApi } from '../../api/api.generated';

/** Downloads by storage path. An entry without a `uri` is in progress. */
type ProductPhotosState = Partial<Record<string, { uri?: string }>>;

const initialState: ProductPhotosState = {};

/** Not persisted, because the system may delete downloaded files between launches. */
export const productPhotosSlice = createSlice({
  name: 'productPhotos',
  initialState,
  reducers: {
    photoDownloadStarted(
      state,
      { payload: storagePath }: PayloadAction<string>,
    ) {
      state[storagePath] = {};
    },
    photoDownloaded(
      state,
      { payload }: PayloadAction<{ storagePath: string; uri: string }>,
    ) {
      const download = state[payload.storagePath];
      if (download) {
        download.uri = payload.uri;
      }
    },
    photoDownloadFailed(
      state,
      { payload: storagePath }: PayloadAction<string>,
    ) {
      delete state[storagePath];
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      generatedApi.util.resetApiState.match,
      () => initialState,
    ),
});

export const { photoDownloaded, photoDownloadFailed, photoDownloadStarted } =
  productPhotosSlice.actions;
