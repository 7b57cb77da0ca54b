import type { DeviceServices } from '../../../src/services/device';
import { createFakeBilling } from '../../fakeBilling';
import { fakeIdentityProvider } from '../../fakeIdentityProvider';
import { camera } from './camera';
import { openDatabase } from './database';
import { DatePicker } from './DatePicker';
import { startFileServer } from './fileStore';
import { fileSystem } from './fileSystem';
import { imageResizer } from './imageResizer';
import { createKeyValueStorage } from './keyValueStorage';
import { networkStatus } from './networkStatus';
import { PdfViewer } from './PdfViewer';
import { pickers } from './pickers';
import { share } from './share';
import { createShareIntake } from './shareIntake';

export async function createBrowserServices(): Promise<DeviceServices> {
  await startFileServer();
  return {
    camera,
    pickers,
    DatePicker,
    imageResizer,
    PdfViewer,
    share,
    shareIntake: createShareIntake(),
    fileSystem,
    database: await openDatabase(),
    preferences: createKeyValueStorage('preferences'),
    secureStorage: createKeyValueStorage('secure'),
    networkStatus,
    identityProvider: fakeIdentityProvider,
    billing: createFakeBilling(),
  };
}
