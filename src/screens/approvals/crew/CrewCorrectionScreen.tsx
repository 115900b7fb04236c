import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../../components/query/QueryBoundary';
import { Screen } from '../../../components/screen/Screen';
import { StackHeader } from '../../../components/screen/StackHeader';
import { useListMissedOutsQuery } from '../../../store/endpoints/approvals';
import { CrewCorrectionForm } from './CrewCorrectionForm';

export function CrewCorrectionScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useListMissedOutsQuery();
  const [openedAt] = useState(Date.now);
  // A cached list could preselect an earlier date, or leave out part of today's crew.
  const freshData =
    (query.fulfilledTimeStamp ?? 0) >= openedAt ? query.data : undefined;
  const latestDate = freshData?.[0]?.pair.workDate;
  // Once it is open, the form stays mounted even though submitting empties the list.
  const [initialDate, setInitialDate] = useState<string>();
  if (!initialDate && latestDate) {
    setInitialDate(latestDate);
  }
  const header = <StackHeader title={t('approvals.crew.title')} />;

  if (initialDate) {
    return (
      <CrewCorrectionForm
        header={header}
        query={query}
        initialDate={initialDate}
      />
    );
  }
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <QueryBoundary
        query={{ ...query, data: freshData }}
        skeleton={<ListSkeleton isGrouped />}
      >
        {() => (
          <EmptyState
            icon={CalendarCheck}
            tone="success"
            title={t('approvals.crew.emptyTitle')}
            body={t('approvals.crew.emptyBody')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
