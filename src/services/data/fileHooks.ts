import {
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { FileCache, InvoiceFileSource } from '../files';
import { useIsOnline } from './appHooks';
import { useRuntimeServices } from './DataProvider';

/** Checks the file on each mount, since the system may evict it, and retries on reconnection. */
function useCachedFile(
  key: QueryKey,
  loadFile: () => Promise<string>,
): UseQueryResult<string> {
  const isOnline = useIsOnline();
  const { queryClient } = useRuntimeServices();
  useEffect(() => {
    if (isOnline) {
      queryClient.refetchQueries({
        queryKey: ['files'],
        type: 'active',
        predicate: query => query.state.status === 'error',
      });
    }
  }, [isOnline, queryClient]);
  return useQuery({
    queryKey: ['files', ...key],
    queryFn: loadFile,
    gcTime: 0,
  });
}

/** The data is a local URI. A file that was viewed once opens offline. */
export function useOriginalFile(
  invoice: InvoiceFileSource,
): UseQueryResult<string> {
  const { fileCache } = useRuntimeServices();
  return useCachedFile([invoice.id, 'original'], () =>
    fileCache.loadOriginal(invoice),
  );
}

export function usePageImage(
  invoice: InvoiceFileSource,
  pageIndex: number,
): UseQueryResult<string> {
  const { fileCache } = useRuntimeServices();
  return useCachedFile([invoice.id, pageIndex], () =>
    fileCache.loadPageImage(invoice, pageIndex),
  );
}

export function useFileCache(): FileCache {
  return useRuntimeServices().fileCache;
}
