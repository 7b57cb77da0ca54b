import {
  getRemainingParseCount,
  type Usage,
  type User,
  type Workspace,
} from '../api';
import { AccountCache, SyncEngine, SyncScheduler } from '../sync';
import {
  UploadCancellations,
  UploadQueue,
  UploadSender,
  UploadStore,
} from '../uploads';
import type { RuntimeServices } from './runtimeServices';

const RENEWAL_RETRY_DELAY_MS = 5_000;

/** Falls back to the first workspace when the selected one is unknown or lost. */
export function resolveCurrentWorkspace(
  workspaces: Workspace[],
  selectedWorkspaceId: string | null,
): Workspace {
  return (
    workspaces.find(workspace => workspace.id === selectedWorkspaceId) ??
    workspaces[0]
  );
}

/** The background work of one signed-in user: session renewal, sync and uploads. */
export class AccountRuntime {
  readonly cache: AccountCache;
  readonly sync: SyncEngine;
  readonly uploadQueue: UploadQueue;
  private readonly scheduler: SyncScheduler;
  private unsubscribers: (() => void)[] = [];
  private renewalTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly services: RuntimeServices,
    readonly user: User,
    workspaces: Workspace[],
  ) {
    const cache = new AccountCache(services, workspaces);
    const cancellations = new UploadCancellations(
      services.database,
      services.api,
      user.id,
    );
    const sync = new SyncEngine({
      ...services,
      cache,
      sendCancellations: () => cancellations.sendCancellations(),
      onUsageSynced: usage => this.handleUsage(usage),
    });
    const uploadStore = new UploadStore(
      services.database,
      services.fileSystem,
      user.id,
    );
    this.cache = cache;
    this.sync = sync;
    this.uploadQueue = new UploadQueue(
      uploadStore,
      new UploadSender({
        ...services,
        cache,
        uploadStore,
        onUploaded: invoice => sync.syncWorkspace(invoice.workspaceId),
      }),
      cancellations,
    );
    this.scheduler = new SyncScheduler({
      apiUrl: services.config.apiUrl,
      database: services.database,
      engine: sync,
      getToken: () => services.sessionStore.getToken(),
      getCurrentWorkspaceId: () => this.getCurrentWorkspaceId(),
    });
  }

  async loadUploads(): Promise<void> {
    await this.uploadQueue.uploadStore.loadUploads();
    await this.uploadQueue.removeCompletedUploads();
  }

  start(): void {
    this.unsubscribers = [
      this.services.activityStore.subscribe(() => this.handleActivity()),
      this.cache.workspaceStore.subscribe(({ workspaces }) =>
        this.uploadQueue.markLostWorkspaces(
          workspaces.map(workspace => workspace.id),
        ),
      ),
    ];
    this.handleActivity();
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    clearTimeout(this.renewalTimer);
    this.scheduler.stop();
    this.uploadQueue.pause();
    this.cache.close();
  }

  private getCurrentWorkspaceId(): string {
    const { workspaces } = this.cache.workspaceStore.getState();
    const { selectedWorkspaceId } = this.services.preferences.store.getState();
    return resolveCurrentWorkspace(workspaces, selectedWorkspaceId).id;
  }

  /** Syncs only in the foreground. Uploads go on for as long as the system allows. */
  private async handleActivity(): Promise<void> {
    const { activityStore, api, sessionStore } = this.services;
    const activity = activityStore.getState();
    clearTimeout(this.renewalTimer);
    this.scheduler.stop();
    if (!activity.isOnline) {
      this.uploadQueue.pause();
      return;
    }
    const isTokenUsable = await sessionStore.renewSessionIfDue(api);
    if (this.isStopped || activity !== activityStore.getState()) {
      return;
    }
    if (!isTokenUsable) {
      // A request with the expired token would sign the user out.
      this.renewalTimer = setTimeout(
        () => this.handleActivity(),
        RENEWAL_RETRY_DELAY_MS,
      );
      return;
    }
    this.uploadQueue.resume();
    if (activity.isForeground) {
      this.scheduler.start();
    }
  }

  private async handleUsage(usage: Usage): Promise<void> {
    if (getRemainingParseCount(usage) > 0) {
      await this.uploadQueue.releaseQuotaHolds(usage.workspaceId);
    }
  }
}
