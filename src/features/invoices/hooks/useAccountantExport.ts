import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  useCurrentWorkspace,
  useFileCache,
  useInvoiceSelection,
} from '../../../services/data';
import type { InvoiceFilter } from '../../../services/data';
import { useDeviceServices } from '../../../services/device';
import { getDecimalSeparator } from '../../../shared/utils';
import { useWorkspaceUploads } from '../../upload';

interface AccountantExport {
  invoiceCount: number;
  /** Sentences about the invoices that are not ready for the accountant. */
  warnings: string[];
  hasInvoicesToReview: boolean;
  isLoading: boolean;
  isExporting: boolean;
  error: Error | null;
  exportInvoices: () => void;
}

export function useAccountantExport(
  filter: InvoiceFilter,
  onExported: () => void,
): AccountantExport {
  const { t } = useTranslation();
  const workspace = useCurrentWorkspace();
  const { share } = useDeviceServices();
  const fileCache = useFileCache();
  // The invoice of a file that was already uploaded is in the totals.
  const uploadCount = useWorkspaceUploads().filter(
    upload => upload.state !== 'duplicate',
  ).length;
  const selection = useInvoiceSelection(filter);
  const {
    invoiceIds = [],
    needsReviewCount = 0,
    duplicateCount = 0,
    processingCount = 0,
    failedCount = 0,
  } = selection.data ?? {};

  const exportMutation = useMutation({
    mutationFn: async () => {
      const nameParts = [
        t('common.tabs.Invoices'),
        filter.period?.from,
        filter.period?.to,
        workspace.name,
      ];
      const uri = await fileCache.downloadZip(
        {
          workspaceId: workspace.id,
          invoiceIds,
          decimalSeparator: getDecimalSeparator(),
        },
        `${nameParts.filter(Boolean).join(' ')}.zip`,
      );
      await share.shareFile({ uri, mimeType: 'application/zip' });
    },
    onSuccess: onExported,
  });

  const counts = [
    ['needsReview', needsReviewCount],
    ['duplicates', duplicateCount],
    ['queued', processingCount + uploadCount],
    ['failed', failedCount],
  ] as const;

  return {
    invoiceCount: invoiceIds.length,
    warnings: counts
      .filter(([, count]) => count > 0)
      .map(([kind, count]) => t(`invoices.export.${kind}`, { count })),
    hasInvoicesToReview: needsReviewCount > 0,
    isLoading: selection.isPending,
    isExporting: exportMutation.isPending,
    error: exportMutation.error ?? selection.error,
    exportInvoices: () => exportMutation.mutate(),
  };
}
