import type { ReactElement, ReactNode } from 'react';

import { getRefusalCode, type QueuedPunch } from '../../../domain/queuedPunch';
import type { PunchSubmission } from '../usePunchSubmission';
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
  const punch = submission.getCurrentPunch(submittedPunch);
  const refusalCode = getRefusalCode(punch);
  const { missedPair } = flow;

  if (refusalCode) {
    return (
      <RefusedResult
        header={header}
        punch={punch}
        code={refusalCode}
        flow={flow}
        submission={submission}
        onRequestCorrection={() => onRequestCorrection(punch.workDate)}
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
