import type { DeviceServices } from '../deviceServices';
import { excludeDataFromBackups } from './backups';
import { createBilling } from './billing';
import { camera } from './camera';
import { openDatabase } from './database';
import { DatePicker } from './DatePicker';
import { fileSystem } from './fileSystem';
import {
  createIdentityProvider,
  type GoogleClientIds,
} from './identityProvider';
import { imageResizer } from './imageResizer';
import { preferences, secureStorage } from './keyValueStorage';
import { createNetworkStatus } from './networkStatus';
import { PdfViewer } from './PdfViewer';
import { pickers } from './pickers';
import { share } from './share';
import { shareIntake } from './shareIntake';

export interface NativeServicesConfig extends GoogleClientIds {
  subscriptionProductId: string;
}

export function createNativeServices(
  config: NativeServicesConfig,
): DeviceServices {
  excludeDataFromBackups();
  return {
    camera,
    pickers,
    DatePicker,
    imageResizer,
    PdfViewer,
    share,
    shareIntake,
    fileSystem,
    database: openDatabase(),
    preferences,
    secureStorage,
    networkStatus: createNetworkStatus(),
    identityProvider: createIdentityProvider(config),
    billing: createBilling(config.subscriptionProductId),
  };
}
