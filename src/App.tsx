import axios, { type AxiosAdapter } from 'axios';
import { type ComponentType, type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashScreen } from './components/CrashScreen';
import {
  ColorSchemeContext,
  ToastProvider,
  UnsavedChangesProvider,
} from './design-system';
import {
  DeviceContext,
  type DeviceServices,
  useDevice,
} from './device/DeviceServices';
import { type AppConfig, AppConfigContext } from './hooks/useAppConfig';
import { useDeviceEvents } from './hooks/useDeviceEvents';
import { useProfileRefresh } from './hooks/useProfileRefresh';
import { RootNavigator } from './navigation/RootNavigator';
import { createAppStore } from './store/createAppStore';
import { useAppSelector } from './store/storeHooks';

interface AppDependencies {
  config: AppConfig;
  device: DeviceServices;
  /** Defaults to the platform's HTTP transport. */
  httpAdapter?: AxiosAdapter;
}

function ThemedApp(): ReactNode {
  useDeviceEvents();
  useProfileRefresh();
  const systemScheme = useColorScheme();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const { setAppearance } = useDevice();
  useEffect(() => setAppearance(appearance), [appearance, setAppearance]);
  return (
    <ColorSchemeContext value={isDark ? 'dark' : 'light'}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ToastProvider>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <UnsavedChangesProvider>
            <RootNavigator />
          </UnsavedChangesProvider>
        </ErrorBoundary>
      </ToastProvider>
    </ColorSchemeContext>
  );
}

/**
 * Returns the root component. The store is created outside it, because Android mounts the root
 * again when it recreates the activity, and two stores would both replay the delivery queue.
 */
export function createApp({
  config,
  device,
  httpAdapter,
}: AppDependencies): ComponentType {
  const httpClient = axios.create({
    baseURL: config.apiUrl,
    adapter: httpAdapter,
  });
  const store = createAppStore({ device, httpClient });
  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppConfigContext value={config}>
              <DeviceContext value={device}>
                <Provider store={store}>
                  <ThemedApp />
                </Provider>
              </DeviceContext>
            </AppConfigContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
