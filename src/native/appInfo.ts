import { getBuildNumber, getModel, getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';

import type { AppInfo } from '../device/system';

export function readAppInfo(apiUrl: string): AppInfo {
  return {
    apiUrl,
    appVersion: getVersion(),
    buildNumber: getBuildNumber(),
    deviceModel: getModel(),
    languageTags: getLocales().map(locale => locale.languageTag),
  };
}
