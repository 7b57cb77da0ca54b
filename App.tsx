import type { ReactElement } from 'react';

import { RootNavigator } from './src/app/navigation';
import { AppProviders } from './src/app/providers/AppProviders';
import type { AppConfig } from './src/config';
import { BillingHost } from './src/features/billing';
import { useIsSignedIn } from './src/services/data';
import type { DeviceServices } from './src/services/device';

interface AppProps {
  services: DeviceServices;
  config: AppConfig;
}

export function App({ services, config }: AppProps): ReactElement {
  return (
    <AppProviders services={services} config={config}>
      <AppNavigator />
    </AppProviders>
  );
}

function AppNavigator(): ReactElement {
  const isSignedIn = useIsSignedIn();
  return (
    <RootNavigator isSignedIn={isSignedIn}>
      {isSignedIn && <BillingHost />}
    </RootNavigator>
  );
}
