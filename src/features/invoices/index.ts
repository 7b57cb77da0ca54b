export { ConnectionNotice } from './components/ConnectionNotice';
export { InvoiceRow } from './components/list/InvoiceRow';
export { PagePreview } from './components/original/PagePreview';
export { useDeleteWithUndo } from './hooks/useInvoiceDeletion';
export { useInvoiceWorkspace } from './hooks/useInvoiceWorkspace';
export {
  getReviewRouteName,
  useReviewNavigation,
} from './hooks/useReviewNavigation';
export { InvoiceDetailsScreen } from './screens/InvoiceDetailsScreen';
export { InvoiceEditScreen } from './screens/InvoiceEditScreen';
export { InvoiceListScreen } from './screens/InvoiceListScreen';
export { InvoiceOriginalScreen } from './screens/InvoiceOriginalScreen';
export { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';

export { formatField } from './utils/fields';
