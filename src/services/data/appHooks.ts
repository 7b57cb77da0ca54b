import { useStore } from 'zustand';

import type { AppConfig } from '../../config';
import type { Api, Appearance } from '../api';
import type { AccountPreferences } from '../preferences';
import { useOptionalAccount, useRuntimeServices } from './DataProvider';

export interface PreferenceControls extends AccountPreferences {
  setAppearance(appearance: Appearance): void;
  setDefaultCurrency(currency: string): void;
}

export function useConfig(): AppConfig {
  return useRuntimeServices().config;
}

export function useApi(): Api {
  return useRuntimeServices().api;
}

export function useIsOnline(): boolean {
  return useStore(useRuntimeServices().activityStore, state => state.isOnline);
}

export function useIsForeground(): boolean {
  return useStore(
    useRuntimeServices().activityStore,
    state => state.isForeground,
  );
}

export function usePreferences(): PreferenceControls {
  const { preferences } = useRuntimeServices();
  const account = useOptionalAccount();

  async function changePreferences(
    changes: Partial<AccountPreferences>,
  ): Promise<void> {
    await preferences.changeAccountPreferences(changes);
    await account?.sync.syncAll();
  }

  return {
    appearance: useStore(preferences.store, state => state.appearance),
    defaultCurrency: useStore(
      preferences.store,
      state => state.defaultCurrency,
    ),
    setAppearance: appearance => changePreferences({ appearance }),
    setDefaultCurrency: defaultCurrency =>
      changePreferences({ defaultCurrency }),
  };
}
