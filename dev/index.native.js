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
import ports from './ports.json';

// The development server runs on the computer from which Metro served this bundle.
const { scriptURL } = NativeModules.SourceCode.getConstants();
// The host name is empty when the app runs the bundle that Xcode embedded.
const hostname = new URL(scriptURL).hostname || 'localhost';
const apiUrl = `http://${hostname}:${ports.api}`;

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
