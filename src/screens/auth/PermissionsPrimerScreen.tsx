import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { IconCircle } from '../../components/display/IconCircle';
import { HeroMessage } from '../../components/feedback/HeroMessage';
import { CardGroup } from '../../components/layout/CardGroup';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/screen/Screen';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import type { PermissionName } from '../../device/permissions';
import { spacing } from '../../theme/tokens';
import type { RootScreenProps } from '../../types/navigation';

const PERMISSION_ICONS: Record<PermissionName, LucideIcon> = {
  location: MapPin,
  camera: Camera,
  notifications: Bell,
};

export function PermissionsPrimerScreen({
  navigation,
  route,
}: RootScreenProps<'PermissionsPrimer'>): ReactElement {
  const { t } = useTranslation();
  const { permissions, crashReporter } = useDeviceServices();
  const [isRequesting, setIsRequesting] = useState(false);
  const { permissionNames } = route.params;

  async function requestPermissions(): Promise<void> {
    setIsRequesting(true);
    // Android cancels a request that is made while another prompt is open.
    for (const name of permissionNames) {
      await permissions
        .requestPermission(name)
        .catch(crashReporter.reportError);
    }
    navigation.goBack();
  }

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label={t('common.continue')}
            isBusy={isRequesting}
            onPress={requestPermissions}
          />
          <Button
            variant="text"
            label={t('common.notNow')}
            isDisabled={isRequesting}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <HeroMessage
        icon={ShieldCheck}
        tone="success"
        title={t('settings.primer.title')}
        body={t('settings.primer.body')}
      />
      <CardGroup>
        {permissionNames.map(name => (
          <ListRow
            key={name}
            leading={
              <IconCircle icon={PERMISSION_ICONS[name]} tone="success" />
            }
            title={t(`settings.primer.permission.${name}.title`)}
            subtitle={t(`settings.primer.permission.${name}.body`)}
          />
        ))}
      </CardGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
});
