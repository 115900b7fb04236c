import { useEffect, useState } from 'react';

import type { DayStatus, NamedRecord } from '../../../api/generated/types.gen';
import { useLocalDate } from '../../../hooks/useClock';
import type { ReportFilter } from '../../../store/endpoints/reports';
import { type RangeChoice, resolveRange } from './reportRange';

const SEARCH_DEBOUNCE_MS = 300;

export const RECORD_FILTER_NAMES = [
  'department',
  'designation',
  'project',
] as const;

export interface FilterChoices {
  range: RangeChoice;
  department: NamedRecord | null;
  designation: NamedRecord | null;
  project: NamedRecord | null;
  status: DayStatus | null;
  /** Null while the search field is closed. */
  search: string | null;
}

export interface FilterControlProps {
  choices: FilterChoices;
  onChange: (changes: Partial<FilterChoices>) => void;
}

export const CLEARED_FILTERS = {
  department: null,
  designation: null,
  project: null,
  status: null,
};

export function countActiveFilters(choices: FilterChoices): number {
  return [...RECORD_FILTER_NAMES, 'status' as const].filter(
    name => choices[name],
  ).length;
}

/** Holds what the user chose, and turns it into the API's filter. */
export function useReportFilter(): FilterControlProps & {
  filter: ReportFilter;
} {
  const today = useLocalDate();
  const [choices, setChoices] = useState<FilterChoices>({
    ...CLEARED_FILTERS,
    range: 'last7Days',
    search: null,
  });
  const [debouncedSearch, setDebouncedSearch] = useState('');
  const search = choices.search?.trim() ?? '';

  useEffect(() => {
    const timer = setTimeout(
      () => setDebouncedSearch(search),
      SEARCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [search]);

  return {
    choices,
    onChange: changes => setChoices(current => ({ ...current, ...changes })),
    filter: {
      ...resolveRange(choices.range, today),
      departmentId: choices.department?.id,
      designationId: choices.designation?.id,
      projectId: choices.project?.id,
      status: choices.status ?? undefined,
      search: debouncedSearch || undefined,
    },
  };
}
