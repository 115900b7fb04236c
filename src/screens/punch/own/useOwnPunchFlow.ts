import { useState } from 'react';

import type { Pair, PunchMethod } from '../../../api/generated/types.gen';
import type { LocationFix } from '../../../device/location';
import { isPairOpen } from '../../../domain/liveDay';
import type { QueuedPunch } from '../../../domain/queuedPunch';
import { isInsideSite, type SiteOption } from '../../../domain/siteOptions';
import { MINUTE_MS } from '../../../domain/time';
import { useProfile } from '../../../hooks/useProfile';
import { useToday } from '../../../hooks/useToday';
import {
  getUnclosedPair,
  isEvidenceOnly,
  isInsideWindow,
  type PunchSubject,
} from '../punchSubject';
import type { LocationWatch } from '../useLocationWatch';
import type { PunchSubmission } from '../usePunchSubmission';
import type { PunchChoice } from './usePunchChoice';

/** The location step punches by itself, so an attempt left open for longer starts again. */
const ATTEMPT_TIMEOUT_MS = 15 * MINUTE_MS;

interface PunchAttempt {
  startedAt: number;
  method: PunchMethod;
}

export type OwnPunchStep =
  | { name: 'site' }
  | { name: 'missed_out'; pair: Pair }
  | { name: 'outside_window' }
  | { name: 'not_enrolled' }
  | ({ name: 'location' } & PunchAttempt)
  | { name: 'capture'; method: Exclude<PunchMethod, 'gps'> }
  | { name: 'result'; punch: QueuedPunch };

interface FlowInputs {
  choice: PunchChoice;
  option: SiteOption;
  location: LocationWatch;
  submission: PunchSubmission;
}

export interface OwnPunchFlow {
  step: OwnPunchStep;
  /** The pair whose missed out the user has confirmed. */
  missedPair: Pair | null;
  isUsableFix: (fix: LocationFix) => boolean;
  showSiteStep: () => void;
  /** Runs the checks that need no position, and moves on to the location step if they pass. */
  startAttempt: () => void;
  startSelfieFallback: () => void;
  confirmMissedOut: (pair: Pair) => void;
  handleLocationPass: (attempt: PunchAttempt, fix: LocationFix) => void;
  handleCapture: (method: PunchMethod, photoFileName: string) => void;
}

/** The steps of the signed-in user's own punch. Checks come first, so nobody poses in vain. */
export function useOwnPunchFlow({
  choice,
  option,
  location,
  submission,
}: FlowInputs): OwnPunchFlow {
  const { user, role, policy, faceEnrolledAt } = useProfile();
  const { schedule, liveDay } = useToday();
  const [step, setStep] = useState<OwnPunchStep>({ name: 'site' });
  const [missedPair, setMissedPair] = useState<Pair | null>(null);
  const { type } = choice;
  const subject: PunchSubject = {
    ...user,
    schedule,
    latestPair: liveDay.latestPair,
  };

  const isUsableFix = (fix: LocationFix): boolean =>
    !policy.geofenceRequired ||
    isInsideSite(fix, option.site) ||
    isEvidenceOnly(subject, type);

  function showLocationStep(method = role.punchMethod): void {
    setStep({ name: 'location', startedAt: Date.now(), method });
  }

  function startAttempt(): void {
    const unclosedPair = getUnclosedPair(subject);
    // From here on, a change of the user's state must not turn an "in" into an "out".
    choice.setType(type);
    if (type === 'in' && !isInsideWindow(subject, Date.now())) {
      setStep({ name: 'outside_window' });
    } else if (
      role.punchMethod === 'face' &&
      !faceEnrolledAt &&
      !isEvidenceOnly(subject, type)
    ) {
      setStep({ name: 'not_enrolled' });
    } else if (
      type === 'in' &&
      unclosedPair &&
      unclosedPair.inAt !== missedPair?.inAt
    ) {
      setStep({ name: 'missed_out', pair: unclosedPair });
    } else {
      showLocationStep();
    }
  }

  function submitPunch(
    fix: LocationFix,
    method: PunchMethod,
    photoFileName: string | null,
  ): void {
    const confirmMissedOut =
      type === 'in' &&
      missedPair !== null &&
      isPairOpen(missedPair, Date.now());
    const punch = submission.buildPunch({
      subject,
      type,
      option,
      fix,
      method,
      photoFileName,
      confirmMissedOut,
    });
    setStep({ name: 'result', punch });
    void submission.submitPunches([punch]);
  }

  return {
    step,
    missedPair,
    isUsableFix,
    startAttempt,
    showSiteStep: () => setStep({ name: 'site' }),
    startSelfieFallback: () => showLocationStep('selfie'),
    confirmMissedOut(pair) {
      setMissedPair(pair);
      showLocationStep();
    },
    handleLocationPass({ startedAt, method }, fix) {
      if (Date.now() - startedAt > ATTEMPT_TIMEOUT_MS) {
        choice.setType(undefined);
        setStep({ name: 'site' });
        return;
      }
      choice.setOption(option);
      if (method === 'gps' || isEvidenceOnly(subject, type)) {
        submitPunch(fix, 'gps', null);
      } else {
        setStep({ name: 'capture', method });
      }
    },
    handleCapture(method, photoFileName) {
      const fix = location.findFreshFix(isUsableFix);
      if (fix) {
        submitPunch(fix, method, photoFileName);
      } else {
        submission.discardPhoto(photoFileName);
        showLocationStep(method);
      }
    },
  };
}
