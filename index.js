/* global __DEV__ */

// Hermes has neither crypto nor Intl.PluralRules, so these two load before anything else.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { use } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import app from './app.json';
import { createPhoneDevice } from './src/api/phone/device';
import { createServices } from './src/context/services';

const starting = createServices(createPhoneDevice(__DEV__ ? app.debug : app.release));

// The native side needs its component at once. Its green shows until the stored data is read.
function PhoneApp() {
  return <App services={use(starting)} />;
}

AppRegistry.registerComponent(app.name, () => PhoneApp);
