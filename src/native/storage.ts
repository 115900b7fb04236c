import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../device/storage';

/** `databaseName` names a file on the phone, so changing it abandons the stored data. */
export function createStorage(
  databaseName: 'crewmark' | 'installation',
): KeyValueStorage {
  const database = createAsyncStorage(databaseName);
  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    removeItem: key => database.removeItem(key),
    getAllKeys: () => database.getAllKeys(),
  };
}
