import axios, { type AxiosAdapter } from 'axios';
import { type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RootSiblingParent } from 'react-native-root-siblings';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashScreen } from './components/CrashScreen';
import { ColorSchemeContext } from './design-system';
import { DeviceContext, type DeviceServices } from './device/DeviceServices';
import { type AppConfig, AppConfigContext } from './hooks/useAppConfig';
import { useDeviceEvents } from './hooks/useDeviceEvents';
import { useProfileRefresh } from './hooks/useProfileRefresh';
import { RootNavigator } from './navigation/RootNavigator';
import { createAppStore } from './store/createAppStore';
import { useAppSelector } from './store/storeHooks';

interface AppProps {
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
  return (
    <ColorSchemeContext value={isDark ? 'dark' : 'light'}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <RootSiblingParent>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <RootNavigator />
        </ErrorBoundary>
      </RootSiblingParent>
    </ColorSchemeContext>
  );
}

export function App({ config, device, httpAdapter }: AppProps): ReactNode {
  const [store] = useState(() =>
    createAppStore({
      device,
      httpClient: axios.create({
        baseURL: config.apiUrl,
        adapter: httpAdapter,
      }),
    }),
  );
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
}
