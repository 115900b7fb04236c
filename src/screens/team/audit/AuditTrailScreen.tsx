import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { getPagedListProps } from '../../../components/query/getPagedListProps';
import { ListScreen } from '../../../components/screen/ListScreen';
import { StackHeader } from '../../../components/screen/StackHeader';
import { useListAuditEntriesInfiniteQuery } from '../../../store/endpoints/team';
import type { RootScreenProps } from '../../../types/navigation';
import { AuditEntryRow } from './AuditEntryRow';

export function AuditTrailScreen({
  route,
}: RootScreenProps<'AuditTrail'>): ReactElement {
  const { t } = useTranslation();
  const { member } = route.params;
  const query = useListAuditEntriesInfiniteQuery(member.id);

  return (
    <ListScreen
      {...getPagedListProps(query)}
      header={
        <StackHeader
          title={t('team.audit.title')}
          subtitle={member.displayName}
        />
      }
      isGrouped
      getItemKey={entry => entry.id}
      renderItem={entry => <AuditEntryRow entry={entry} />}
      emptyState={
        <EmptyState
          icon={ScrollText}
          title={t('team.audit.emptyTitle')}
          body={t('team.audit.emptyBody', { name: member.displayName })}
        />
      }
    />
  );
}
