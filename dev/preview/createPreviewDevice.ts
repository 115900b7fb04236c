import { createBrowserDeviceServices } from '../stand-ins/browser/createBrowserDeviceServices';
import type { FakeDeviceServices } from '../stand-ins/createFakeDeviceServices';
import type { PreviewSettings } from './previewApi';
import type { SettingsStore } from './settingsStore';

const DEFAULT_API_PORT = 8000;
const UPDATE_INTERVAL_MS = 1000;

function getApiUrl(): string {
  const { protocol, hostname, search } = window.location;
  return (
    new URLSearchParams(search).get('apiUrl') ??
    `${protocol}//${hostname}:${DEFAULT_API_PORT}`
  );
}

function applySettings(
  device: FakeDeviceServices,
  settings: PreviewSettings,
): void {
  const { position, accuracyM, isLocationMocked, permissions } = settings;
  device.network.setOnline(settings.isOnline);
  device.permissions.setStatus('location', permissions.location);
  device.permissions.setStatus('camera', permissions.camera);
  device.permissions.setStatus('notifications', permissions.notifications);
  if (position) {
    device.location.setFix({
      ...position,
      accuracyM,
      isMocked: isLocationMocked,
    });
  } else {
    device.location.setError('unavailable');
  }
}

/** On a phone, permissions change in the system settings, after which the app returns to the foreground. */
function emitForegroundOnPermissionChange(store: SettingsStore): void {
  let previousJson = JSON.stringify(store.getSettings().permissions);
  store.subscribe(({ permissions }) => {
    const json = JSON.stringify(permissions);
    if (json !== previousJson) {
      previousJson = json;
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

/** The browser's stand-ins, driven by the settings in `store` and by the clock. */
export function createPreviewDevice(store: SettingsStore): FakeDeviceServices {
  const device = createBrowserDeviceServices(getApiUrl());

  applySettings(device, store.getSettings());
  store.subscribe(settings => applySettings(device, settings));
  emitForegroundOnPermissionChange(store);
  device.permissions.onPrompt(permissions =>
    store.updateSettings({ permissions }),
  );
  setInterval(() => {
    device.location.emitUpdate();
    void device.notifications.displayDueNotifications();
  }, UPDATE_INTERVAL_MS);

  return device;
}
