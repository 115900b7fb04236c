import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { useFaceEnrolment } from '../../hooks/useFaceEnrolment';

/** Warns of a missing enrolment before it blocks a punch. */
export function EnrolmentBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { isMissing, startEnrolment } = useFaceEnrolment();

  if (!isMissing) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={ScanFace}
      message={
        startEnrolment
          ? t('faces.ownEnrolmentAdvice')
          : t('settings.face.enrolmentNeeded')
      }
      action={
        startEnrolment && { label: t('faces.title'), onPress: startEnrolment }
      }
    />
  );
}
