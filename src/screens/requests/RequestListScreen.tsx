import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnyRequest } from '../../api/generated/types.gen';
import { FilterChip } from '../../components/controls/FilterChip';
import { FilterChipRow } from '../../components/controls/FilterChipRow';
import { EmptyState } from '../../components/feedback/EmptyState';
import { getPagedListProps } from '../../components/query/getPagedListProps';
import { ListScreen } from '../../components/screen/ListScreen';
import {
  type RequestCategory,
  useListRequestsInfiniteQuery,
} from '../../store/endpoints/requests';
import { CancelRequestSheet } from './CancelRequestSheet';
import { RequestCard } from './RequestCard';

const STATUS_FILTERS = [undefined, 'pending', 'approved', 'rejected'] as const;

interface RequestListScreenProps {
  category: RequestCategory;
  header: ReactNode;
  /** Shown above the status filters. */
  overview: ReactNode;
  onRefreshOverview?: () => unknown;
  /** Shown when the user has no request of `category` at all. */
  emptyState: ReactElement;
}

/** The user's own requests of one category, with a status filter. */
export function RequestListScreen({
  category,
  header,
  overview,
  onRefreshOverview,
  emptyState,
}: RequestListScreenProps): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof STATUS_FILTERS)[number]>();
  const [requestToCancel, setRequestToCancel] = useState<AnyRequest | null>(
    null,
  );
  const query = useListRequestsInfiniteQuery({ category, status });

  const filters = (
    <FilterChipRow>
      {STATUS_FILTERS.map(filter => (
        <FilterChip
          key={filter ?? 'all'}
          label={t(`requests.status.${filter ?? 'all'}`)}
          isSelected={filter === status}
          onPress={() => setStatus(filter)}
        />
      ))}
    </FilterChipRow>
  );
  const noMatchState = status && (
    <EmptyState
      icon={SearchX}
      title={t(`requests.noMatch.${status}`)}
      action={{
        label: t('requests.showAll'),
        onPress: () => setStatus(undefined),
      }}
    />
  );

  return (
    <>
      <ListScreen
        {...getPagedListProps({
          ...query,
          refetch: () => Promise.all([query.refetch(), onRefreshOverview?.()]),
        })}
        header={header}
        listHeader={
          <>
            {overview}
            {filters}
          </>
        }
        getItemKey={request => request.id}
        renderItem={request => (
          <RequestCard
            request={request}
            onCancel={() => setRequestToCancel(request)}
          />
        )}
        emptyState={noMatchState ?? emptyState}
      />
      {requestToCancel && (
        <CancelRequestSheet
          request={requestToCancel}
          onClose={() => setRequestToCancel(null)}
        />
      )}
    </>
  );
}
