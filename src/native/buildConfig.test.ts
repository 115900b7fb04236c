import Config from 'react-native-config';

import { readBuildConfig } from './buildConfig';

jest.mock('react-native-config', () => ({}));

it('refuses an HTTP address in a release build', () => {
  Config.API_URL = 'http://crewmark.example.com';

  expect(() => readBuildConfig(true)).toThrow('must use HTTPS');
});

it('accepts an HTTP address in a debug build', () => {
  Config.API_URL = 'http://127.0.0.1:8000';

  expect(readBuildConfig(false).apiUrl).toBe('http://127.0.0.1:8000');
});

it('drops a trailing slash', () => {
  Config.API_URL = 'https://crewmark.example.com/';

  expect(readBuildConfig(true).apiUrl).toBe('https://crewmark.example.com');
});

it.each([
  undefined,
  'crewmark.example.com',
  'https://crewmark.example.com/api/v1',
])('refuses API_URL=%s', apiUrl => {
  Config.API_URL = apiUrl;

  expect(() => readBuildConfig(false)).toThrow('must be an origin');
});
