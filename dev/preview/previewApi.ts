import type {
  NotificationData,
  ScheduledNotification,
} from '../../src/device/notifications';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/device/permissions';
import type { PermissionStatuses } from '../stand-ins/fakePermissions';
import type { ScriptedEventKind } from '../stand-ins/FakePushGateway';

export interface Position {
  lat: number;
  lng: number;
}

export type CameraPicture = 'astronaut' | 'hopper' | 'no-face' | 'unavailable';

/** The state of the simulated phone. It survives a reload. */
export interface PreviewSettings {
  /** Null switches location off. */
  position: Position | null;
  accuracyM: number;
  isLocationMocked: boolean;
  isOnline: boolean;
  permissions: PermissionStatuses;
  cameraPicture: CameraPicture;
}

export interface Credentials {
  companyCode: string;
  username: string;
  password: string;
}

/** The preview's controls, for Playwright and the browser console. */
export interface PreviewApi {
  updateSettings: (changes: Partial<PreviewSettings>) => void;
  setPermission: (name: PermissionName, status: PermissionStatus) => void;
  /** Signs out whoever is signed in first. */
  signIn: (credentials: Credentials) => Promise<void>;
  emitPushEvent: (kind: ScriptedEventKind, data?: NotificationData) => void;
  emitNotificationTap: (data: NotificationData) => void;
  listScheduledNotifications: () => ScheduledNotification[];
}

declare global {
  interface Window {
    /** Set before the load event, in the window that runs the app: the page at phone width, else its frame. */
    preview: PreviewApi;
  }
}
