import type { StringStore } from '../fakeStorage';

/** A namespace of `localStorage`, which survives a reload as the phone's storage survives a restart. */
export function createLocalStringStore(namespace: string): StringStore {
  const prefix = `${namespace}/`;
  return {
    get: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: key => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
