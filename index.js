import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { name as appName } from './app.json';
import { version as appVersion } from './package.json';
import { App } from './src/App';
import { createNativeDevice } from './src/device/native/createNativeDevice';

const apiUrl =
  Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://localhost:3000';
const props = {
  config: { apiUrl, appVersion },
  device: createNativeDevice(apiUrl),
};

AppRegistry.registerComponent(appName, () => () => createElement(App, props));
