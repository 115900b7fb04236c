import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import type { DeviceServices } from '../../src/device/DeviceServices';
import { createPreviewDevice } from './createPreviewDevice';
import { listPositionOptions } from './demoData';
import type { DemoData } from './demoData';
import { DesktopPreview } from './DesktopPreview';
import { loadFonts } from './loadFonts';
import { PhoneScreen } from './PhoneScreen';
import type { PreviewApi } from './previewApi';
import { createSettingsStore } from './settingsStore';
import type { SettingsStore } from './settingsStore';

const DESKTOP_MEDIA_QUERY = '(min-width: 760px)';

type CreateApp = (deviceServices: DeviceServices) => {
  element: ReactElement;
  signIn: PreviewApi['signIn'];
};

function startApp(createApp: CreateApp, store: SettingsStore): ReactElement {
  const hasSystemBars =
    window.frameElement !== null ||
    new URLSearchParams(window.location.search).has('systemBars');
  document.body.classList.toggle('has-system-bars', hasSystemBars);

  const device = createPreviewDevice(store);
  const { element, signIn } = createApp(device);
  window.preview = {
    updateSettings: store.updateSettings,
    setPermission: (name, status) =>
      store.updateSettings({
        permissions: { ...store.getSettings().permissions, [name]: status },
      }),
    signIn,
    emitPushEvent: device.pushGateway.emitScriptedEvent,
    emitNotificationTap: device.pushGateway.emitTap,
    listScheduledNotifications: device.notifications.listScheduled,
  };
  return (
    <PhoneScreen device={device} store={store} hasSystemBars={hasSystemBars}>
      {element}
    </PhoneScreen>
  );
}

/** Draws the frame and its controls in a wide window. At phone width, and inside that frame, it runs the app. */
export function startPreview(demo: DemoData, createApp: CreateApp): void {
  const store = createSettingsStore(
    listPositionOptions(demo)[0]?.value ?? null,
  );
  const desktopMedia = window.matchMedia(DESKTOP_MEDIA_QUERY);
  desktopMedia.addEventListener('change', () => window.location.reload());
  void loadFonts();

  const container = document.body.appendChild(document.createElement('div'));
  container.id = 'root';
  createRoot(container).render(
    desktopMedia.matches ? (
      <DesktopPreview demo={demo} store={store} />
    ) : (
      startApp(createApp, store)
    ),
  );
}
