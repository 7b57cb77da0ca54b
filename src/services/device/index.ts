export type * from './billing';
export type * from './camera';
export type * from './database';
export type * from './datePicker';
export type * from './deviceServices';
export type * from './fileSystem';
export type * from './identityProvider';
export type * from './imageResizer';
export type * from './keyValueStorage';
export type * from './localFile';
export type * from './networkStatus';
export type * from './pdfViewer';
export type * from './pickers';
export type * from './share';
export type * from './shareIntake';
export {
  DeviceServicesProvider,
  useDeviceServices,
} from './DeviceServicesContext';
export { serializeDatabase } from './serializeDatabase';
