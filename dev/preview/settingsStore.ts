import { useSyncExternalStore } from 'react';

import { createEventEmitter } from '../../src/device/eventEmitter';
import type { Subscribe } from '../../src/device/eventEmitter';
import { GRANTED_PERMISSIONS } from '../stand-ins/fakePermissions';
import type { Position, PreviewSettings } from './previewApi';

const STORAGE_KEY = 'preview/settings';

export interface SettingsStore {
  getSettings: () => PreviewSettings;
  updateSettings: (changes: Partial<PreviewSettings>) => void;
  subscribe: Subscribe<PreviewSettings>;
}

function readSettings(defaultPosition: Position | null): PreviewSettings {
  const json = localStorage.getItem(STORAGE_KEY) ?? '{}';
  return {
    position: defaultPosition,
    accuracyM: 8,
    isLocationMocked: false,
    isOnline: true,
    permissions: GRANTED_PERMISSIONS,
    cameraPicture: 'astronaut',
    ...(JSON.parse(json) as Partial<PreviewSettings>),
  };
}

/** The control panel and the framed app each have a store; `storage` events keep the two equal. */
export function createSettingsStore(
  defaultPosition: Position | null,
): SettingsStore {
  const updates = createEventEmitter<PreviewSettings>();
  let settings = readSettings(defaultPosition);

  function reloadSettings(): void {
    settings = readSettings(defaultPosition);
    updates.emit(settings);
  }

  window.addEventListener('storage', event => {
    if (event.key === STORAGE_KEY) {
      reloadSettings();
    }
  });

  return {
    getSettings: () => settings,
    updateSettings(changes) {
      localStorage.setItem(
        STORAGE_KEY,
        JSON.stringify({ ...settings, ...changes }),
      );
      reloadSettings();
    },
    subscribe: updates.subscribe,
  };
}

export function useSettings(store: SettingsStore): PreviewSettings {
  return useSyncExternalStore(store.subscribe, store.getSettings);
}
