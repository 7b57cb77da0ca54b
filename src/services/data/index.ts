export type {
  CurrencyTotal,
  InvoiceFilter,
  InvoiceListItem,
  InvoiceSelection,
  InvoiceSort,
  InvoiceTotals,
  SumInterval,
  VendorTotal,
} from '../database';
export type { QueuedUpload, UploadSource, UploadState } from '../uploads';
export * from './appHooks';
export { DataProvider } from './DataProvider';
export * from './fileHooks';
export * from './invoiceHooks';
export * from './invoiceMutations';
export * from './sessionHooks';
export * from './syncHooks';
export * from './uploadHooks';
export * from './workspaceHooks';
