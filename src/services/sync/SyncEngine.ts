import { createStore } from 'zustand';

import {
  type Api,
  hasErrorStatus,
  type InvoiceChanges,
  type Usage,
} from '../api';
import { getSyncPosition } from '../database';
import type { Database } from '../device';
import type { PreferenceStore } from '../preferences';
import type { AccountDeletion } from '../session';
import type { AccountCache } from './AccountCache';
import { TaskCoalescer } from './TaskCoalescer';

interface SyncEngineDependencies {
  api: Api;
  accountDeletion: AccountDeletion;
  database: Database;
  cache: AccountCache;
  preferences: PreferenceStore;
  sendCancellations(): Promise<void>;
  onUsageSynced(usage: Usage): Promise<void>;
}

/**
 * Copies the server's state into the account cache. The public methods never
 * reject: a failure sets `hasFailed` until `syncAll` next succeeds.
 */
export class SyncEngine {
  readonly store = createStore(() => ({ hasFailed: false }));
  private readonly coalescer = new TaskCoalescer();

  constructor(private readonly dependencies: SyncEngineDependencies) {}

  async syncAll(): Promise<void> {
    try {
      await this.coalescer.runTask('all', () => this.pullAccount());
      this.store.setState({ hasFailed: false });
    } catch {
      this.store.setState({ hasFailed: true });
    }
  }

  /** Syncs one workspace's invoices and tags and, if an invoice changed, its usage. */
  async syncWorkspace(workspaceId: string): Promise<void> {
    try {
      await this.pullInvoices(workspaceId);
    } catch {
      // The membership may be new or lost, which only a full sync can tell.
      await this.syncAll();
    }
  }

  private async pullAccount(): Promise<void> {
    const { accountDeletion, api, cache, preferences, sendCancellations } =
      this.dependencies;
    const workspaces = await api.workspaces.listWorkspaces();
    await cache.saveWorkspaces(workspaces);
    await sendCancellations();
    await Promise.all([
      accountDeletion.verifyRecord(),
      preferences.syncPreferences(api),
      api.invitations
        .listInvitations()
        .then(invitations => cache.saveInvitations(invitations)),
      ...workspaces.flatMap(({ id }) => [
        this.pullInvoices(id),
        this.pullUsage(id),
        this.pullMembers(id),
      ]),
    ]);
  }

  private pullInvoices(workspaceId: string): Promise<void> {
    return this.coalescer.runTask(`invoices/${workspaceId}`, async () => {
      let hasChanges = false;
      let page: InvoiceChanges;
      do {
        page = await this.fetchNextPage(workspaceId);
        hasChanges =
          (await this.dependencies.cache.applyChanges(workspaceId, page)) ||
          hasChanges;
      } while (page.hasMore);
      if (hasChanges) {
        await this.pullUsage(workspaceId);
      }
    });
  }

  private async fetchNextPage(workspaceId: string): Promise<InvoiceChanges> {
    const { api, cache, database } = this.dependencies;
    const { cursor } = await getSyncPosition(database, workspaceId);
    try {
      return await api.invoices.listChanges(workspaceId, cursor ?? undefined);
    } catch (error) {
      if (!hasErrorStatus(error, 410)) {
        throw error;
      }
      await cache.resetInvoices(workspaceId);
      return api.invoices.listChanges(workspaceId);
    }
  }

  private pullUsage(workspaceId: string): Promise<void> {
    return this.coalescer.runTask(`usage/${workspaceId}`, async () => {
      const { api, cache, onUsageSynced } = this.dependencies;
      const usage = await api.workspaces.getUsage(workspaceId);
      await cache.saveDetail(workspaceId, 'usage', usage);
      await onUsageSynced(usage);
    });
  }

  private async pullMembers(workspaceId: string): Promise<void> {
    const { api, cache } = this.dependencies;
    await cache.saveDetail(
      workspaceId,
      'members',
      await api.members.listMembers(workspaceId),
    );
  }
}
