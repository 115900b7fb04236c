// Polyfills come first: uuid needs crypto.getRandomValues, and i18next needs Intl.PluralRules.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeDeviceServices } from './src/native/createNativeDeviceServices';
import { createAppServices } from './src/services/createAppServices';

const deviceServices = createNativeDeviceServices();
let services;

AppRegistry.registerComponent(appName, () => {
  // Android loads this file with no activity to deliver a reminder, and calls this function for each new activity.
  services ??= createAppServices(deviceServices);
  return () => createElement(App, { services });
});
