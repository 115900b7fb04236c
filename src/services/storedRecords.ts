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

/** Reads the JSON records under `keyPrefix` by id. A record that does not fit `schema` is null. */
export async function readStoredRecords<StoredRecord>(
  storage: KeyValueStorage,
  keyPrefix: string,
  schema: z.ZodType<StoredRecord>,
): Promise<Map<string, StoredRecord | null>> {
  const ids = await listStoredIds(storage, keyPrefix);
  const entries = ids.map(
    async id =>
      [id, parseRecord(await storage.getItem(keyPrefix + id), schema)] as const,
  );
  return new Map(await Promise.all(entries));
}

function parseRecord<StoredRecord>(
  text: string | null,
  schema: z.ZodType<StoredRecord>,
): StoredRecord | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}
