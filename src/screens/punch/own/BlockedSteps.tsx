import { useFaceEnrolment } from '../../../hooks/useFaceEnrolment';
import { useNavigation } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '../../../components/screen/MessageScreen';
import { findNextWindow } from '../../../domain/schedule';
import { useCurrentMinute } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';

interface OutsideWindowStepProps {
  header: ReactNode;
  onRequestCorrection: () => void;
}

export function OutsideWindowStep({
  header,
  onRequestCorrection,
}: OutsideWindowStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const nextWindow = findNextWindow(useToday().schedule, useCurrentMinute());
  const advice = t('punch.refusal.outside_window.advice');

  return (
    <MessageScreen
      header={header}
      icon={ClockAlert}
      tone="danger"
      title={t('punch.refusal.outside_window.title')}
      body={
        nextWindow
          ? `${t('punch.window.next', { time: formatDateTime(nextWindow.opensAt) })} ${advice}`
          : advice
      }
      primaryAction={{
        label: t('common.done'),
        onPress: () => navigation.goBack(),
      }}
      secondaryAction={{
        label: t('requests.correction.title'),
        onPress: onRequestCorrection,
      }}
    />
  );
}

interface NotEnrolledStepProps {
  header: ReactNode;
  /** Called as the user's own enrolment opens over the flow. */
  onEnrolmentStart: () => void;
}

export function NotEnrolledStep({
  header,
  onEnrolmentStart,
}: NotEnrolledStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startEnrolment } = useFaceEnrolment();
  const closeFlow = (): void => navigation.goBack();
  const messageProps = {
    header,
    icon: ScanFace,
    tone: 'warning',
    title: t('punch.refusal.face_not_enrolled.title'),
  } as const;

  if (!startEnrolment) {
    return (
      <MessageScreen
        {...messageProps}
        body={t('punch.refusal.face_not_enrolled.advice')}
        primaryAction={{ label: t('common.done'), onPress: closeFlow }}
      />
    );
  }
  return (
    <MessageScreen
      {...messageProps}
      body={t('faces.ownEnrolmentAdvice')}
      primaryAction={{
        label: t('faces.title'),
        onPress() {
          startEnrolment();
          onEnrolmentStart();
        },
      }}
      secondaryAction={{ label: t('common.notNow'), onPress: closeFlow }}
    />
  );
}
