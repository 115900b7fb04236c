import { createEventEmitter } from '../../src/device/eventEmitter';
import type { Subscribe } from '../../src/device/eventEmitter';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../../src/device/permissions';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export const GRANTED_PERMISSIONS: PermissionStatuses = {
  location: 'granted',
  camera: 'granted',
  notifications: 'granted',
};

export interface FakePermissions extends PermissionService {
  setStatus: (name: PermissionName, status: PermissionStatus) => void;
  /** Sets what the user answers when a `requestable` permission is requested; `granted` by default. */
  setPromptResult: (name: PermissionName, status: PermissionStatus) => void;
  /** Reports every permission's status after each prompt. */
  onPrompt: Subscribe<PermissionStatuses>;
  onOpenSettings: Subscribe<void>;
}

/** Everything starts granted. As on Android, a check never reports `blocked`. */
export function createFakePermissions(): FakePermissions {
  const statuses = { ...GRANTED_PERMISSIONS };
  const promptResults = { ...GRANTED_PERMISSIONS };
  const prompts = createEventEmitter<PermissionStatuses>();
  const settingsRequests = createEventEmitter<void>();

  return {
    checkPermission: name =>
      Promise.resolve(
        statuses[name] === 'blocked' ? 'requestable' : statuses[name],
      ),
    requestPermission(name) {
      if (statuses[name] === 'requestable') {
        statuses[name] = promptResults[name];
        prompts.emit({ ...statuses });
      }
      return Promise.resolve(statuses[name]);
    },
    openSettings: () => Promise.resolve(settingsRequests.emit()),
    setStatus(name, status) {
      statuses[name] = status;
    },
    setPromptResult(name, status) {
      promptResults[name] = status;
    },
    onPrompt: prompts.subscribe,
    onOpenSettings: settingsRequests.subscribe,
  };
}
