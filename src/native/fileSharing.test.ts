import { Platform } from 'react-native';
import Share from 'react-native-share';

import {
  entries,
  listFileUris,
  resetFileSystem,
} from '../test-support/fakeFileSystem';
import { createFileSharing } from './fileSharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-file-system', () =>
  jest.requireActual('../test-support/fakeFileSystem'),
);
jest.useFakeTimers();

const crashReporter = { reportError: jest.fn() };

function shareReport() {
  return createFileSharing(crashReporter).shareTextFile({
    fileName: 'report.csv',
    mimeType: 'text/csv',
    text: '\uFEFFñ',
  });
}

beforeEach(resetFileSystem);

it('shares a UTF-8 file with its name and byte order mark', async () => {
  await shareReport();

  const [{ url }] = Share.open.mock.lastCall;
  expect(url).toMatch(/\/report\.csv$/);
  expect([...entries.get(url)]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xb1]);
});

it('deletes the file when sharing fails', async () => {
  Share.open.mockRejectedValueOnce(new Error('No activity'));

  await expect(shareReport()).rejects.toThrow('No activity');
  jest.runAllTimers();

  expect(listFileUris()).toEqual([]);
});

it('gives the receiving Android app time to read the file', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await shareReport();

  jest.advanceTimersByTime(60_000);
  expect(listFileUris()).toHaveLength(1);
  jest.runAllTimers();

  expect(listFileUris()).toEqual([]);
});

it('deletes a leftover file at the next start', async () => {
  await shareReport();

  createFileSharing(crashReporter);

  expect(listFileUris()).toEqual([]);
});
