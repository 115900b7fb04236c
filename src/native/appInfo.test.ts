import { readAppInfo } from './appInfo';

jest.mock('react-native-device-info', () => ({
  getBuildNumber: () => '42',
  getModel: () => 'Pixel 8',
  getVersion: () => '1.2.0',
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'hi-IN' }, { languageTag: 'en-IN' }],
}));

it('describes the build and the phone, without a device identifier', () => {
  expect(readAppInfo('https://crewmark.example.com')).toEqual({
    apiUrl: 'https://crewmark.example.com',
    appVersion: '1.2.0',
    buildNumber: '42',
    deviceModel: 'Pixel 8',
    languageTags: ['hi-IN', 'en-IN'],
  });
});
