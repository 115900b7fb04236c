import Config from 'react-native-config';

export interface BuildConfig {
  apiUrl: string;
  sentryDsn: string | undefined;
}

const ORIGIN_PATTERN = /^https?:\/\/[^\s/?#]+$/;

/** Reads the values that the native build took from its `.env` file. Throws when `API_URL` is unusable. */
export function readBuildConfig(isRelease: boolean): BuildConfig {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/$/, '');
  if (!ORIGIN_PATTERN.test(apiUrl)) {
    throw new Error(
      `API_URL="${apiUrl}" must be an origin, such as https://crewmark.example.com`,
    );
  }
  if (isRelease && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL="${apiUrl}" must use HTTPS in a release build`);
  }
  return { apiUrl, sentryDsn: Config.SENTRY_DSN };
}
