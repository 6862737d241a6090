import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import type { DeviceServices } from '../device/DeviceServices';
import type { RootState } from './rootReducer';

export interface StoreDependencies {
  device: DeviceServices;
  httpClient: AxiosInstance;
}

export type { RootState };
export type AppDispatch = ThunkDispatch<
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreDependencies
>;
