import {
  type QueuedUpload,
  useInvoices,
  useIsOnline,
  useSendingUploadId,
} from '../../../services/data';
import { getUploadStage, type TrackedUpload } from '../utils/uploadStage';

/** Joins each of `uploads` with its invoice and its stage. */
export function useTrackedUploads(uploads: QueuedUpload[]): TrackedUpload[] {
  const isOnline = useIsOnline();
  const sendingUploadId = useSendingUploadId();
  const invoiceIds = uploads.flatMap(({ state, invoiceId }) =>
    state === 'uploaded' && invoiceId ? [invoiceId] : [],
  );
  const invoiceQueries = useInvoices(invoiceIds);

  return uploads.map(upload => {
    const invoice =
      upload.state === 'uploaded'
        ? invoiceQueries[invoiceIds.indexOf(upload.invoiceId!)].data
        : undefined;
    const stage = getUploadStage(upload, {
      invoice,
      isOnline,
      isSending: upload.id === sendingUploadId,
    });
    return { upload, stage, invoice: invoice ?? null };
  });
}
