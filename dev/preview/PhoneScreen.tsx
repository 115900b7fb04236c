import type { ReactElement, ReactNode } from 'react';

import { CameraPictureContext } from '../stand-ins/browser/BrowserCameraView';
import type { FakeDeviceServices } from '../stand-ins/createFakeDeviceServices';
import { NotificationBanner } from './NotificationBanner';
import type { CameraPicture } from './previewApi';
import { useSettings } from './settingsStore';
import type { SettingsStore } from './settingsStore';
import { SystemBars } from './SystemBars';

const PICTURE_URLS: Record<CameraPicture, string | null> = {
  astronaut: '/dev/portraits/astronaut-front.jpg',
  hopper: '/dev/portraits/hopper-front.jpg',
  'no-face': '/dev/portraits/no-face.jpg',
  unavailable: null,
};

interface PhoneScreenProps {
  device: FakeDeviceServices;
  store: SettingsStore;
  hasSystemBars: boolean;
  children: ReactNode;
}

/** Surrounds the app with what the operating system supplies: the camera's picture, system bars and notification banners. */
export function PhoneScreen({
  device,
  store,
  hasSystemBars,
  children,
}: PhoneScreenProps): ReactElement {
  const { cameraPicture, isOnline } = useSettings(store);
  return (
    <CameraPictureContext value={PICTURE_URLS[cameraPicture]}>
      {children}
      {hasSystemBars && <SystemBars isOnline={isOnline} />}
      <NotificationBanner device={device} />
    </CameraPictureContext>
  );
}
