import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import type { Invitation, Invoice, InvoiceChanges, Workspace } from '../api';
import {
  deleteInvoices,
  deleteWorkspaceInvoices,
  findWorkspaceDetail,
  getSyncPosition,
  queryKeys,
  refreshQueries,
  replaceInvitations,
  replaceWorkspaces,
  saveInvoiceIfNewer,
  saveInvoices,
  saveSyncPosition,
  saveWorkspaceDetail,
  type WorkspaceDetails,
} from '../database';
import type { Database, SqlExecutor } from '../device';
import type { FileCache } from '../files';

export interface AccountCacheDependencies {
  database: Database;
  queryClient: QueryClient;
  fileCache: FileCache;
}

/** Writes one account's server data to the device, and refreshes the queries that show it. */
export class AccountCache {
  /** Never empty: the server keeps every user in at least one workspace. */
  readonly workspaceStore: StoreApi<{ workspaces: Workspace[] }>;
  private isClosed = false;

  constructor(
    private readonly dependencies: AccountCacheDependencies,
    workspaces: Workspace[],
  ) {
    this.workspaceStore = createStore(() => ({ workspaces }));
  }

  /** Rejects later writes, so that a late response cannot refill the cache after a sign-out. */
  close(): void {
    this.isClosed = true;
  }

  async saveWorkspaces(workspaces: Workspace[]): Promise<void> {
    const lostIds = await this.write(executor =>
      replaceWorkspaces(executor, workspaces),
    );
    this.workspaceStore.setState({ workspaces });
    for (const workspaceId of lostIds) {
      await this.dependencies.fileCache.deleteWorkspaceFiles(workspaceId);
    }
    if (lostIds.length > 0) {
      await this.refresh('invoices', 'workspaceDetails');
    }
  }

  async saveInvitations(invitations: Invitation[]): Promise<void> {
    await this.write(executor => replaceInvitations(executor, invitations));
    await this.refresh('invitations');
  }

  async saveDetail<Name extends keyof WorkspaceDetails>(
    workspaceId: string,
    name: Name,
    value: WorkspaceDetails[Name],
  ): Promise<void> {
    const storedValue = await findWorkspaceDetail(
      this.dependencies.database,
      workspaceId,
      name,
    );
    if (JSON.stringify(storedValue) !== JSON.stringify(value)) {
      await this.write(executor =>
        saveWorkspaceDetail(executor, workspaceId, name, value),
      );
      await this.refresh('workspaceDetails');
    }
  }

  /** Stores a page and its cursor together. Returns whether any invoice changed. */
  async applyChanges(
    workspaceId: string,
    changes: InvoiceChanges,
  ): Promise<boolean> {
    await this.saveDetail(workspaceId, 'tags', changes.tags);
    const { database, fileCache } = this.dependencies;
    const { cursor, hasSynced } = await getSyncPosition(database, workspaceId);
    const hasChanges =
      changes.invoices.length + changes.deletedInvoiceIds.length > 0;
    if (hasSynced && !hasChanges && cursor === changes.cursor) {
      return false;
    }
    const deletedIds = await this.write(async executor => {
      await saveInvoices(executor, changes.invoices);
      await saveSyncPosition(executor, workspaceId, {
        cursor: changes.cursor,
        hasSynced: hasSynced || !changes.hasMore,
      });
      return deleteInvoices(executor, changes.deletedInvoiceIds);
    });
    await this.refresh('invoices');
    await fileCache.deleteInvoiceFiles(workspaceId, deletedIds);
    return hasChanges;
  }

  /** Prepares a sync from the beginning. */
  async resetInvoices(workspaceId: string): Promise<void> {
    await this.write(async executor => {
      await deleteWorkspaceInvoices(executor, workspaceId);
      await saveSyncPosition(executor, workspaceId, {
        cursor: null,
        hasSynced: false,
      });
    });
    await this.dependencies.fileCache.deleteWorkspaceFiles(workspaceId);
  }

  async saveInvoice(invoice: Invoice): Promise<void> {
    await this.write(executor => saveInvoiceIfNewer(executor, invoice));
    await this.refresh('invoices');
  }

  async removeInvoices(
    workspaceId: string,
    invoiceIds: string[],
  ): Promise<void> {
    await this.write(executor => deleteInvoices(executor, invoiceIds));
    await this.refresh('invoices');
    await this.dependencies.fileCache.deleteInvoiceFiles(
      workspaceId,
      invoiceIds,
    );
  }

  private async write<Result>(
    action: (executor: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    if (this.isClosed) {
      throw new Error('The account cache is closed');
    }
    return this.dependencies.database.transaction(action);
  }

  private async refresh(...names: (keyof typeof queryKeys)[]): Promise<void> {
    await Promise.all(
      names.map(name =>
        refreshQueries(this.dependencies.queryClient, queryKeys[name]),
      ),
    );
  }
}

/** Deletes all server data from the device. The upload queue is not part of it. */
export async function clearAccountCache({
  database,
  queryClient,
  fileCache,
}: AccountCacheDependencies): Promise<void> {
  await database.transaction(async executor => {
    await replaceWorkspaces(executor, []);
    await replaceInvitations(executor, []);
  });
  queryClient.clear();
  await fileCache.deleteAllFiles();
}
