export interface AppInfo {
  /** The server's origin, such as `https://crewmark.example.com`, without `/api/v1` or a trailing slash. */
  apiUrl: string;
  appVersion: string;
  buildNumber: string;
  deviceModel: string;
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
}

export type HapticFeedback = 'success' | 'warning' | 'error' | 'selection';

export interface Haptics {
  /** Never throws. */
  playFeedback: (feedback: HapticFeedback) => void;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  /** Written as UTF-8, with its byte order mark if it has one. XHR strips the mark from a response. */
  text: string;
}

export interface FileSharing {
  /** Opens the share sheet. Resolves also when the user cancels. */
  shareTextFile: (file: TextFile) => Promise<void>;
}

export interface CrashReporter {
  /** Reports a handled error, without photos, tokens, passwords or coordinates. Never throws. */
  reportError: (error: unknown) => void;
}
