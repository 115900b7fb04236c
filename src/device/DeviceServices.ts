import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { LocationService } from './location';
import type { CreateSocket, NetworkService } from './network';
import type {
  LocalNotifications,
  PushGateway,
  PushSource,
} from './notifications';
import type { PermissionService } from './permissions';
import type { Keystore, KeyValueStorage, PhotoStore } from './storage';
import type { AppInfo, CrashReporter, FileSharing, Haptics } from './system';
import type {
  CameraViewProps,
  DateTimePickerProps,
  PhotoViewProps,
} from './views';

/** Everything that the app needs from the phone. The entry point supplies it. */
export interface DeviceServices {
  appInfo: AppInfo;
  storage: KeyValueStorage;
  keystore: Keystore;
  photoStore: PhotoStore;
  location: LocationService;
  permissions: PermissionService;
  network: NetworkService;
  httpAdapter: AxiosAdapter;
  createSocket: CreateSocket;
  notifications: LocalNotifications;
  createPushGateway: (source: PushSource) => PushGateway;
  haptics: Haptics;
  fileSharing: FileSharing;
  crashReporter: CrashReporter;
  hideSplashScreen: () => Promise<void>;
  /** Makes the keyboard, dialogs and system bars follow the app's appearance setting. */
  setNativeAppearance: (appearance: 'system' | 'light' | 'dark') => void;
  CameraView: ComponentType<CameraViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PhotoView: ComponentType<PhotoViewProps>;
  /** Call at sign-out: `PhotoView` caches by URI, not by user. */
  clearPhotoCache: () => Promise<void>;
}
