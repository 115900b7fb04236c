import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '../../../components/display/IconCircle';
import { CardGroup } from '../../../components/layout/CardGroup';
import { ListRow } from '../../../components/layout/ListRow';
import { joinDetails } from '../../../domain/formatter';
import { countOnSite, countStatus, sortByStatus } from './boardSections';
import type { LiveMember } from './liveMembers';
import { MemberAvatar } from './MemberAvatar';
import { useTeamBoard } from './useTeamBoard';

const AVATAR_COUNT = 3;

/** The team at a glance, on a supervisor's Home. */
export function TeamCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, members } = useTeamBoard();
  const openBoard = (): void =>
    navigation.navigate('Tabs', { screen: 'TeamTab' });

  return (
    <CardGroup>
      {members.length > 0 ? (
        <ListRow
          leading={
            <View style={styles.avatars}>
              {sortByStatus(members)
                .slice(0, AVATAR_COUNT)
                .map(member => (
                  <MemberAvatar key={member.id} member={member} size="small" />
                ))}
            </View>
          }
          title={t('team.onSite', countOnSite(members))}
          subtitle={describeLateAndAbsent(members, t)}
          onPress={openBoard}
        />
      ) : (
        <ListRow
          leading={<IconCircle icon={Users} />}
          title={query.data ? t('team.emptyTitle') : t('team.openBoard')}
          onPress={openBoard}
        />
      )}
    </CardGroup>
  );
}

function describeLateAndAbsent(
  members: readonly LiveMember[],
  t: TFunction,
): string {
  const lateCount = countStatus(members, 'late');
  const absentCount = countStatus(members, 'absent');
  return (
    joinDetails(
      lateCount > 0 && t('team.lateCount', { count: lateCount }),
      absentCount > 0 && t('team.absentCount', { count: absentCount }),
    ) || t('team.nobodyMissing')
  );
}

const styles = StyleSheet.create({ avatars: { flexDirection: 'row' } });
