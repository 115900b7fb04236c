import type { ReactElement } from 'react';

import type {
  PermissionName,
  PermissionStatus,
} from '../../src/device/permissions';
import { listPositionOptions } from './demoData';
import type { DemoData } from './demoData';
import type { CameraPicture } from './previewApi';
import { Select } from './Select';
import type { SelectOption } from './Select';
import { useSettings } from './settingsStore';
import type { SettingsStore } from './settingsStore';

const ACCURACY_OPTIONS = [
  { label: 'Good, ±8 m', value: 8 },
  { label: 'Fair, ±45 m', value: 45 },
  { label: 'Too low, ±150 m', value: 150 },
];
const LOCATION_SOURCE_OPTIONS = [
  { label: 'GPS', value: false },
  { label: 'Mock location app', value: true },
];
const NETWORK_OPTIONS = [
  { label: 'Online', value: true },
  { label: 'Airplane mode', value: false },
];
const PICTURE_OPTIONS: SelectOption<CameraPicture>[] = [
  { label: 'Eileen Collins', value: 'astronaut' },
  { label: 'Grace Hopper', value: 'hopper' },
  { label: 'No face', value: 'no-face' },
  { label: 'Camera failure', value: 'unavailable' },
];
const STATUS_OPTIONS: SelectOption<PermissionStatus>[] = [
  { label: 'Granted', value: 'granted' },
  { label: 'Not asked yet', value: 'requestable' },
  { label: 'Denied', value: 'blocked' },
];
const PERMISSION_CONTROLS: {
  name: PermissionName;
  label: string;
  options: SelectOption<PermissionStatus>[];
}[] = [
  {
    name: 'location',
    label: 'Location',
    options: [
      ...STATUS_OPTIONS,
      { label: 'Approximate only', value: 'approximate' },
    ],
  },
  { name: 'camera', label: 'Camera', options: STATUS_OPTIONS },
  { name: 'notifications', label: 'Notifications', options: STATUS_OPTIONS },
];

export function DeviceControls({
  demo,
  store,
}: {
  demo: DemoData;
  store: SettingsStore;
}): ReactElement {
  const settings = useSettings(store);
  return (
    <section>
      <h2>Phone</h2>
      <Select
        label="Position"
        options={listPositionOptions(demo)}
        value={settings.position}
        onChange={position => store.updateSettings({ position })}
      />
      <Select
        label="Accuracy"
        options={ACCURACY_OPTIONS}
        value={settings.accuracyM}
        onChange={accuracyM => store.updateSettings({ accuracyM })}
      />
      <Select
        label="Location source"
        options={LOCATION_SOURCE_OPTIONS}
        value={settings.isLocationMocked}
        onChange={isLocationMocked =>
          store.updateSettings({ isLocationMocked })
        }
      />
      <Select
        label="Network"
        options={NETWORK_OPTIONS}
        value={settings.isOnline}
        onChange={isOnline => store.updateSettings({ isOnline })}
      />
      <Select
        label="Camera picture"
        options={PICTURE_OPTIONS}
        value={settings.cameraPicture}
        onChange={cameraPicture => store.updateSettings({ cameraPicture })}
      />
    </section>
  );
}

export function PermissionControls({
  store,
}: {
  store: SettingsStore;
}): ReactElement {
  const { permissions } = useSettings(store);
  return (
    <section>
      <h2>Permissions</h2>
      {PERMISSION_CONTROLS.map(({ name, label, options }) => (
        <Select
          key={name}
          label={label}
          options={options}
          value={permissions[name]}
          onChange={status =>
            store.updateSettings({
              permissions: { ...permissions, [name]: status },
            })
          }
        />
      ))}
    </section>
  );
}
