import type { AxiosAdapter } from 'axios';

import type { DeviceServices } from '../../src/device/DeviceServices';
import type { CreateSocket } from '../../src/device/network';
import type {
  AppInfo,
  HapticFeedback,
  TextFile,
} from '../../src/device/system';
import { createFakeLocation } from './fakeLocation';
import type { FakeLocation } from './fakeLocation';
import {
  bindHttpAdapter,
  bindSocketFactory,
  createFakeNetwork,
} from './fakeNetwork';
import type { FakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import type { FakeNotifications } from './fakeNotifications';
import { createFakePermissions } from './fakePermissions';
import type { FakePermissions } from './fakePermissions';
import { createFakePushGateway } from './FakePushGateway';
import type { FakePushGateway } from './FakePushGateway';
import { createFakeSocketServer } from './fakeSocketServer';
import type { FakeSocket } from './fakeSocketServer';
import {
  createFakeKeystore,
  createFakePhotoStore,
  createFakeStorage,
} from './fakeStorage';
import type { StringStore } from './fakeStorage';
import {
  createFakeCamera,
  FakeDateTimePicker,
  FakePhotoView,
} from './fakeViews';
import type { FakeCamera } from './fakeViews';

/** What the app has asked of the services that return nothing. */
interface RecordedCalls {
  hapticFeedback: HapticFeedback[];
  sharedFiles: TextFile[];
  reportedErrors: unknown[];
  splashHideCount: number;
  photoCacheClearCount: number;
}

export interface FakeDeviceServices extends DeviceServices {
  location: FakeLocation;
  permissions: FakePermissions;
  network: FakeNetwork;
  notifications: FakeNotifications;
  /** The gateway that `createPushGateway` returns. */
  pushGateway: FakePushGateway;
  camera: FakeCamera;
  sockets: FakeSocket[];
  recorded: RecordedCalls;
}

interface FakeDeviceOptions {
  appInfo?: Partial<AppInfo>;
  /** Answers requests while the fake network is online. */
  httpAdapter?: AxiosAdapter;
  /** Replaces the scripted `sockets`. */
  createSocket?: CreateSocket;
  createStore?: (name: string) => StringStore;
}

const DEFAULT_APP_INFO: AppInfo = {
  apiUrl: 'https://crewmark.test',
  appVersion: '1.0.0',
  buildNumber: '1',
  deviceModel: 'Test phone',
  languageTags: ['en-US'],
};

const rejectRequest: AxiosAdapter = ({ url }) =>
  Promise.reject(new Error(`No httpAdapter was given to answer url=${url}`));

function createRecordingServices(): Pick<
  FakeDeviceServices,
  | 'recorded'
  | 'haptics'
  | 'fileSharing'
  | 'crashReporter'
  | 'hideSplashScreen'
  | 'clearPhotoCache'
> {
  const recorded: RecordedCalls = {
    hapticFeedback: [],
    sharedFiles: [],
    reportedErrors: [],
    splashHideCount: 0,
    photoCacheClearCount: 0,
  };
  return {
    recorded,
    haptics: {
      playFeedback: feedback => void recorded.hapticFeedback.push(feedback),
    },
    fileSharing: {
      shareTextFile: file =>
        Promise.resolve(void recorded.sharedFiles.push(file)),
    },
    crashReporter: {
      reportError: error => void recorded.reportedErrors.push(error),
    },
    hideSplashScreen() {
      recorded.splashHideCount += 1;
      return Promise.resolve();
    },
    clearPhotoCache() {
      recorded.photoCacheClearCount += 1;
      return Promise.resolve();
    },
  };
}

/**
 * A phone in memory, for Jest and Node scripts: online, with every permission granted.
 * To simulate a restart, build the app's services again on the same object.
 */
export function createFakeDeviceServices({
  appInfo,
  httpAdapter = rejectRequest,
  createSocket,
  createStore = () => new Map<string, string>(),
}: FakeDeviceOptions = {}): FakeDeviceServices {
  const recordingServices = createRecordingServices();
  const network = createFakeNetwork();
  const socketServer = createFakeSocketServer();
  const permissions = createFakePermissions();
  const notifications = createFakeNotifications(permissions);
  const pushGateway = createFakePushGateway(
    notifications,
    recordingServices.crashReporter,
  );
  const camera = createFakeCamera();

  return {
    ...recordingServices,
    appInfo: { ...DEFAULT_APP_INFO, ...appInfo },
    storage: createFakeStorage(createStore('storage')),
    keystore: createFakeKeystore(createStore('keystore')),
    photoStore: createFakePhotoStore(createStore('photos')),
    location: createFakeLocation(),
    permissions,
    network,
    httpAdapter: bindHttpAdapter(network, httpAdapter),
    createSocket: bindSocketFactory(
      network,
      createSocket ?? socketServer.createSocket,
    ),
    sockets: socketServer.sockets,
    notifications,
    pushGateway,
    createPushGateway(source) {
      pushGateway.setSource(source);
      return pushGateway;
    },
    setNativeAppearance: () => undefined,
    camera,
    CameraView: camera.CameraView,
    DateTimePicker: FakeDateTimePicker,
    PhotoView: FakePhotoView,
  };
}
