import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { useToast } from '../../components/feedback/ToastProvider';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { CardGroup } from '../../components/layout/CardGroup';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useProfile } from '../../hooks/useProfile';
import { useUpdatePreferencesMutation } from '../../store/endpoints/profile';
import { useNotificationPermission } from './useNotificationPermission';

interface PreferenceSwitchProps {
  name: 'remindersEnabled' | 'approvalUpdatesEnabled';
  icon: LucideIcon;
}

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const permission = useNotificationPermission();

  return (
    <>
      <SectionHeader title={t('notifications.title')} />
      {permission.isOff && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={t('settings.notifications.permissionOff')}
          action={{
            label: t('settings.notifications.turnOn'),
            onPress: permission.requestAccess,
          }}
        />
      )}
      <CardGroup>
        <PreferenceSwitch name="remindersEnabled" icon={AlarmClock} />
        <PreferenceSwitch name="approvalUpdatesEnabled" icon={Bell} />
      </CardGroup>
    </>
  );
}

/** Shows the requested value while it is being saved, and the profile's otherwise. */
function PreferenceSwitch({ name, icon }: PreferenceSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { user } = useProfile();
  const getErrorMessage = useErrorMessage();
  const [updatePreferences, { isLoading, originalArgs }] =
    useUpdatePreferencesMutation();
  const requestedValue = isLoading ? originalArgs?.[name] : undefined;

  async function saveValue(value: boolean): Promise<void> {
    const { error } = await updatePreferences({ [name]: value });
    if (error) {
      const reason = getErrorMessage(error);
      showToast(t('settings.notifications.notSaved', { reason }), 'danger');
    }
  }

  return (
    <SwitchRow
      icon={icon}
      title={t(`settings.notifications.${name}`)}
      value={requestedValue ?? user[name]}
      onChange={saveValue}
    />
  );
}
