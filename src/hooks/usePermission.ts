import { useEffect, useState } from 'react';

import { useDeviceServices } from '../device/DeviceServicesContext';
import type { PermissionName, PermissionStatus } from '../device/permissions';
import { watchForeground } from '../services/foreground';

export interface Permission {
  name: PermissionName;
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  /** Prompts again if the system allows it, and otherwise opens the phone's settings. */
  requestAccess: () => Promise<void>;
}

/** Asks for a permission on mount, and checks it again when the user returns from the settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions, crashReporter } = useDeviceServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    permissions.requestPermission(name).then(setStatus, (error: unknown) => {
      crashReporter.reportError(error);
      setStatus('blocked');
    });
    return watchForeground(isForeground => {
      if (isForeground) {
        permissions.checkPermission(name).then(checkedStatus => {
          // Android's check reports `blocked` as `requestable`, so only a grant is news.
          if (checkedStatus === 'granted') {
            setStatus(checkedStatus);
          }
        }, crashReporter.reportError);
      }
    });
  }, [name, permissions, crashReporter]);

  async function requestAccess(): Promise<void> {
    if (status === 'requestable') {
      setStatus(await permissions.requestPermission(name));
    } else {
      await permissions.openSettings();
    }
  }

  return {
    name,
    status,
    requestAccess: () => requestAccess().catch(crashReporter.reportError),
  };
}
