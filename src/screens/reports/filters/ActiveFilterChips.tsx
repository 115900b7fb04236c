import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '../../../components/controls/FilterChip';
import {
  type FilterControlProps,
  RECORD_FILTER_NAMES,
} from './useReportFilter';

export function ActiveFilterChips({
  choices,
  onChange,
}: FilterControlProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {RECORD_FILTER_NAMES.map(
        filterName =>
          choices[filterName] && (
            <FilterChip
              key={filterName}
              variant="removable"
              label={choices[filterName].name}
              onPress={() => onChange({ [filterName]: null })}
            />
          ),
      )}
      {choices.status && (
        <FilterChip
          variant="removable"
          label={t(`timesheet.status.${choices.status}`)}
          onPress={() => onChange({ status: null })}
        />
      )}
    </>
  );
}
