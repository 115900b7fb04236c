import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionScreen } from '../../../components/camera/PermissionScreen';
import { DiscardSheet } from '../../../components/sheets/DiscardSheet';
import { LocationStep } from '../LocationStep';
import { SubmissionBoundary } from '../SubmissionBoundary';
import { isLocationDenied, useLocationWatch } from '../useLocationWatch';
import { usePunchSubmission } from '../usePunchSubmission';
import { ConfirmStep } from './ConfirmStep';
import type { CrewMember } from './crew';
import { CrewCaptureStep } from './CrewCaptureStep';
import { CrewResultStep } from './CrewResultStep';
import { MembersStep } from './MembersStep';
import { ProxyPunchHeader } from './ProxyPunchHeader';
import { useCrewChoice } from './useCrewChoice';
import { listUnsubmittedPunches, useProxyPunchFlow } from './useProxyPunchFlow';

interface ProxyPunchStepsProps {
  crew: CrewMember[];
  initialMemberId: string | undefined;
}

export function ProxyPunchSteps({
  crew,
  initialMemberId,
}: ProxyPunchStepsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const location = useLocationWatch();
  const submission = usePunchSubmission();
  const choice = useCrewChoice(crew, location.fix, initialMemberId);
  const flow = useProxyPunchFlow(choice.type, location, submission);
  const header = <ProxyPunchHeader step={flow.step} />;
  const nextEntry = flow.entries.find(entry => !entry.punch);

  function renderStep(): ReactElement {
    if (
      isLocationDenied(
        location.permission,
        crew.some(member => member.policy.geofenceRequired),
      )
    ) {
      return (
        <PermissionScreen
          header={header}
          permission={location.permission}
          onClose={() => navigation.goBack()}
        />
      );
    }
    if (flow.step === 'members') {
      return (
        <MembersStep
          header={header}
          choice={choice}
          onContinue={() => flow.startPunches(choice.targets)}
        />
      );
    }
    if (flow.step === 'result') {
      return (
        <SubmissionBoundary
          header={header}
          status={submission.status}
          onRetrySave={flow.submitEntries}
        >
          <CrewResultStep header={header} flow={flow} submission={submission} />
        </SubmissionBoundary>
      );
    }
    if (!nextEntry) {
      return <ConfirmStep header={header} type={choice.type} flow={flow} />;
    }
    if (flow.step === 'capture') {
      return <CrewCaptureStep header={header} entry={nextEntry} flow={flow} />;
    }
    return (
      <LocationStep
        header={header}
        site={nextEntry.option.site}
        location={location}
        isUsableFix={flow.isUsableFix}
        onPass={flow.handleLocationPass}
        exitAction={{
          label: flow.hasPunches
            ? t('punch.proxy.skipRest')
            : t('punch.location.chooseSite'),
          onPress: flow.skipRemainingEntries,
        }}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <DiscardSheet
        hasUnsavedInput={listUnsubmittedPunches(flow.entries).length > 0}
        body={t('punch.proxy.discard')}
      />
    </>
  );
}
