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

export function NotEnrolledStep({
  header,
}: {
  header: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <MessageScreen
      header={header}
      icon={ScanFace}
      tone="warning"
      title={t('punch.refusal.face_not_enrolled.title')}
      body={t('punch.refusal.face_not_enrolled.advice')}
      primaryAction={{
        label: t('common.done'),
        onPress: () => navigation.goBack(),
      }}
    />
  );
}
