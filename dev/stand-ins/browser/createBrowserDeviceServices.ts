import axios from 'axios';

import { version } from '../../../package.json';
import { createWebSocket } from '../../../src/device/network';
import type { TextFile } from '../../../src/device/system';
import { createFakeDeviceServices } from '../createFakeDeviceServices';
import type { FakeDeviceServices } from '../createFakeDeviceServices';
import { BrowserCameraView } from './BrowserCameraView';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserPhotoView } from './BrowserPhotoView';
import { createLocalStringStore } from './localStringStore';

function downloadTextFile({
  fileName,
  mimeType,
  text,
}: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** The fake phone with the browser's storage, views and a real connection to the server at `apiUrl`. */
export function createBrowserDeviceServices(
  apiUrl: string,
): FakeDeviceServices {
  return {
    ...createFakeDeviceServices({
      appInfo: {
        apiUrl,
        appVersion: version,
        deviceModel: 'Browser preview',
        languageTags: [...navigator.languages],
      },
      httpAdapter: axios.getAdapter('xhr'),
      createSocket: createWebSocket,
      createStore: createLocalStringStore,
    }),
    fileSharing: { shareTextFile: downloadTextFile },
    crashReporter: { reportError: error => console.error(error) },
    CameraView: BrowserCameraView,
    DateTimePicker: BrowserDateTimePicker,
    PhotoView: BrowserPhotoView,
  };
}
