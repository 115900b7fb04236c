/** Durable, unencrypted strings. Also a storage engine for redux-persist. A failed write rejects. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
}

export interface StoredSession {
  token: string;
  refreshToken: string;
  userId: string;
}

/** The platform keystore, which holds one session. */
export interface Keystore {
  /** Resolves to null when this installation has stored none; rejects when the keystore cannot be read. */
  getSession: () => Promise<StoredSession | null>;
  saveSession: (session: StoredSession) => Promise<void>;
  clearSession: () => Promise<void>;
}

/**
 * Photos that wait for upload, in durable app storage. Persist the file name and never the URI:
 * the directory changes when iOS updates the app.
 */
export interface PhotoStore {
  /** Compresses a camera capture to a JPEG of about 200 KB, deletes the capture and returns the file name. */
  savePhoto: (captureUri: string) => Promise<string>;
  getPhotoUri: (fileName: string) => string;
  /** Check before an upload: a missing file fails like a network error. */
  hasPhoto: (fileName: string) => Promise<boolean>;
  /** Does nothing when the file is missing. */
  deletePhoto: (fileName: string) => Promise<void>;
  listPhotos: () => Promise<string[]>;
  /** Append the result to a `FormData` unchanged. */
  createUploadPart: (fileName: string) => UploadFile;
}
