export type { InvoiceFilter } from './invoiceFilter';
export * from './invoiceReads';
export * from './invoiceSums';
export * from './invoiceWrites';
export { prepareDatabase } from './migrations';
export { createQueryClient, queryKeys, refreshQueries } from './queryCache';
export * from './workspaceRepository';
