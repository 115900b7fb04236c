import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import type { NotificationData } from '../../src/device/notifications';
import type { FakeDeviceServices } from '../stand-ins/createFakeDeviceServices';

const DISPLAY_DURATION_MS = 5000;

interface Banner {
  title: string;
  body?: string;
  data?: NotificationData;
}

const SETTINGS_BANNER: Banner = {
  title: 'A phone opens its settings here',
  body: 'Change the permission in the preview’s controls.',
};

/** Draws the latest system notification over the app. Playwright taps the test id `system-notification`. */
export function NotificationBanner({
  device,
}: {
  device: FakeDeviceServices;
}): ReactElement | null {
  const [banner, setBanner] = useState<Banner | null>(null);

  useEffect(() => device.notifications.onDisplay(setBanner), [device]);
  useEffect(
    () => device.permissions.onOpenSettings(() => setBanner(SETTINGS_BANNER)),
    [device],
  );
  useEffect(() => {
    const timer = setTimeout(() => setBanner(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  function handleClick(): void {
    setBanner(null);
    if (banner?.data) {
      device.pushGateway.emitTap(banner.data);
    }
  }

  return (
    banner && (
      <button
        className="notification"
        data-testid="system-notification"
        onClick={handleClick}
      >
        <img src="/assets/logo.svg" alt="" />
        <span>
          <strong>{banner.title}</strong>
          {banner.body}
        </span>
      </button>
    )
  );
}
