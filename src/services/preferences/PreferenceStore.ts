import { createStore } from 'zustand';

import type { Api, Appearance, User } from '../api';
import type { KeyValueStorage } from '../device';

export interface Preferences {
  appearance: Appearance;
  defaultCurrency: string;
  selectedWorkspaceId: string | null;
  /** True while `appearance` or `defaultCurrency` has a change that the server lacks. */
  hasUnsentChanges: boolean;
}

export type AccountPreferences = Pick<User, 'appearance' | 'defaultCurrency'>;

const STORAGE_KEY = 'preferences';
const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  defaultCurrency: 'USD',
  selectedWorkspaceId: null,
  hasUnsentChanges: false,
};

/** Preferences apply at once and offline; a sync reconciles them with the account. */
export class PreferenceStore {
  readonly store = createStore<Preferences>(() => DEFAULT_PREFERENCES);

  constructor(private readonly storage: KeyValueStorage) {}

  async loadPreferences(): Promise<void> {
    const storedPreferences = await this.storage.getItem(STORAGE_KEY);
    if (storedPreferences !== null) {
      this.store.setState(JSON.parse(storedPreferences));
    }
  }

  selectWorkspace(workspaceId: string): Promise<void> {
    return this.save({ selectedWorkspaceId: workspaceId });
  }

  changeAccountPreferences(
    changes: Partial<AccountPreferences>,
  ): Promise<void> {
    return this.save({ ...changes, hasUnsentChanges: true });
  }

  adoptAccountPreferences({
    appearance,
    defaultCurrency,
  }: AccountPreferences): Promise<void> {
    return this.save({ appearance, defaultCurrency, hasUnsentChanges: false });
  }

  async syncPreferences(api: Api): Promise<void> {
    const preferences = this.store.getState();
    const { appearance, defaultCurrency, hasUnsentChanges } = preferences;
    const user = hasUnsentChanges
      ? await api.account.updateAccount({ appearance, defaultCurrency })
      : await api.account.getAccount();
    // A change made during the request wins, and the next sync sends it.
    if (this.store.getState() === preferences) {
      await this.adoptAccountPreferences(user);
    }
  }

  private save(changes: Partial<Preferences>): Promise<void> {
    this.store.setState(changes);
    return this.storage.setItem(
      STORAGE_KEY,
      JSON.stringify(this.store.getState()),
    );
  }
}
