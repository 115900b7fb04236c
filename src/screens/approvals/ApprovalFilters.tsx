import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApprovalCounts } from '../../api/generated/types.gen';
import { FilterChip } from '../../components/controls/FilterChip';
import { FilterChipRow } from '../../components/controls/FilterChipRow';
import type { ApprovalFilter } from '../../store/endpoints/approvals';

const FILTERS: ApprovalFilter[] = [
  'all',
  'leave',
  'correction',
  'overtime',
  'punch',
];

interface ApprovalFiltersProps {
  value: ApprovalFilter;
  counts: ApprovalCounts | undefined;
  onChange: (filter: ApprovalFilter) => void;
}

export function ApprovalFilters({
  value,
  counts,
  onChange,
}: ApprovalFiltersProps): ReactElement {
  const { t } = useTranslation();

  return (
    <FilterChipRow>
      {FILTERS.map(filter => {
        const label = t(`approvals.filter.${filter}`);
        const count = counts?.[filter === 'all' ? 'total' : filter];
        return (
          <FilterChip
            key={filter}
            label={count ? `${label} ${count}` : label}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        );
      })}
    </FilterChipRow>
  );
}
