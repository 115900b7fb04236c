import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDeviceServices } from '../../device/DeviceServicesContext';
import type {
  PermissionName,
  PermissionService,
} from '../../device/permissions';
import { useProfile } from '../../hooks/useProfile';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  preferencesChanged,
  selectPreferences,
} from '../../store/preferencesSlice';
import { selectIsNewSession } from '../../store/sessionSlice';

/** Opens the primer after a sign-in, once on this phone, if the user's role lacks a permission. */
export function PermissionsPrimerLauncher(): null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { permissions, crashReporter } = useDeviceServices();
  const { role } = useProfile();
  const { hasSeenPermissionsPrimer } = useAppSelector(selectPreferences);
  const isDue = useAppSelector(selectIsNewSession) && !hasSeenPermissionsPrimer;
  // Supervisors photograph their team for proxy punches and enrolments.
  const needsCamera = role.isSupervisor || role.punchMethod !== 'gps';

  useEffect(() => {
    if (!isDue) {
      return;
    }
    listMissingPermissions(permissions, needsCamera).then(permissionNames => {
      if (permissionNames.length > 0) {
        dispatch(preferencesChanged({ hasSeenPermissionsPrimer: true }));
        navigation.navigate('PermissionsPrimer', { permissionNames });
      }
    }, crashReporter.reportError);
  }, [isDue, needsCamera, permissions, crashReporter, dispatch, navigation]);

  return null;
}

async function listMissingPermissions(
  permissions: PermissionService,
  needsCamera: boolean,
): Promise<PermissionName[]> {
  const names: PermissionName[] = needsCamera
    ? ['location', 'camera', 'notifications']
    : ['location', 'notifications'];
  const statuses = await Promise.all(
    names.map(name => permissions.checkPermission(name)),
  );
  return names.filter((_, index) => statuses[index] !== 'granted');
}
