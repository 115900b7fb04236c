import { StackActions, useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureScreen } from '../../../components/camera/CaptureScreen';
import { StatusChip } from '../../../components/display/StatusChip';
import { Banner } from '../../../components/feedback/Banner';
import type { SiteOption } from '../../../domain/siteOptions';
import { useProfile } from '../../../hooks/useProfile';
import { useToday } from '../../../hooks/useToday';
import { LocationStep } from '../LocationStep';
import { SubmissionBoundary } from '../SubmissionBoundary';
import type { LocationWatch } from '../useLocationWatch';
import { usePunchSubmission } from '../usePunchSubmission';
import { NotEnrolledStep, OutsideWindowStep } from './BlockedSteps';
import { MissedOutSheet } from './MissedOutSheet';
import { OwnPunchHeader } from './OwnPunchHeader';
import { ResultStep } from './ResultStep';
import { SiteStep } from './SiteStep';
import { type OwnPunchStep, useOwnPunchFlow } from './useOwnPunchFlow';
import type { PunchChoice } from './usePunchChoice';

const STEP_NUMBERS: Record<OwnPunchStep['name'], number> = {
  site: 1,
  missed_out: 1,
  outside_window: 1,
  not_enrolled: 1,
  location: 2,
  capture: 3,
  result: 4,
};

interface OwnPunchStepsProps {
  choice: PunchChoice;
  option: SiteOption;
  location: LocationWatch;
}

export function OwnPunchSteps({
  choice,
  option,
  location,
}: OwnPunchStepsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { policy } = useProfile();
  const { liveDay } = useToday();
  const submission = usePunchSubmission();
  const flow = useOwnPunchFlow({ choice, option, location, submission });
  const { step } = flow;
  const header = (
    <OwnPunchHeader type={choice.type} stepNumber={STEP_NUMBERS[step.name]} />
  );
  const openCorrection = (date: string): void =>
    navigation.dispatch(StackActions.replace('Correction', { date }));

  switch (step.name) {
    case 'site':
    case 'missed_out':
      return (
        <>
          <SiteStep
            header={header}
            choice={choice}
            fix={location.fix}
            onContinue={flow.startAttempt}
          />
          {step.name === 'missed_out' && (
            <MissedOutSheet
              pair={step.pair}
              onConfirm={() => flow.confirmMissedOut(step.pair)}
              onClose={flow.showSiteStep}
            />
          )}
        </>
      );
    case 'outside_window':
      return (
        <OutsideWindowStep
          header={header}
          onRequestCorrection={() => openCorrection(liveDay.date)}
        />
      );
    case 'not_enrolled':
      return (
        <NotEnrolledStep header={header} onEnrolmentStart={flow.showSiteStep} />
      );
    case 'location':
      return (
        <LocationStep
          header={header}
          site={option.site}
          location={location}
          isUsableFix={flow.isUsableFix}
          onPass={fix => flow.handleLocationPass(step, fix)}
          exitAction={{
            label: t('punch.location.chooseSite'),
            onPress: flow.showSiteStep,
          }}
        >
          {choice.type === 'out' && (
            <Banner
              tone="info"
              message={t('punch.location.alreadyLeft')}
              action={{
                label: t('timesheet.fix'),
                onPress: () => openCorrection(liveDay.date),
              }}
            />
          )}
        </LocationStep>
      );
    case 'capture':
      return (
        <CaptureScreen
          header={header}
          title={t(`punch.camera.${step.method}.title`)}
          hint={t(`punch.camera.${step.method}.hint`)}
          badge={
            <StatusChip
              tone="success"
              icon={MapPin}
              label={
                policy.geofenceRequired
                  ? t('punch.location.inside', { site: option.site.name })
                  : option.site.name
              }
            />
          }
          initialFacing="front"
          onCapture={photoFileName =>
            flow.handleCapture(step.method, photoFileName)
          }
          onClose={() => navigation.goBack()}
        />
      );
    case 'result':
      return (
        <SubmissionBoundary
          header={header}
          status={submission.status}
          onRetrySave={() => submission.submitPunches([step.punch])}
        >
          <ResultStep
            header={header}
            submittedPunch={step.punch}
            flow={flow}
            submission={submission}
            onRequestCorrection={openCorrection}
          />
        </SubmissionBoundary>
      );
  }
}
