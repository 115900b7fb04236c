import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGroup } from '../../components/layout/CardGroup';
import { ListRow } from '../../components/layout/ListRow';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useProfile } from '../../hooks/useProfile';
import { SignOutSheet } from './SignOutSheet';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { faceEnrolledAt } = useProfile();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <>
      <SectionHeader title={t('settings.account')} />
      <CardGroup>
        <ListRow
          icon={ScanFace}
          title={t('settings.face.title')}
          value={
            faceEnrolledAt
              ? t('settings.face.enrolled')
              : t('settings.face.notEnrolled')
          }
          onPress={() => navigation.navigate('FaceData')}
        />
        <ListRow
          icon={Lock}
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={LogOut}
          tone="danger"
          title={t('auth.signOut')}
          hasChevron={false}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </CardGroup>
      <SignOutSheet
        isVisible={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </>
  );
}
