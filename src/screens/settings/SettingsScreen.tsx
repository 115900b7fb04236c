import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/display/Avatar';
import { Text } from '../../components/display/Text';
import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/StackHeader';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { joinDetails } from '../../domain/formatter';
import { useProfile } from '../../hooks/useProfile';
import { spacing } from '../../theme/tokens';
import { AccountSettings } from './AccountSettings';
import { AppSettings } from './AppSettings';
import { NotificationSettings } from './NotificationSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, company } = useProfile();
  const { appVersion, buildNumber } = useDeviceServices().appInfo;

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <View style={styles.profile}>
        <Avatar name={user.displayName} size="large" hasRing />
        <Text variant="heading" align="center" style={styles.name}>
          {user.displayName}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {joinDetails(user.designationName, user.departmentName, company.name)}
        </Text>
      </View>
      <NotificationSettings />
      <AppSettings />
      <AccountSettings />
      <View>
        <Text variant="caption" color="muted" align="center">
          {t('settings.signedInAs', {
            username: user.username,
            companyCode: company.code,
          })}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {t('settings.version', { version: appVersion, buildNumber })}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center' },
  name: { marginTop: spacing.sm },
});
