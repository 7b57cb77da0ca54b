import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import type { AppConfig } from '../../config';
import { type Api, createApi } from '../api';
import { createQueryClient } from '../database';
import type { Database, DeviceServices, FileSystem } from '../device';
import { FileCache } from '../files';
import { PreferenceStore } from '../preferences';
import { AccountDeletion, SessionStore } from '../session';

export interface ActivityState {
  isOnline: boolean;
  isForeground: boolean;
}

/** The objects that live as long as the app, whoever is signed in. */
export interface RuntimeServices {
  config: AppConfig;
  api: Api;
  database: Database;
  fileSystem: FileSystem;
  fileCache: FileCache;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  accountDeletion: AccountDeletion;
  preferences: PreferenceStore;
  activityStore: StoreApi<ActivityState>;
}

export function createRuntimeServices(
  device: DeviceServices,
  config: AppConfig,
  onUnauthorized: () => void,
): RuntimeServices {
  const { database, fileSystem } = device;
  const sessionStore = new SessionStore(device.secureStorage);
  const api = createApi({
    baseUrl: config.apiUrl,
    fileSystem,
    getToken: () => sessionStore.getToken(),
    onUnauthorized,
  });
  return {
    config,
    api,
    database,
    fileSystem,
    fileCache: new FileCache(fileSystem, api),
    queryClient: createQueryClient(),
    sessionStore,
    accountDeletion: new AccountDeletion(api, device.preferences),
    preferences: new PreferenceStore(device.preferences),
    activityStore: createStore<ActivityState>(() => ({
      isOnline: true,
      isForeground: true,
    })),
  };
}
