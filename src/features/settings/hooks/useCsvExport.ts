import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useCurrentWorkspace, useFileCache } from '../../../services/data';
import { useDeviceServices } from '../../../services/device';
import { getDecimalSeparator, toCalendarDate } from '../../../shared/utils';

export const CSV_ROW_KINDS = ['invoices', 'line_items'] as const;

export type CsvRowKind = (typeof CSV_ROW_KINDS)[number];

/** Downloads the current workspace's CSV and opens the share sheet with it. */
export function useCsvExport(): UseMutationResult<void, Error, CsvRowKind> {
  const { t } = useTranslation();
  const { share } = useDeviceServices();
  const fileCache = useFileCache();
  const workspace = useCurrentWorkspace();
  return useMutation({
    async mutationFn(rows) {
      const fileName = t(`settings.exportFileNames.${rows}`, {
        workspaceName: workspace.name,
        date: toCalendarDate(new Date()),
      });
      const uri = await fileCache.downloadCsv(
        {
          workspaceId: workspace.id,
          rows,
          decimalSeparator: getDecimalSeparator(),
        },
        fileName,
      );
      await share.shareFile({ uri, mimeType: 'text/csv' });
    },
  });
}
