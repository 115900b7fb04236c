import type { Directory, File } from 'expo-file-system';

import type { CrashReporter } from '../device/system';

/** Reports a failure instead of throwing, so that cleanup cannot fail the operation before it. */
export function deleteTemporaryEntry(
  entry: File | Directory,
  crashReporter: CrashReporter,
): void {
  try {
    if (entry.exists) {
      entry.delete();
    }
  } catch (error) {
    crashReporter.reportError(error);
  }
}
