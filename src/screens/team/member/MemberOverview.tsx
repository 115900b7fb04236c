import { useNavigation } from '@react-navigation/native';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TeamMember } from '../../../api/generated/types.gen';
import { DayStatusChip } from '../../../components/attendance/DayStatusChip';
import { Button } from '../../../components/controls/Button';
import { Avatar } from '../../../components/display/Avatar';
import { StatusChip } from '../../../components/display/StatusChip';
import { Text } from '../../../components/display/Text';
import { joinDetails } from '../../../domain/formatter';
import { spacing } from '../../../theme/tokens';
import { ProxyPunchButton } from './ProxyPunchButton';

interface MemberOverviewProps {
  member: TeamMember;
  isPendingSync: boolean;
}

export function MemberOverview({
  member,
  isPendingSync,
}: MemberOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = joinDetails(member.designationName, member.departmentName);

  return (
    <>
      <View style={styles.identity}>
        <Avatar name={member.displayName} size="large" />
        <Text role="heading" variant="title" align="center">
          {member.displayName}
        </Text>
        {details ? (
          <Text color="muted" align="center">
            {details}
          </Text>
        ) : null}
      </View>
      <MemberChips member={member} isPendingSync={isPendingSync} />
      {member.status === 'active' && (
        <View style={styles.actions}>
          {member.isDirectReport && (
            <View style={styles.action}>
              <ProxyPunchButton memberId={member.id} />
            </View>
          )}
          <Button
            variant="secondary"
            icon={ScanFace}
            label={t('faces.title')}
            onPress={() =>
              navigation.navigate('EnrolFace', { memberId: member.id })
            }
            style={styles.action}
          />
        </View>
      )}
    </>
  );
}

function MemberChips({
  member,
  isPendingSync,
}: MemberOverviewProps): ReactElement {
  const { t } = useTranslation();
  const isEnrolled = member.faceEnrolledAt !== null;

  if (member.status === 'disabled') {
    return (
      <View style={styles.chips}>
        <StatusChip tone="danger" label={t('errors.account_disabled')} />
      </View>
    );
  }
  return (
    <View style={styles.chips}>
      {isPendingSync ? (
        <StatusChip tone="warning" label={t('sync.pending')} />
      ) : (
        <DayStatusChip day={member.today} />
      )}
      {!member.hasDevice && (
        <StatusChip
          tone="neutral"
          icon={Smartphone}
          label={t('team.member.noDevice')}
        />
      )}
      {isEnrolled && (
        <StatusChip
          tone="neutral"
          icon={ScanFace}
          label={t('faces.enrolled')}
        />
      )}
      {!isEnrolled && member.role.punchMethod === 'face' && (
        <StatusChip
          tone="warning"
          icon={ScanFace}
          label={t('faces.notEnrolled')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
