import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import type { Invoice } from '../../../services/api';
import { useLoadOriginalFile } from '../../../services/data';
import { useDeviceServices } from '../../../services/device';
import { createSafeFileName } from '../../../services/files';
import { getDecimalSeparator } from '../../../shared/utils';
import { buildInvoiceCsv } from '../utils/invoiceCsv';
import { buildInvoiceText } from '../utils/invoiceText';

export type ShareFormat = 'original' | 'csv' | 'text';

export function useInvoiceSharing(
  invoice: Invoice,
  onShared: () => void,
): UseMutationResult<void, Error, ShareFormat> {
  const { fileSystem, share } = useDeviceServices();
  const loadOriginalFile = useLoadOriginalFile();

  const shareByFormat: Record<ShareFormat, () => Promise<void>> = {
    original: async () => {
      const uri = await loadOriginalFile(invoice);
      await share.shareFile({ uri, mimeType: invoice.mimeType });
    },
    csv: async () => {
      const uri = fileSystem.getUri(
        'cache',
        `workspaces/${invoice.workspaceId}/exports/${createSafeFileName(
          invoice.fileName,
          'csv',
        )}`,
      );
      await fileSystem.writeText(
        uri,
        buildInvoiceCsv(invoice, getDecimalSeparator()),
      );
      await share.shareFile({ uri, mimeType: 'text/csv' });
    },
    text: () => share.shareText(buildInvoiceText(invoice)),
  };

  return useMutation({
    mutationFn: format => shareByFormat[format](),
    onSuccess: onShared,
  });
}
