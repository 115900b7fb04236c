import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import {
  type NavigationAction,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { HeroMessage } from '../../../components/feedback/HeroMessage';
import { CardGroup } from '../../../components/layout/CardGroup';
import { Screen } from '../../../components/screen/Screen';
import { getRefusalCode } from '../../../domain/queuedPunch';
import type { PunchSubmission } from '../usePunchSubmission';
import { CrewRefusalRow } from './CrewRefusalRow';
import { CrewResultRow } from './CrewResultRow';
import type { ProxyPunchFlow } from './useProxyPunchFlow';

interface CrewResultStepProps {
  header: ReactNode;
  flow: ProxyPunchFlow;
  submission: PunchSubmission;
}

export function CrewResultStep({
  header,
  flow,
  submission,
}: CrewResultStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const results = flow.entries.flatMap(entry =>
    entry.punch
      ? [{ entry, punch: submission.getCurrentPunch(entry.punch) }]
      : [],
  );
  const punches = results.map(({ punch }) => punch);
  const hasLateOuts = punches.some(
    punch => punch.type === 'out' && getRefusalCode(punch) === 'outside_window',
  );
  const recordedCount = punches.filter(punch => !getRefusalCode(punch)).length;
  const isComplete = recordedCount === punches.length;
  const isPending = punches.some(punch => punch.delivery.status === 'pending');

  function leaveFlow(action: NavigationAction): void {
    punches.forEach(submission.dismissRefusal);
    navigation.dispatch(action);
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            label={t('common.done')}
            onPress={() => leaveFlow(StackActions.pop())}
          />
          {hasLateOuts && (
            <Button
              variant="text"
              label={t('punch.proxy.correctCrew')}
              onPress={() => leaveFlow(StackActions.replace('CrewCorrection'))}
            />
          )}
        </>
      }
    >
      <View style={styles.hero}>
        <HeroMessage
          icon={isComplete ? Check : TriangleAlert}
          tone={isComplete && !isPending ? 'success' : 'warning'}
          title={
            isComplete
              ? t('punch.proxy.recorded', { count: recordedCount })
              : t('punch.proxy.partlyRecorded', {
                  number: recordedCount,
                  total: punches.length,
                })
          }
        />
      </View>
      {isPending && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={t('sync.pendingNotice')}
        />
      )}
      <CardGroup>
        {results.map(({ entry, punch }) => {
          const code = getRefusalCode(punch);
          return code ? (
            <CrewRefusalRow
              key={punch.id}
              entry={entry}
              punch={punch}
              code={code}
              flow={flow}
              submission={submission}
            />
          ) : (
            <CrewResultRow key={punch.id} punch={punch} />
          );
        })}
      </CardGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { paddingVertical: spacing.md } });
