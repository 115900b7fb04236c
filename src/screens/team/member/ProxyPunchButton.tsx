import { useNavigation } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';

export function ProxyPunchButton({
  memberId,
}: {
  memberId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon={UserCheck}
      label={t('team.member.proxyPunch')}
      onPress={() => navigation.navigate('ProxyPunch', { memberId })}
    />
  );
}
