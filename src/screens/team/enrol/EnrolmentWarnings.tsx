import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamMember } from '../../../api/generated/types.gen';
import { Banner } from '../../../components/feedback/Banner';
import { selectIsOnline } from '../../../store/connectivitySlice';
import { useAppSelector } from '../../../store/hooks';

export function EnrolmentWarnings({
  member,
}: {
  member: TeamMember;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);

  return (
    <>
      {!isOnline && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={t('faces.offlineWarning')}
        />
      )}
      {member.faceEnrolledAt !== null && (
        <Banner
          tone="warning"
          message={t('faces.replaceWarning', { name: member.displayName })}
        />
      )}
    </>
  );
}
