import { useFaceEnrolment } from '../../hooks/useFaceEnrolment';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { HeroMessage } from '../../components/feedback/HeroMessage';
import { CardGroup } from '../../components/layout/CardGroup';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/StackHeader';
import { useProfile } from '../../hooks/useProfile';
import type { RootScreenProps } from '../../types/navigation';
import { DeleteFaceDataRow } from '../team/member/DeleteFaceDataRow';

export function FaceDataScreen({
  navigation,
}: RootScreenProps<'FaceData'>): ReactElement {
  const { t } = useTranslation();
  const { user, company, faceEnrolledAt } = useProfile();
  const { isMissing, startEnrolment } = useFaceEnrolment();
  const header = <StackHeader title={t('settings.face.title')} />;

  if (!faceEnrolledAt) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={ScanFace}
          title={t('faces.notEnrolled')}
          body={t('settings.face.notEnrolledBody', { company: company.name })}
          action={
            isMissing && startEnrolment
              ? { label: t('faces.title'), onPress: startEnrolment }
              : undefined
          }
        >
          {isMissing && (
            <Text color="muted" align="center">
              {startEnrolment
                ? t('faces.ownEnrolmentAdvice')
                : t('settings.face.enrolmentNeeded')}
            </Text>
          )}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <HeroMessage
        icon={ScanFace}
        tone="success"
        title={t('faces.enrolled')}
        body={t('settings.face.enrolledBody', { company: company.name })}
      />
      <CardGroup>
        <ListRow
          leading={<Icon icon={ShieldCheck} color="success" />}
          title={t('faces.consent.purpose.title')}
          subtitle={t('settings.face.purpose')}
        />
      </CardGroup>
      <CardGroup>
        <DeleteFaceDataRow
          member={user}
          enrolledAt={faceEnrolledAt}
          onDeleted={() => navigation.goBack()}
        />
      </CardGroup>
    </Screen>
  );
}
