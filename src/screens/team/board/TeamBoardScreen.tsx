import { CardSkeleton } from '../../../components/feedback/CardSkeleton';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '../../../components/attendance/SyncBanner';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SearchField } from '../../../components/forms/SearchField';
import { ListScreen } from '../../../components/screen/ListScreen';
import { TabHeader } from '../../../components/screen/TabHeader';
import { useListMissedOutsQuery } from '../../../store/endpoints/approvals';
import { BoardMemberRow } from './BoardMemberRow';
import {
  countOnSite,
  filterMembers,
  findMissedOutDate,
  groupBySite,
  NO_FILTER,
} from './boardSections';
import { BoardSummary } from './BoardSummary';
import { MissedOutsBanner } from './MissedOutsBanner';
import { useTeamBoard } from './useTeamBoard';

export function TeamBoardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, members } = useTeamBoard();
  const { data: missedOuts = [] } = useListMissedOutsQuery();
  const [filter, setFilter] = useState(NO_FILTER);
  const hasMembers = members.length > 0;
  const sections = groupBySite(members)
    .map(group => ({
      key: `site:${group.siteName ?? ''}`,
      title: group.siteName ?? t('team.noSite'),
      detail: t('team.onSite', countOnSite(group.members)),
      items: filterMembers(group.members, filter),
    }))
    .filter(section => section.items.length > 0);

  return (
    <ListScreen
      header={
        <TabHeader
          title={t('team.title')}
          actions={
            members.some(member => member.isDirectReport) && (
              <Button
                isCompact
                variant="secondary"
                icon={UserCheck}
                label={t('team.punchCrew')}
                onPress={() => navigation.navigate('ProxyPunch')}
              />
            )
          }
        />
      }
      listHeader={
        hasMembers && (
          <>
            <SyncBanner />
            <BoardSummary
              members={members}
              selectedStatus={filter.status}
              onSelectStatus={status => setFilter({ ...filter, status })}
            />
            <MissedOutsBanner missedOuts={missedOuts} />
            <SearchField
              label={t('team.search')}
              value={filter.search}
              onChangeText={search => setFilter({ ...filter, search })}
            />
          </>
        )
      }
      query={query}
      skeleton={
        <>
          <CardSkeleton />
          <ListSkeleton isGrouped />
        </>
      }
      sections={sections}
      isGrouped
      getItemKey={member => member.id}
      renderItem={member => (
        <BoardMemberRow
          member={member}
          missedOutDate={
            member.hasMissedOut
              ? member.date
              : findMissedOutDate(missedOuts, member.id)
          }
        />
      )}
      emptyState={
        hasMembers ? (
          <EmptyState
            icon={SearchX}
            title={t('team.noMatchTitle')}
            body={t('team.noMatchBody')}
            action={{
              label: t('team.showEveryone'),
              onPress: () => setFilter(NO_FILTER),
            }}
          />
        ) : (
          <EmptyState
            icon={Users}
            title={t('team.emptyTitle')}
            body={t('team.emptyBody')}
          />
        )
      }
    />
  );
}
