import React, { createContext, useContext } from 'react';
import type { DeviceServices } from './deviceServices';

const DeviceServicesContext = createContext<DeviceServices | null>(null);

interface DeviceServicesProviderProps {
  services: DeviceServices;
  children: React.ReactNode;
}

export function DeviceServicesProvider({
  services,
  children,
}: DeviceServicesProviderProps): React.JSX.Element {
  return (
    <DeviceServicesContext value={services}>{children}</DeviceServicesContext>
  );
}

export function useDeviceServices(): DeviceServices {
  const services = useContext(DeviceServicesContext);
  if (services === null) {
    throw new Error('useDeviceServices requires a DeviceServicesProvider');
  }
  return services;
}
