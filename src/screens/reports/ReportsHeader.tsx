import Calendar from 'lucide-react-native/icons/calendar';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '../../components/controls/FilterChip';
import { FilterChipRow } from '../../components/controls/FilterChipRow';
import { IconButton } from '../../components/controls/IconButton';
import { SearchField } from '../../components/forms/SearchField';
import { TabHeader } from '../../components/screen/TabHeader';
import type { DateRange } from '../../domain/time';
import { ActiveFilterChips } from './filters/ActiveFilterChips';
import { useRangeLabel } from './filters/useRangeLabel';
import {
  countActiveFilters,
  type FilterControlProps,
} from './filters/useReportFilter';

const MAX_SEARCH_LENGTH = 100;

export type ReportSheetName = 'range' | 'filters' | 'export';

interface ReportsHeaderProps extends FilterControlProps {
  range: DateRange;
  isExportDisabled: boolean;
  onOpenSheet: (name: ReportSheetName) => void;
}

export function ReportsHeader({
  choices,
  onChange,
  range,
  isExportDisabled,
  onOpenSheet,
}: ReportsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const rangeLabel = useRangeLabel(range);
  const { search } = choices;
  const isSearchOpen = search !== null;

  const actions = (
    <>
      <IconButton
        icon={isSearchOpen ? X : Search}
        label={
          isSearchOpen ? t('reports.search.close') : t('reports.search.open')
        }
        onPress={() => onChange({ search: isSearchOpen ? null : '' })}
      />
      <IconButton
        icon={Sliders}
        label={t('reports.filters.title')}
        badgeCount={countActiveFilters(choices)}
        onPress={() => onOpenSheet('filters')}
      />
      <IconButton
        icon={Share}
        label={t('reports.export.title')}
        isDisabled={isExportDisabled}
        onPress={() => onOpenSheet('export')}
      />
    </>
  );

  return (
    <>
      <TabHeader title={t('reports.title')} actions={actions} />
      {isSearchOpen && (
        <SearchField
          autoFocus
          label={t('reports.search.label')}
          maxLength={MAX_SEARCH_LENGTH}
          value={search}
          onChangeText={text => onChange({ search: text })}
        />
      )}
      <FilterChipRow>
        <FilterChip
          variant="menu"
          icon={Calendar}
          label={rangeLabel}
          onPress={() => onOpenSheet('range')}
        />
        <ActiveFilterChips choices={choices} onChange={onChange} />
      </FilterChipRow>
    </>
  );
}
