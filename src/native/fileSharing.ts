import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';

import type { CrashReporter, FileSharing } from '../device/system';
import { deleteTemporaryEntry } from './temporaryFiles';

// Hermes provides this class, but React Native's types omit it.
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array };

// Android reports a share when the user picks an app, before that app has read the file.
const ANDROID_DELETE_DELAY_MS = 10 * 60_000;

export function createFileSharing(crashReporter: CrashReporter): FileSharing {
  const exportsDirectory = new Directory(Paths.cache, 'exports');
  // Files remain when the app was closed before their deletion was due.
  deleteTemporaryEntry(exportsDirectory, crashReporter);

  return {
    async shareTextFile({ fileName, mimeType, text }) {
      const directory = new Directory(exportsDirectory, createUuid());
      try {
        directory.create({ intermediates: true });
        const file = new File(directory, fileName);
        // Bytes, because conversion to a native string can drop the byte order mark.
        file.write(new TextEncoder().encode(text));
        await Share.open({
          url: file.uri,
          type: mimeType,
          failOnCancel: false,
        });
      } finally {
        setTimeout(
          () => deleteTemporaryEntry(directory, crashReporter),
          Platform.OS === 'android' ? ANDROID_DELETE_DELAY_MS : 0,
        );
      }
    },
  };
}
