import {
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Api } from '../api';
import { getSyncPosition, queryKeys } from '../database';
import { useAccount, useRuntimeServices } from './DataProvider';
import { useCurrentWorkspace } from './workspaceHooks';

export interface SyncStatus {
  /** Never rejects. */
  refresh(): Promise<void>;
  /** True only during this hook's own `refresh`. */
  isRefreshing: boolean;
  /** False until the current workspace's first sync has ended. */
  hasSynced: boolean;
  hasFailed: boolean;
}

export function useSync(): SyncStatus {
  const { database } = useRuntimeServices();
  const { sync } = useAccount();
  const { id } = useCurrentWorkspace();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: () => sync.syncAll(),
  });
  const { data: hasSynced = false } = useQuery({
    queryKey: [...queryKeys.invoices, id, 'hasSynced'],
    queryFn: async () => (await getSyncPosition(database, id)).hasSynced,
  });
  return {
    refresh: mutateAsync,
    isRefreshing: isPending,
    hasSynced,
    hasFailed: useStore(sync.store, state => state.hasFailed),
  };
}

/** Runs `request`, then a full sync, so that screens show its effect when it resolves. */
export function useApiMutation<Variables = void, Result = unknown>(
  request: (api: Api, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { api } = useRuntimeServices();
  const { sync } = useAccount();
  return useMutation({
    mutationFn: variables => request(api, variables),
    onSuccess: () => sync.syncAll(),
  });
}
