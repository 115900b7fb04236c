import { useEffect, useState } from 'react';

import { useDeviceServices } from '../../device/DeviceServicesContext';
import type { PermissionStatus } from '../../device/permissions';
import { watchForeground } from '../../services/foreground';

interface NotificationPermission {
  isOff: boolean;
  /** Prompts if the system allows it, and otherwise opens the phone's settings. */
  requestAccess: () => Promise<void>;
}

/** Follows the system's permission. Unlike `usePermission`, it does not prompt on mount. */
export function useNotificationPermission(): NotificationPermission {
  const { permissions, crashReporter } = useDeviceServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    function checkStatus(): void {
      permissions
        .checkPermission('notifications')
        .then(setStatus, crashReporter.reportError);
    }
    checkStatus();
    return watchForeground(checkStatus);
  }, [permissions, crashReporter]);

  async function requestAccess(): Promise<void> {
    const result = await permissions.requestPermission('notifications');
    setStatus(result);
    if (result === 'blocked') {
      await permissions.openSettings();
    }
  }

  return {
    isOff: status !== null && status !== 'granted',
    requestAccess: () => requestAccess().catch(crashReporter.reportError),
  };
}
