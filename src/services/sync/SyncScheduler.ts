import type { ServerEvent } from '../api';
import { listProcessingWorkspaceIds } from '../database';
import type { Database } from '../device';
import { EventSocket } from './EventSocket';
import type { SyncEngine } from './SyncEngine';

export const POLL_INTERVAL_MS = 2_000;
/** Without a socket, every 15th poll also covers memberships, invitations and plans. */
const POLLS_PER_FULL_SYNC = 15;

interface SyncSchedulerDependencies {
  apiUrl: string;
  database: Database;
  engine: SyncEngine;
  getToken(): string | null;
  getCurrentWorkspaceId(): string;
}

/** Decides when to sync: on start, on each server event, and by polling. */
export class SyncScheduler {
  private readonly socket: EventSocket;
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private pollCount = 0;

  constructor(private readonly dependencies: SyncSchedulerDependencies) {
    const { apiUrl, getToken } = dependencies;
    this.socket = new EventSocket({
      apiUrl,
      getToken,
      onEvent: event => this.handleEvent(event),
    });
  }

  start(): void {
    this.stop();
    this.socket.open();
    this.pollTimer = setInterval(() => this.poll(), POLL_INTERVAL_MS);
    this.dependencies.engine.syncAll();
  }

  stop(): void {
    this.socket.close();
    clearInterval(this.pollTimer);
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'workspace_changed') {
      this.dependencies.engine.syncWorkspace(event.workspaceId);
    } else {
      // `ready` needs it too: changes made before it produced no event.
      this.dependencies.engine.syncAll();
    }
  }

  private async poll(): Promise<void> {
    const { database, engine, getCurrentWorkspaceId } = this.dependencies;
    this.pollCount += 1;
    const isFullSyncDue =
      !this.socket.isReady && this.pollCount % POLLS_PER_FULL_SYNC === 0;
    if (isFullSyncDue || engine.store.getState().hasFailed) {
      return engine.syncAll();
    }
    // A dropped connection can look open for minutes, so running extractions are always polled.
    const workspaceIds = new Set(await listProcessingWorkspaceIds(database));
    if (!this.socket.isReady) {
      workspaceIds.add(getCurrentWorkspaceId());
    }
    workspaceIds.forEach(workspaceId => engine.syncWorkspace(workspaceId));
  }
}
