import { useMemo, useState } from 'react';

import type { PunchType } from '../../../api/generated/types.gen';
import type { LocationFix } from '../../../device/location';
import {
  findNearestOption,
  removeDuplicateOptions,
  type SiteOption,
} from '../../../domain/siteOptions';
import { toggleValue } from '../../../domain/toggleValue';
import { useCurrentMinute } from '../../../hooks/useClock';
import { isInsideWindow } from '../punchSubject';
import {
  type CrewMember,
  findMemberOption,
  isNextPunchType,
  listMemberOptions,
  sortCrew,
  suggestPunchType,
} from './crew';

/** A member with the option that their punch would use, or the reason why they cannot punch. */
export type Candidate =
  | PunchTarget
  | { member: CrewMember; refusal: 'not_assigned' | 'outside_window' };

export interface PunchTarget {
  member: CrewMember;
  option: SiteOption;
}

/** In or out, where, and for whom. */
export interface CrewChoice {
  type: PunchType;
  options: SiteOption[];
  /** Undefined only when there are no options. */
  option: SiteOption | undefined;
  candidates: Candidate[];
  targets: PunchTarget[];
  setType: (type: PunchType) => void;
  setOption: (option: SiteOption | undefined) => void;
  toggleMember: (memberId: string) => void;
  /** Selects those whose next punch is of this type, or clears the selection if there is one. */
  toggleAll: () => void;
}

export function useCrewChoice(
  crew: CrewMember[],
  fix: LocationFix | null,
  initialMemberId: string | undefined,
): CrewChoice {
  const now = useCurrentMinute();
  const [selectedIds, setSelectedIds] = useState(
    initialMemberId ? [initialMemberId] : [],
  );
  const [selectedOption, setOption] = useState<SiteOption>();
  const [type, setType] = useState(() =>
    suggestPunchType(
      crew.filter(member =>
        initialMemberId ? member.id === initialMemberId : !member.hasDevice,
      ),
      now,
    ),
  );
  // Windows are slow to evaluate for a large crew, and `fix` changes every second.
  const memberStates = useMemo(
    () =>
      sortCrew(crew, type, now).map(member => ({
        member,
        options: listMemberOptions(member, type, now),
        isTimeAllowed: type === 'out' || isInsideWindow(member, now),
      })),
    [crew, type, now],
  );

  const options = removeDuplicateOptions(
    memberStates.flatMap(state => state.options),
  );
  const preferredOptions =
    memberStates.find(
      state => state.member.id === initialMemberId && state.options.length > 0,
    )?.options ?? options;
  const option =
    selectedOption ??
    (fix
      ? findNearestOption(preferredOptions, fix, null)
      : preferredOptions[0]);
  const candidates = memberStates.map(({ member, ...state }): Candidate => {
    const memberOption = findMemberOption(state.options, option);
    if (!state.isTimeAllowed) {
      return { member, refusal: 'outside_window' };
    }
    return memberOption
      ? { member, option: memberOption }
      : { member, refusal: 'not_assigned' };
  });
  const eligibleTargets = candidates.filter(candidate => 'option' in candidate);
  const targets = eligibleTargets.filter(({ member }) =>
    selectedIds.includes(member.id),
  );

  function selectMembers(memberIds: string[]): void {
    // From here on, a new fix must not change the site and drop the members selected for it.
    if (fix) {
      setOption(option);
    }
    setSelectedIds(memberIds);
  }

  return {
    type,
    options,
    option,
    candidates,
    targets,
    setType,
    setOption,
    toggleMember: memberId => selectMembers(toggleValue(selectedIds, memberId)),
    toggleAll() {
      const dueTargets = eligibleTargets.filter(({ member }) =>
        isNextPunchType(member, type, now),
      );
      selectMembers(
        targets.length > 0 ? [] : dueTargets.map(({ member }) => member.id),
      );
    },
  };
}
