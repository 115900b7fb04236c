import { v4 as createUuid } from 'uuid';

import { runAsync } from '../../src/device/runAsync';
import type {
  Keystore,
  KeyValueStorage,
  PhotoStore,
  StoredSession,
} from '../../src/device/storage';

/** What the storage stand-ins write to: a `Map` in tests, `localStorage` in the preview. */
export interface StringStore {
  get: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  delete: (key: string) => void;
  keys: () => Iterable<string>;
}

const SESSION_KEY = 'session';

export function createFakeStorage(store: StringStore): KeyValueStorage {
  return {
    getItem: key => runAsync(() => store.get(key) ?? null),
    setItem: (key, value) => runAsync(() => void store.set(key, value)),
    removeItem: key => runAsync(() => void store.delete(key)),
    getAllKeys: () => runAsync(() => [...store.keys()]),
  };
}

export function createFakeKeystore(store: StringStore): Keystore {
  const storage = createFakeStorage(store);
  return {
    async getSession() {
      const json = await storage.getItem(SESSION_KEY);
      return json === null ? null : (JSON.parse(json) as StoredSession);
    },
    saveSession: session =>
      storage.setItem(SESSION_KEY, JSON.stringify(session)),
    clearSession: () => storage.removeItem(SESSION_KEY),
  };
}

function decodeDataUri(dataUri: string): Uint8Array<ArrayBuffer> {
  const [, base64 = ''] = dataUri.split(';base64,');
  return Uint8Array.from(atob(base64), character => character.charCodeAt(0));
}

/** Takes captures as base64 data URIs and stores them uncompressed. */
export function createFakePhotoStore(store: StringStore): PhotoStore {
  const storage = createFakeStorage(store);
  const getPhotoUri = (fileName: string): string =>
    store.get(fileName) ?? 'data:,';
  return {
    async savePhoto(captureUri) {
      const fileName = `${createUuid()}.jpg`;
      await storage.setItem(fileName, captureUri);
      return fileName;
    },
    getPhotoUri,
    hasPhoto: async fileName => (await storage.getItem(fileName)) !== null,
    deletePhoto: storage.removeItem,
    listPhotos: storage.getAllKeys,
    createUploadPart(fileName) {
      const uri = getPhotoUri(fileName);
      // Outside React Native, FormData takes only a Blob as a file.
      const file = new File([decodeDataUri(uri)], fileName, {
        type: 'image/jpeg',
      });
      return Object.assign(file, { uri });
    },
  };
}
