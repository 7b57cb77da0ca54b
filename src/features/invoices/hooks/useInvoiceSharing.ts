import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import type { Invoice } from '../../../services/api';
import { useFileCache } from '../../../services/data';
import { useDeviceServices } from '../../../services/device';
import { getDecimalSeparator } from '../../../shared/utils';
import { buildInvoiceCsv } from '../utils/invoiceCsv';
import { buildInvoiceText } from '../utils/invoiceText';

export type ShareFormat = 'original' | 'csv' | 'text';

export function useInvoiceSharing(
  invoice: Invoice,
  onShared: () => void,
): UseMutationResult<void, Error, ShareFormat> {
  const { share } = useDeviceServices();
  const fileCache = useFileCache();

  const shareByFormat: Record<ShareFormat, () => Promise<void>> = {
    original: async () => {
      const uri = await fileCache.loadOriginal(invoice);
      await share.shareFile({ uri, mimeType: invoice.mimeType });
    },
    csv: async () => {
      const csv = buildInvoiceCsv(invoice, getDecimalSeparator());
      const uri = await fileCache.writeInvoiceCsv(invoice, csv);
      await share.shareFile({ uri, mimeType: 'text/csv' });
    },
    text: () => share.shareText(buildInvoiceText(invoice)),
  };

  return useMutation({
    mutationFn: format => shareByFormat[format](),
    onSuccess: onShared,
  });
}
