import type { PropsWithChildren, ReactElement } from 'react';

import type { AppConfig } from '../../config';
import { DataProvider, usePreferences } from '../../services/data';
import {
  type DeviceServices,
  DeviceServicesProvider,
} from '../../services/device';
import { UiProvider } from '../../shared/components/layout';
import { ErrorBoundary } from '../../shared/components/layout/ErrorBoundary';

interface AppProvidersProps extends PropsWithChildren {
  services: DeviceServices;
  config: AppConfig;
}

export function AppProviders({
  services,
  config,
  children,
}: AppProvidersProps): ReactElement {
  return (
    // This boundary catches a failure to open the device's storage, before the theme is known.
    <ErrorBoundary>
      <DeviceServicesProvider services={services}>
        <DataProvider config={config}>
          <ThemedUiProvider>{children}</ThemedUiProvider>
        </DataProvider>
      </DeviceServicesProvider>
    </ErrorBoundary>
  );
}

function ThemedUiProvider({ children }: PropsWithChildren): ReactElement {
  const { appearance } = usePreferences();
  return <UiProvider appearance={appearance}>{children}</UiProvider>;
}
