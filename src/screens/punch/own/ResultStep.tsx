import type { ReactElement, ReactNode } from 'react';

import type { QueuedPunch } from '../../../domain/queuedPunch';
import { findWorkDate } from '../../../domain/schedule';
import { useToday } from '../../../hooks/useToday';
import type { PunchSubmission } from '../usePunchSubmission';
import { OutsideWindowStep } from './BlockedSteps';
import { RecordedResult } from './RecordedResult';
import { RefusedResult } from './RefusedResult';
import type { OwnPunchFlow } from './useOwnPunchFlow';

interface ResultStepProps {
  header: ReactNode;
  submittedPunch: QueuedPunch;
  flow: OwnPunchFlow;
  submission: PunchSubmission;
  onRequestCorrection: (date: string) => void;
}

export function ResultStep({
  header,
  submittedPunch,
  flow,
  submission,
  onRequestCorrection,
}: ResultStepProps): ReactElement {
  const { schedule } = useToday();
  const punch = submission.getCurrentPunch(submittedPunch);
  const { delivery } = punch;
  const { missedPair } = flow;
  const requestCorrection = (): void => onRequestCorrection(punch.workDate);

  if (delivery.status === 'rejected') {
    return (
      <RefusedResult
        header={header}
        punch={punch}
        code={delivery.code}
        flow={flow}
        submission={submission}
        onRequestCorrection={requestCorrection}
      />
    );
  }
  // Offline, the user still has to learn now that the server will refuse this punch.
  if (
    delivery.status === 'pending' &&
    findWorkDate(schedule, Date.parse(punch.at)) === null
  ) {
    return (
      <OutsideWindowStep
        header={header}
        onRequestCorrection={requestCorrection}
      />
    );
  }
  return (
    <RecordedResult
      header={header}
      punch={punch}
      onFixMissedOut={
        missedPair ? () => onRequestCorrection(missedPair.workDate) : undefined
      }
    />
  );
}
