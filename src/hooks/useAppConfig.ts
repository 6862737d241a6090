import { createContext, useContext } from 'react';

export interface AppConfig {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

export const AppConfigContext = createContext<AppConfig | null>(null);

export function useAppConfig(): AppConfig {
  const config = useContext(AppConfigContext);
  if (!config) {
    throw new Error('useAppConfig requires an AppConfigContext ancestor');
  }
  return config;
}
