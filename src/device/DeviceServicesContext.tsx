import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';

import type { DeviceServices } from './DeviceServices';

const DeviceServicesContext = createContext<DeviceServices | null>(null);

interface DeviceServicesProviderProps {
  services: DeviceServices;
  children: ReactNode;
}

export function DeviceServicesProvider({
  services,
  children,
}: DeviceServicesProviderProps): ReactElement {
  return (
    <DeviceServicesContext value={services}>{children}</DeviceServicesContext>
  );
}

export function useDeviceServices(): DeviceServices {
  const services = useContext(DeviceServicesContext);
  if (!services) {
    throw new Error('useDeviceServices requires a DeviceServicesProvider');
  }
  return services;
}
