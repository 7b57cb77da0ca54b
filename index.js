// The release entry point. Debug builds load dev/index.native.js instead.

// nanoid needs `crypto`, so this import comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import config from './app.config.json';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/device/native';

const services = createNativeServices(config);

function Root() {
  return <App services={services} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
