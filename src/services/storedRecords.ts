import type { z } from 'zod';

import type { KeyValueStorage } from '../device/storage';

/** Returns what follows `keyPrefix` in each key that starts with it. */
export async function listStoredIds(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys
    .filter(key => key.startsWith(keyPrefix))
    .map(key => key.slice(keyPrefix.length));
}

/** Resolves to null for a JSON record that is missing, fails to load or does not fit `schema`. */
export async function readStoredRecord<StoredRecord>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<StoredRecord>,
): Promise<StoredRecord | null> {
  try {
    return schema.parse(JSON.parse((await storage.getItem(key)) ?? ''));
  } catch {
    return null;
  }
}

/** Reads every record under `keyPrefix`, by id. */
export async function readStoredRecords<StoredRecord>(
  storage: KeyValueStorage,
  keyPrefix: string,
  schema: z.ZodType<StoredRecord>,
): Promise<Map<string, StoredRecord | null>> {
  const ids = await listStoredIds(storage, keyPrefix);
  const entries = ids.map(
    async id =>
      [id, await readStoredRecord(storage, keyPrefix + id, schema)] as const,
  );
  return new Map(await Promise.all(entries));
}
