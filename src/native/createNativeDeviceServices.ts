import axios from 'axios';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { DeviceServices } from '../device/DeviceServices';
import { createWebSocket } from '../device/network';
import { createPushGateway } from '../device/pushGateway';
import { readAppInfo } from './appInfo';
import { readBuildConfig } from './buildConfig';
import { CameraView } from './CameraView';
import { startCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { createFileSharing } from './fileSharing';
import { haptics } from './haptics';
import { createKeystore } from './keystore';
import { createLocationService } from './location';
import { createNetworkService } from './network';
import { notifications } from './notifications';
import { watchNotificationTaps } from './notificationTaps';
import { permissions } from './permissions';
import { createPhotoStore } from './photoStore';
import { clearPhotoCache, PhotoView } from './PhotoView';
import { createStorage } from './storage';

/** Call once, while the bundle loads: it installs process-wide handlers for crashes and notification taps. */
export function createNativeDeviceServices(): DeviceServices {
  const { apiUrl, sentryDsn } = readBuildConfig(!__DEV__);
  const crashReporter = startCrashReporter(sentryDsn);
  const onTap = watchNotificationTaps(crashReporter);

  return {
    appInfo: readAppInfo(apiUrl),
    storage: createStorage('crewmark'),
    keystore: createKeystore(createStorage('installation')),
    photoStore: createPhotoStore(crashReporter),
    location: createLocationService(permissions),
    permissions,
    network: createNetworkService(apiUrl),
    // Expo replaces the global fetch with one that rejects `{uri}` file parts.
    httpAdapter: axios.getAdapter('xhr'),
    createSocket: createWebSocket,
    notifications,
    createPushGateway: source =>
      createPushGateway({ source, notifications, onTap, crashReporter }),
    haptics,
    fileSharing: createFileSharing(crashReporter),
    crashReporter,
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    setNativeAppearance: appearance =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
    CameraView,
    DateTimePicker,
    PhotoView,
    clearPhotoCache,
  };
}
