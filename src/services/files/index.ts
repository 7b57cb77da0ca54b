export { FileCache, type InvoiceFileSource } from './FileCache';
export * from './fileNames';
