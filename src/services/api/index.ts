export { type Api, createApi } from './createApi';
export type { CsvExportRequest, ZipExportRequest } from './endpoints/files.api';
export {
  ApiError,
  hasErrorCode,
  hasErrorStatus,
  NETWORK_ERROR_CODE,
} from './errors';
export type * from './types';
export { getRemainingParseCount, getUsedParseCount } from './usage';
export { FIELD_NAMES, isFieldDoubtful } from './invoiceFields';
