import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Api, Invoice, InvoicePatch } from '../api';
import { queryKeys } from '../database';
import { useAccount, useRuntimeServices } from './DataProvider';
import { useCurrentWorkspace } from './workspaceHooks';

export interface InvoiceUpdate {
  invoiceId: string;
  patch: InvoicePatch;
}

export interface InvoiceTagChanges {
  invoiceIds: string[];
  addTagIds: string[];
  removeTagIds: string[];
}

/** Stores the returned invoice before it resolves. A sync then brings any side effects. */
function useInvoiceMutation<Variables>(
  request: (api: Api, variables: Variables) => Promise<Invoice>,
): UseMutationResult<Invoice, Error, Variables> {
  const { api } = useRuntimeServices();
  const { cache, sync } = useAccount();
  return useMutation({
    mutationFn: variables => request(api, variables),
    onSuccess: async invoice => {
      await cache.saveInvoice(invoice);
      sync.syncWorkspace(invoice.workspaceId);
    },
  });
}

export function useUpdateInvoice(): UseMutationResult<
  Invoice,
  Error,
  InvoiceUpdate
> {
  return useInvoiceMutation((api, { invoiceId, patch }) =>
    api.invoices.updateInvoice(invoiceId, patch),
  );
}

export function useRetryInvoice(): UseMutationResult<Invoice, Error, string> {
  return useInvoiceMutation((api, invoiceId) =>
    api.invoices.retryInvoice(invoiceId),
  );
}

export function useKeepDuplicate(): UseMutationResult<Invoice, Error, string> {
  return useInvoiceMutation((api, invoiceId) =>
    api.invoices.keepDuplicate(invoiceId),
  );
}

/** Returns a function that reads the server's current copy, as after a version conflict. */
export function useFetchInvoice(): (invoiceId: string) => Promise<Invoice> {
  return useInvoiceMutation((api, invoiceId: string) =>
    api.invoices.getInvoice(invoiceId),
  ).mutateAsync;
}

export function useDeleteInvoices(): UseMutationResult<void, Error, string[]> {
  const { api, queryClient } = useRuntimeServices();
  const { cache, sync } = useAccount();
  const { id: workspaceId } = useCurrentWorkspace();
  return useMutation({
    mutationFn: async invoiceIds => {
      await api.invoices.deleteInvoices({ workspaceId, invoiceIds });
      await cache.removeInvoices(workspaceId, invoiceIds);
      sync.syncWorkspace(workspaceId);
      queryClient.invalidateQueries({ queryKey: queryKeys.deletedInvoices });
    },
  });
}

export function useRestoreInvoices(): UseMutationResult<void, Error, string[]> {
  const { api, queryClient } = useRuntimeServices();
  const { sync } = useAccount();
  const { id: workspaceId } = useCurrentWorkspace();
  return useMutation({
    mutationFn: async invoiceIds => {
      await api.invoices.restoreInvoices({ workspaceId, invoiceIds });
      await Promise.all([
        sync.syncWorkspace(workspaceId),
        queryClient.invalidateQueries({ queryKey: queryKeys.deletedInvoices }),
      ]);
    },
  });
}

export function useTagInvoices(): UseMutationResult<
  void,
  Error,
  InvoiceTagChanges
> {
  const { api } = useRuntimeServices();
  const { sync } = useAccount();
  const { id: workspaceId } = useCurrentWorkspace();
  return useMutation({
    mutationFn: async changes => {
      await api.invoices.tagInvoices({ workspaceId, ...changes });
      await sync.syncWorkspace(workspaceId);
    },
  });
}
