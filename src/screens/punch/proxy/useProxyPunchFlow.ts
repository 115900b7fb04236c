import { useState } from 'react';

import type { PunchMethod, PunchType } from '../../../api/generated/types.gen';
import type { LocationFix } from '../../../device/location';
import type { QueuedPunch } from '../../../domain/queuedPunch';
import { isInsideSite } from '../../../domain/siteOptions';
import { getOpenPair, isEvidenceOnly } from '../punchSubject';
import type { LocationWatch } from '../useLocationWatch';
import type { PunchSubmission } from '../usePunchSubmission';
import { getProxyMethod } from './crew';
import type { PunchTarget } from './useCrewChoice';

export type ProxyPunchStep =
  'members' | 'location' | 'capture' | 'confirm' | 'result';

/** One member's progress. `member` is as the supervisor saw them when selecting the crew. */
export interface CrewEntry extends PunchTarget {
  method: 'face' | 'selfie';
  /** Made at the member's capture, and so with its own time. */
  punch: QueuedPunch | null;
  isSubmitted: boolean;
}

export interface ProxyPunchFlow {
  step: ProxyPunchStep;
  entries: CrewEntry[];
  hasPunches: boolean;
  isUsableFix: (fix: LocationFix) => boolean;
  startPunches: (targets: PunchTarget[]) => void;
  /** Leaves a member out, such as one who has walked away. */
  skipEntry: (entry: CrewEntry) => void;
  /** Goes on with the punches made so far, or with none, back to the members. */
  skipRemainingEntries: () => void;
  handleLocationPass: (fix: LocationFix) => void;
  handleCapture: (entry: CrewEntry, photoFileName: string) => void;
  retakePhoto: (entry: CrewEntry, method?: CrewEntry['method']) => void;
  submitEntries: () => Promise<void>;
}

export function useProxyPunchFlow(
  type: PunchType,
  location: LocationWatch,
  submission: PunchSubmission,
): ProxyPunchFlow {
  const [step, setStep] = useState<ProxyPunchStep>('members');
  const [entries, setEntries] = useState<CrewEntry[]>([]);

  const isUsableFix = (fix: LocationFix): boolean =>
    entries.every(
      ({ member, option, punch }) =>
        punch !== null ||
        !member.policy.geofenceRequired ||
        isInsideSite(fix, option.site) ||
        isEvidenceOnly(member, type),
    );

  function addPunch(
    entry: CrewEntry,
    fix: LocationFix,
    method: PunchMethod,
    photoFileName: string | null,
  ): CrewEntry {
    const { member: subject, option } = entry;
    const confirmMissedOut =
      type === 'in' && getOpenPair(subject, Date.now()) !== null;
    return {
      ...entry,
      punch: submission.buildPunch({
        subject,
        type,
        option,
        fix,
        method,
        photoFileName,
        confirmMissedOut,
      }),
    };
  }

  function advanceFlow(nextEntries: CrewEntry[]): void {
    setEntries(nextEntries);
    setStep(getNextStep(nextEntries));
  }

  function replaceEntry(entry: CrewEntry): CrewEntry[] {
    return entries.map(other =>
      other.member.id === entry.member.id ? entry : other,
    );
  }

  return {
    step,
    entries,
    hasPunches: entries.some(entry => entry.punch),
    isUsableFix,
    startPunches(targets) {
      setEntries(
        targets.map(target => ({
          ...target,
          method: getProxyMethod(target.member),
          punch: null,
          isSubmitted: false,
        })),
      );
      setStep('location');
    },
    skipEntry: entry => advanceFlow(entries.filter(other => other !== entry)),
    skipRemainingEntries: () =>
      advanceFlow(entries.filter(entry => entry.punch)),
    handleLocationPass: fix =>
      advanceFlow(
        entries.map(entry =>
          !entry.punch && isEvidenceOnly(entry.member, type)
            ? addPunch(entry, fix, 'gps', null)
            : entry,
        ),
      ),
    handleCapture(entry, photoFileName) {
      const fix = location.findFreshFix(isUsableFix);
      if (fix) {
        advanceFlow(
          replaceEntry(addPunch(entry, fix, entry.method, photoFileName)),
        );
      } else {
        submission.discardPhoto(photoFileName);
        setStep('location');
      }
    },
    retakePhoto(entry, method = entry.method) {
      if (!entry.isSubmitted && entry.punch?.photoFileName) {
        submission.discardPhoto(entry.punch.photoFileName);
      }
      setEntries(
        replaceEntry({ ...entry, method, punch: null, isSubmitted: false }),
      );
      setStep('location');
    },
    async submitEntries() {
      setStep('result');
      await submission.submitPunches(listUnsubmittedPunches(entries), () =>
        setEntries(entries.map(entry => ({ ...entry, isSubmitted: true }))),
      );
    },
  };
}

export function listUnsubmittedPunches(
  entries: readonly CrewEntry[],
): QueuedPunch[] {
  return entries.flatMap(({ punch, isSubmitted }) =>
    punch && !isSubmitted ? [punch] : [],
  );
}

function getNextStep(entries: readonly CrewEntry[]): ProxyPunchStep {
  if (entries.length === 0) {
    return 'members';
  }
  if (entries.some(entry => !entry.punch)) {
    return 'capture';
  }
  return entries.every(entry => entry.isSubmitted) ? 'result' : 'confirm';
}
