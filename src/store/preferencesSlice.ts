import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  mapsAppId: string | null;
}

const initialState: Preferences = { appearance: 'system', mapsAppId: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ): Preferences => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
