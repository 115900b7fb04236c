import CameraOff from 'lucide-react-native/icons/camera-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Permission } from '../../hooks/usePermission';
import { MessageScreen } from '../screen/MessageScreen';

interface PermissionScreenProps {
  header: ReactNode;
  /** The camera or location permission, which was not granted. */
  permission: Permission;
  onClose: () => void;
}

export function PermissionScreen({
  header,
  permission,
  onClose,
}: PermissionScreenProps): ReactElement {
  const { t } = useTranslation();
  const locationProblem =
    permission.status === 'approximate' ? 'preciseLocation' : 'location';
  const problem = permission.name === 'camera' ? 'camera' : locationProblem;

  return (
    <MessageScreen
      header={header}
      icon={problem === 'camera' ? CameraOff : MapPinOff}
      tone="danger"
      title={t(`punch.permission.${problem}.title`)}
      body={t(`punch.permission.${problem}.body`)}
      primaryAction={{
        label:
          permission.status === 'requestable'
            ? t('punch.permission.allow')
            : t('punch.permission.openSettings'),
        onPress: permission.requestAccess,
      }}
      secondaryAction={{ label: t('common.notNow'), onPress: onClose }}
    />
  );
}
