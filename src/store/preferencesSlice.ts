import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  mapsAppId: string | null;
  xeroAccountCode: string;
}

const initialState: Preferences = {
  appearance: 'system',
  mapsAppId: null,
  // Sales, in Xero's default chart of accounts.
  xeroAccountCode: '200',
};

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
