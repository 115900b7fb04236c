import { useNavigationState } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { TimezoneNote } from '../../components/attendance/TimezoneNote';
import { CardSkeleton } from '../../components/feedback/CardSkeleton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { getPagedListProps } from '../../components/query/getPagedListProps';
import { ListScreen } from '../../components/screen/ListScreen';
import {
  type ReportOrdering,
  useGetReportInfiniteQuery,
} from '../../store/endpoints/reports';
import { ExportSheet } from './ExportSheet';
import { FilterSheet } from './filters/FilterSheet';
import { RangeSheet } from './filters/RangeSheet';
import { isMonthEvident } from './filters/reportRange';
import {
  CLEARED_FILTERS,
  countActiveFilters,
  type FilterControlProps,
  useReportFilter,
} from './filters/useReportFilter';
import { ReportsHeader, type ReportSheetName } from './ReportsHeader';
import { TableHeader } from './table/TableHeader';
import { TableRow } from './table/TableRow';
import { TotalsCard } from './TotalsCard';

export function ReportsScreen(): ReactElement {
  const { filter, ...filterProps } = useReportFilter();
  const [ordering, setOrdering] = useState<ReportOrdering>('-date');
  const [sheetName, setSheetName] = useState<ReportSheetName | null>(null);
  // A tab stays mounted. Skipping refetches the report on each return, and never while unseen.
  const isTabHidden = useNavigationState(
    ({ routes, index }) => routes[index]?.name !== 'ReportsTab',
  );
  const query = useGetReportInfiniteQuery(
    { filter, ordering },
    { skip: isTabHidden },
  );
  const { items, ...listProps } = getPagedListProps(query);
  // While another ordering loads, the totals of the previous one still apply.
  const totalsPage = query.data?.pages.find(page =>
    shallowEqual(page.filter, filter),
  );
  const isEmpty = totalsPage?.totals.rowCount === 0;
  const dateStyle = isMonthEvident(filter) ? 'weekdayDay' : 'dayMonth';
  const headerRow = <TableHeader ordering={ordering} onChange={setOrdering} />;
  const closeSheet = (): void => setSheetName(null);

  return (
    <>
      <ListScreen
        {...listProps}
        header={
          <ReportsHeader
            {...filterProps}
            range={filter}
            isExportDisabled={isEmpty}
            onOpenSheet={setSheetName}
          />
        }
        listHeader={
          totalsPage &&
          !isEmpty && (
            <>
              <TotalsCard page={totalsPage} />
              <TimezoneNote />
            </>
          )
        }
        isGrouped
        sections={[{ key: 'rows', headerRow, items }]}
        getItemKey={row => row.id}
        renderItem={row => <TableRow row={row} dateStyle={dateStyle} />}
        skeleton={
          <>
            {!totalsPage && <CardSkeleton bodyHeight={110} />}
            <ListSkeleton isGrouped />
          </>
        }
        emptyState={
          <NoRecords
            {...filterProps}
            onChangeDates={() => setSheetName('range')}
          />
        }
      />
      {sheetName === 'range' && (
        <RangeSheet {...filterProps} onClose={closeSheet} />
      )}
      {sheetName === 'filters' && (
        <FilterSheet {...filterProps} onClose={closeSheet} />
      )}
      {sheetName === 'export' && (
        <ExportSheet filter={filter} onClose={closeSheet} />
      )}
    </>
  );
}

function NoRecords({
  choices,
  onChange,
  onChangeDates,
}: FilterControlProps & { onChangeDates: () => void }): ReactElement {
  const { t } = useTranslation();
  const isFiltered = countActiveFilters(choices) > 0 || Boolean(choices.search);

  return (
    <EmptyState
      icon={SearchX}
      title={t('reports.emptyTitle')}
      body={t('reports.emptyBody')}
      action={
        isFiltered
          ? {
              label: t('reports.filters.clear'),
              onPress: () => onChange({ ...CLEARED_FILTERS, search: null }),
            }
          : { label: t('reports.range.change'), onPress: onChangeDates }
      }
    />
  );
}
