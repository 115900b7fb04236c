import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureScreen } from '../../../components/camera/CaptureScreen';
import { StatusChip } from '../../../components/display/StatusChip';
import type { CrewEntry, ProxyPunchFlow } from './useProxyPunchFlow';

interface CrewCaptureStepProps {
  header: ReactNode;
  entry: CrewEntry;
  flow: ProxyPunchFlow;
}

export function CrewCaptureStep({
  header,
  entry,
  flow,
}: CrewCaptureStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = t('punch.proxy.progress', {
    number: flow.entries.indexOf(entry) + 1,
    total: flow.entries.length,
  });

  return (
    <CaptureScreen
      header={header}
      title={entry.member.displayName}
      hint={t('punch.proxy.captureHint')}
      badge={<StatusChip tone="success" icon={Users} label={progress} />}
      initialFacing="back"
      skipAction={{
        label: t('punch.proxy.skip'),
        onPress: () => flow.skipEntry(entry),
      }}
      onCapture={photoFileName => flow.handleCapture(entry, photoFileName)}
      // A camera that fails in mid-crew must not cost the captures that are already made.
      onClose={() =>
        flow.hasPunches ? flow.skipRemainingEntries() : navigation.goBack()
      }
    />
  );
}
