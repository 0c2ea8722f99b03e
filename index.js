// Polyfills for Hermes come first: the modules below use them while they load.
import 'react-native-url-polyfill/auto';
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';

import { createNotifeeNotifier } from 'dev/notifier/notifeeNotifier';
import { App } from 'src/App';
import { runBackgroundCheck } from 'src/monitoring/backgroundCheck';
import { createServices } from 'src/monitoring/services';
import { createNativeDevice } from 'src/native/device';
import { registerHeadlessTask } from 'src/native/scheduler';

import { name as appName } from './app.json';

const services = createServices(createNativeDevice(createNotifeeNotifier()));

function Root() {
  return <App services={services} />;
}

registerHeadlessTask(() => runBackgroundCheck(services));
AppRegistry.registerComponent(appName, () => Root);
