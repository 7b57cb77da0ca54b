// The entry point of debug builds: the native services, with a fake sign-in provider and store.

// nanoid needs `crypto`, so this import comes first.
import 'react-native-get-random-values';
import { AppRegistry, NativeModules } from 'react-native';
import { App } from '../App';
import releaseConfig from '../app.config.json';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/services/device/native';
import { createFakeBilling } from './fakeBilling';
import { fakeIdentityProvider } from './fakeIdentityProvider';

const API_PORT = 8080;

// The development server runs on the computer from which Metro served this bundle.
const { scriptURL } = NativeModules.SourceCode.getConstants();
const apiUrl = `http://${
  new URL(scriptURL).hostname || 'localhost'
}:${API_PORT}`;

const config = { ...releaseConfig, apiUrl, privacyUrl: `${apiUrl}/privacy` };
const services = {
  ...createNativeServices(config),
  identityProvider: fakeIdentityProvider,
  billing: createFakeBilling(),
};

function Root() {
  return <App services={services} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
