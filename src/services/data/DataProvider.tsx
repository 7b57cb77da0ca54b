import { QueryClientProvider } from '@tanstack/react-query';
import React, { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { AppConfig } from '../../config';
import { useDeviceServices } from '../device';
import {
  type AccountRuntime,
  AppRuntime,
  type RuntimeServices,
} from '../runtime';

const RuntimeContext = createContext<AppRuntime | null>(null);
const AccountContext = createContext<AccountRuntime | null>(null);

interface DataProviderProps {
  config: AppConfig;
  children: React.ReactNode;
}

/** Returns null until the runtime has started, and throws its failure to the error boundary. */
function useStartedRuntime(config: AppConfig): AppRuntime | null {
  const device = useDeviceServices();
  const [initialConfig] = useState(config);
  const [startup, setStartup] = useState<{
    runtime?: AppRuntime;
    error?: unknown;
  }>({});

  useEffect(() => {
    const runtime = new AppRuntime(device, initialConfig);
    const startupTask = runtime.start().then(
      () => setStartup({ runtime }),
      error => setStartup({ error }),
    );
    return () => {
      startupTask.then(() => runtime.stop());
    };
  }, [device, initialConfig]);

  if (startup.error) {
    throw startup.error;
  }
  return startup.runtime ?? null;
}

/** Remounts `children` when the user changes, so that no state outlives its account. */
function AccountProvider({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  const account = useStore(useRuntime().store, state => state.account);
  return (
    <AccountContext key={account?.user.id} value={account}>
      {children}
    </AccountContext>
  );
}

export function DataProvider({
  config,
  children,
}: DataProviderProps): React.JSX.Element | null {
  const runtime = useStartedRuntime(config);
  if (runtime === null) {
    return null;
  }
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.services.queryClient}>
        <AccountProvider>{children}</AccountProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime requires a DataProvider');
  }
  return runtime;
}

export function useRuntimeServices(): RuntimeServices {
  return useRuntime().services;
}

export function useOptionalAccount(): AccountRuntime | null {
  return useContext(AccountContext);
}

export function useAccount(): AccountRuntime {
  const account = useOptionalAccount();
  if (account === null) {
    throw new Error('useAccount requires a signed-in user');
  }
  return account;
}
