import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportFilterOptions } from '../../../api/generated/types.gen';
import { zDayStatus } from '../../../api/generated/zod.gen';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { SelectField } from '../../../components/forms/SelectField';
import { QueryBoundary } from '../../../components/query/QueryBoundary';
import { Sheet } from '../../../components/sheets/Sheet';
import { useGetReportFilterOptionsQuery } from '../../../store/endpoints/reports';
import {
  CLEARED_FILTERS,
  countActiveFilters,
  type FilterControlProps,
  RECORD_FILTER_NAMES,
} from './useReportFilter';

/** Each choice applies at once, so dismissing the sheet loses nothing. */
export function FilterSheet({
  choices,
  onChange,
  onClose,
}: FilterControlProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const optionsQuery = useGetReportFilterOptionsQuery();

  return (
    <Sheet
      isVisible
      title={t('reports.filters.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('reports.filters.clear')}
            isDisabled={countActiveFilters(choices) === 0}
            onPress={() => onChange(CLEARED_FILTERS)}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </ButtonRow>
      }
    >
      <QueryBoundary
        query={optionsQuery}
        skeleton={<ListSkeleton rowCount={4} />}
      >
        {options => (
          <FilterFields
            options={options}
            choices={choices}
            onChange={onChange}
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}

function FilterFields({
  options,
  choices,
  onChange,
}: FilterControlProps & { options: ReportFilterOptions }): ReactElement {
  const { t } = useTranslation();
  const allOption = { value: null, label: t('reports.filters.all') };

  return (
    <>
      {RECORD_FILTER_NAMES.map(filterName => {
        const records = options[`${filterName}s`];
        const hasHint = filterName === 'project' && choices.project !== null;
        return (
          <SelectField
            key={filterName}
            label={t(`reports.filters.${filterName}`)}
            hint={hasHint ? t('reports.filters.projectHint') : undefined}
            options={[
              allOption,
              ...records.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={choices[filterName]?.id ?? null}
            onChange={id =>
              onChange({
                [filterName]: records.find(record => record.id === id) ?? null,
              })
            }
          />
        );
      })}
      <SelectField
        label={t('reports.filters.status')}
        options={[
          allOption,
          ...zDayStatus.options.map(status => ({
            value: status,
            label: t(`timesheet.status.${status}`),
          })),
        ]}
        value={choices.status}
        onChange={status => onChange({ status })}
      />
    </>
  );
}
