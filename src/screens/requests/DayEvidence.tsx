import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayPunches } from '../../components/attendance/DayPunches';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { QueryBoundary } from '../../components/query/QueryBoundary';
import type { QueryResult } from '../../components/query/queryResult';
import type { DayWithPunches } from '../../store/endpoints/attendance';

/** The punches of the day that a request is about, rejected attempts included. */
export function DayEvidence({
  query,
}: {
  query: QueryResult<DayWithPunches>;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('requests.dayPunches')} />
      <QueryBoundary
        query={query}
        skeleton={<ListSkeleton rowCount={1} isGrouped />}
      >
        {day => (
          <DayPunches
            userId={day.userId}
            workDate={day.date}
            punches={day.punches}
          />
        )}
      </QueryBoundary>
    </>
  );
}
