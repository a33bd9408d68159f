/* global __DEV__ */

// Hermes has neither crypto nor Intl.PluralRules, so these two load before anything else.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';
import { AppRoot } from './App';
import app from './app.json';
import { createPhoneDevice } from './src/api/phone/device';
import { createStartup } from './src/context/startup';

const startup = createStartup(createPhoneDevice(__DEV__ ? app.debug : app.release));

function PhoneApp() {
  return <AppRoot startup={startup} />;
}

AppRegistry.registerComponent(app.name, () => PhoneApp);
