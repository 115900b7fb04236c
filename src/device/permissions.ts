export type PermissionName = 'location' | 'camera' | 'notifications';

/**
 * - `requestable`: not granted, and a request may show the system prompt.
 * - `blocked`: only the system settings can grant it.
 * - `approximate`: location is granted without the precision that a geofence needs.
 */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'approximate';

export interface PermissionService {
  /** Never prompts. Android reports a blocked permission as `requestable`; only a request tells them apart. */
  checkPermission: (name: PermissionName) => Promise<PermissionStatus>;
  /** Prompts if the system allows it. With approximate location, it asks for precise location. */
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. Check again when the app returns to the foreground. */
  openSettings: () => Promise<void>;
}
