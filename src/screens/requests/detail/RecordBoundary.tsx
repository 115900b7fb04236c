import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSkeleton } from '../../../components/feedback/CardSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../../components/query/QueryBoundary';
import type { QueryResult } from '../../../components/query/queryResult';

interface RecordBoundaryProps<Data> {
  query: QueryResult<Data> & { currentData?: Data };
  children: (data: Data) => ReactNode;
}

/** A `QueryBoundary` for a request or punch, whose user can have left the viewer's team. */
export function RecordBoundary<Data>({
  query,
  children,
}: RecordBoundaryProps<Data>): ReactElement {
  const { t } = useTranslation();

  if (query.error?.code === 'not_found') {
    return (
      <EmptyState
        icon={SearchX}
        title={t('requests.detail.notFoundTitle')}
        body={t('requests.detail.notFoundBody')}
      />
    );
  }
  return (
    <QueryBoundary
      query={{ ...query, data: query.currentData }}
      skeleton={
        <>
          <CardSkeleton />
          <ListSkeleton rowCount={3} isGrouped />
        </>
      }
    >
      {children}
    </QueryBoundary>
  );
}
