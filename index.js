import 'react-native-get-random-values';
import { AppRegistry, Platform } from 'react-native';
import { name as appName } from './app.json';
import { version as appVersion } from './package.json';
import { createApp } from './src/App';
import { createNativeDevice } from './src/device/native/createNativeDevice';

// The Android emulator reaches its host at 10.0.2.2. Release builds must set DAWNRUN_API_URL.
const simulatorApiUrl = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:3000`;
const apiUrl = (process.env.DAWNRUN_API_URL ?? simulatorApiUrl).replace(
  /\/$/,
  '',
);
const App = createApp({
  config: { apiUrl, appVersion },
  device: createNativeDevice(apiUrl),
});

AppRegistry.registerComponent(appName, () => App);
