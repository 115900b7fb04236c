import { useState } from 'react';

import type { Assignment, PunchType } from '../../../api/generated/types.gen';
import type { LocationFix } from '../../../device/location';
import { getCurrentDate } from '../../../domain/schedule';
import {
  findNearestOption,
  findPairOption,
  isInsideSite,
  listSiteOptions,
  type SiteOption,
} from '../../../domain/siteOptions';
import { useClockValue } from '../../../hooks/useClock';
import { useProfile } from '../../../hooks/useProfile';
import { useToday } from '../../../hooks/useToday';

/** In or out, and where. Each follows the user's state and position until it is set. */
export interface PunchChoice {
  type: PunchType;
  options: SiteOption[];
  /** Undefined only when there are no options. */
  option: SiteOption | undefined;
  setType: (type: PunchType | undefined) => void;
  setOption: (option: SiteOption | undefined) => void;
}

export function usePunchChoice(
  assignments: readonly Assignment[],
  fix: LocationFix | null,
): PunchChoice {
  const { policy } = useProfile();
  const { schedule, liveDay } = useToday();
  const workDate = useClockValue(now => getCurrentDate(schedule, now));
  const [selectedType, setType] = useState<PunchType>();
  const [selectedOption, setOption] = useState<SiteOption>();

  const type = selectedType ?? (liveDay.openPair ? 'out' : 'in');
  const options = listSiteOptions(
    assignments,
    workDate,
    type === 'out' ? liveDay.openPair : null,
  );

  function getDefaultOption(): SiteOption | undefined {
    const nearestOption = fix
      ? findNearestOption(options, fix, liveDay.latestPair)
      : undefined;
    // Away from every site with no geofence, the nearest one says nothing about the work.
    if (
      fix &&
      nearestOption &&
      (policy.geofenceRequired || isInsideSite(fix, nearestOption.site))
    ) {
      return nearestOption;
    }
    return findPairOption(options, liveDay.latestPair) ?? options[0];
  }

  return {
    type,
    options,
    // A refetch can change or withdraw the selection. An "out" can withdraw the last option, whose result stays open.
    option:
      options.find(({ key }) => key === selectedOption?.key) ??
      getDefaultOption() ??
      selectedOption,
    setType,
    setOption,
  };
}
