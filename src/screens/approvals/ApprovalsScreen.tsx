import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '../../components/controls/LinkButton';
import { CardSkeleton } from '../../components/feedback/CardSkeleton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { getPagedListProps } from '../../components/query/getPagedListProps';
import { ListScreen } from '../../components/screen/ListScreen';
import { TabHeader } from '../../components/screen/TabHeader';
import { useFallbackPolling } from '../../hooks/useFallbackPolling';
import {
  type ApprovalFilter,
  useGetApprovalCountsQuery,
  useListApprovalsInfiniteQuery,
} from '../../store/endpoints/approvals';
import { ApprovalCard } from './ApprovalCard';
import { ApprovalFilters } from './ApprovalFilters';
import { BulkApprovalFooter, SelectableItem } from './BulkApprovalControls';
import { DelayedPunchesBanner } from './DelayedPunchesBanner';
import { RejectSheet } from './RejectSheet';
import { useBulkApproval } from './useBulkApproval';
import { useDecisions } from './useDecisions';

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ApprovalFilter>('all');
  const query = useListApprovalsInfiniteQuery(filter, useFallbackPolling());
  const { data: counts, refetch: refetchCounts } = useGetApprovalCountsQuery();
  const listProps = getPagedListProps({
    ...query,
    refetch: () => Promise.all([query.refetch(), refetchCounts()]),
  });
  const decisions = useDecisions();
  const bulk = useBulkApproval(listProps.items);
  const showsPunches = filter === 'all' || filter === 'punch';
  const delayedPunchCount =
    showsPunches && !bulk.isSelecting ? (counts?.delayedPunch ?? 0) : 0;

  const selectButton = (bulk.canSelect || bulk.isSelecting) && (
    <LinkButton
      label={t(
        bulk.isSelecting ? 'common.cancel' : 'approvals.selection.start',
      )}
      onPress={bulk.toggleSelecting}
    />
  );

  return (
    <>
      <ListScreen
        {...listProps}
        header={
          <TabHeader title={t('approvals.title')} actions={selectButton} />
        }
        footer={bulk.isSelecting && <BulkApprovalFooter bulk={bulk} />}
        listHeader={
          <>
            <ApprovalFilters
              value={filter}
              counts={counts}
              onChange={setFilter}
            />
            {delayedPunchCount > 0 && (
              <DelayedPunchesBanner count={delayedPunchCount} />
            )}
          </>
        }
        getItemKey={item => item.id}
        renderItem={item =>
          bulk.isSelecting ? (
            <SelectableItem item={item} bulk={bulk} />
          ) : (
            <ApprovalCard item={item} decisions={decisions} />
          )
        }
        skeleton={
          <>
            <CardSkeleton />
            <CardSkeleton />
          </>
        }
        emptyState={
          <EmptyState
            icon={CheckCheck}
            tone="success"
            title={t('approvals.emptyTitle')}
            body={t(`approvals.emptyBody.${filter}`)}
          />
        }
      />
      <RejectSheet decisions={decisions} />
    </>
  );
}
