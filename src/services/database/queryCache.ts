import { QueryClient, type QueryKey } from '@tanstack/react-query';

/** The key prefixes that a write to the local database refreshes. */
export const queryKeys = {
  invoices: ['invoices'],
  workspaceDetails: ['workspaceDetails'],
  invitations: ['invitations'],
  deletedInvoices: ['deletedInvoices'],
} as const;

/** Queries read the local database, so they run offline and stay fresh until a write. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Resolves when the mounted queries under `queryKey` hold the current data. */
export async function refreshQueries(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  // Invalidation alone would keep a first read that began before the write.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
