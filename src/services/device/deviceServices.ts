import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Database } from './database';
import type { DatePickerProps } from './datePicker';
import type { FileSystem } from './fileSystem';
import type { IdentityProvider } from './identityProvider';
import type { ImageResizer } from './imageResizer';
import type { KeyValueStorage } from './keyValueStorage';
import type { NetworkStatus } from './networkStatus';
import type { PdfViewerProps } from './pdfViewer';
import type { Pickers } from './pickers';
import type { Share } from './share';
import type { ShareIntake } from './shareIntake';

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface DeviceServices {
  camera: Camera;
  pickers: Pickers;
  DatePicker: ComponentType<DatePickerProps>;
  imageResizer: ImageResizer;
  PdfViewer: ComponentType<PdfViewerProps>;
  share: Share;
  shareIntake: ShareIntake;
  fileSystem: FileSystem;
  database: Database;
  preferences: KeyValueStorage;
  /** Encrypted by the Keychain or the Android Keystore. */
  secureStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  identityProvider: IdentityProvider;
  billing: Billing;
}
