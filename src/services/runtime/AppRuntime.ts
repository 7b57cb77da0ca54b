import { AppState } from 'react-native';
import { createStore } from 'zustand';

import type { AppConfig } from '../../config';
import type { Session, User, Workspace } from '../api';
import {
  listWorkspaces,
  prepareDatabase,
  replaceWorkspaces,
} from '../database';
import type { DeviceServices } from '../device';
import { clearAccountCache } from '../sync';
import { AccountRuntime } from './AccountRuntime';
import {
  type ActivityState,
  createRuntimeServices,
  type RuntimeServices,
} from './runtimeServices';

export interface AppRuntimeState {
  /** Null while signed out. */
  account: AccountRuntime | null;
  /** True after a sign-out that the server caused. */
  hasSessionExpired: boolean;
}

/** The root of the data layer. It starts and ends each user's `AccountRuntime`. */
export class AppRuntime {
  readonly services: RuntimeServices;
  readonly store = createStore<AppRuntimeState>(() => ({
    account: null,
    hasSessionExpired: false,
  }));
  private unsubscribers: (() => void)[] = [];

  constructor(private readonly device: DeviceServices, config: AppConfig) {
    this.services = createRuntimeServices(device, config, () =>
      this.handleUnauthorized(),
    );
  }

  /** Opens the database and restores the stored session, also offline. */
  async start(): Promise<void> {
    const { accountDeletion, database, preferences, sessionStore } =
      this.services;
    const [session] = await Promise.all([
      sessionStore.loadSession(),
      accountDeletion.loadRecord(),
      preferences.loadPreferences(),
      prepareDatabase(database),
    ]);
    this.subscribeToActivity();
    const workspaces = await listWorkspaces(database);
    // The Keychain outlives an uninstall, so a session without a cache is discarded.
    if (session && workspaces.length > 0) {
      await this.startAccount(session.user, workspaces);
    } else {
      await this.clearAccountData();
    }
  }

  stop(): void {
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.store.getState().account?.stop();
  }

  async signIn(session: Session): Promise<void> {
    const { api, database, preferences, sessionStore } = this.services;
    await clearAccountCache(this.services);
    await sessionStore.saveSession(session);
    const workspaces = await api.workspaces.listWorkspaces();
    await database.transaction(executor =>
      replaceWorkspaces(executor, workspaces),
    );
    await preferences.adoptAccountPreferences(session.user);
    await this.startAccount(session.user, workspaces);
  }

  /** Works offline; the server's session row then stays until it expires. */
  async signOut(): Promise<void> {
    this.services.api.auth.signOut().catch(() => undefined);
    await this.endSession({ hasSessionExpired: false });
  }

  async deleteAccount(): Promise<void> {
    await this.services.accountDeletion.requestDeletion();
    await this.eraseAccount();
  }

  private async handleUnauthorized(): Promise<void> {
    if (await this.services.accountDeletion.mayHaveSucceeded()) {
      await this.eraseAccount();
    } else {
      await this.endSession({ hasSessionExpired: true });
    }
  }

  /** The queue goes first: once the session is gone, no later launch would erase it. */
  private async eraseAccount(): Promise<void> {
    const { account } = this.store.getState();
    account?.stop();
    try {
      await account?.uploadQueue.eraseQueue();
    } finally {
      await this.endSession({ hasSessionExpired: false });
    }
  }

  private async startAccount(
    user: User,
    workspaces: Workspace[],
  ): Promise<void> {
    const account = new AccountRuntime(this.services, user, workspaces);
    await account.loadUploads();
    this.store.setState({ account, hasSessionExpired: false });
    account.start();
  }

  /** Keeps the user's unsent files for their next sign-in. */
  private async endSession({
    hasSessionExpired,
  }: Pick<AppRuntimeState, 'hasSessionExpired'>): Promise<void> {
    const { account } = this.store.getState();
    account?.stop();
    this.store.setState({ account: null, hasSessionExpired });
    await this.clearAccountData();
    await account?.uploadQueue.removeCompletedUploads();
  }

  private async clearAccountData(): Promise<void> {
    await this.services.sessionStore.clearSession();
    await this.services.accountDeletion.clearRecord();
    await clearAccountCache(this.services);
  }

  private subscribeToActivity(): void {
    const appStateSubscription = AppState.addEventListener('change', status =>
      this.updateActivity('isForeground', status !== 'background'),
    );
    this.unsubscribers = [
      () => appStateSubscription.remove(),
      this.device.networkStatus.subscribe(isOnline =>
        this.updateActivity('isOnline', isOnline),
      ),
    ];
  }

  private updateActivity(name: keyof ActivityState, value: boolean): void {
    const { activityStore } = this.services;
    if (activityStore.getState()[name] !== value) {
      activityStore.setState({ [name]: value });
    }
  }
}
