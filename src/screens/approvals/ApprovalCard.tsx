import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { Avatar } from '../../components/display/Avatar';
import { StatusChip } from '../../components/display/StatusChip';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { formatAge } from '../../domain/formatAge';
import { useClockValue } from '../../hooks/useClock';
import {
  type ApprovalItem,
  getArrivalTime,
} from '../../store/endpoints/approvals';
import { spacing } from '../../theme/tokens';
import { getRequestAppearance } from '../requests/requestAppearance';
import { RequestImpact } from '../requests/RequestImpact';
import { DecisionButtons } from './DecisionButtons';
import { PunchEvidence } from './punch/PunchEvidence';
import { useApprovalText } from './useApprovalText';
import type { Decisions } from './useDecisions';

const PUNCH_APPEARANCE = { icon: Flag, tone: 'warning' } as const;

interface ApprovalCardProps {
  item: ApprovalItem;
  decisions: Decisions;
}

export function ApprovalCard({
  item,
  decisions,
}: ApprovalCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTitle, getSummary } = useApprovalText();
  const age = useClockValue(now => formatAge(now - getArrivalTime(item), t));
  const authorName = getAuthorName(item);

  function openDetail(): void {
    if (item.kind === 'punch') {
      navigation.navigate('PunchDetail', { punchId: item.id });
    } else {
      navigation.navigate('RequestDetail', { requestId: item.id });
    }
  }

  return (
    <Card>
      <Touchable onPress={openDetail} style={styles.content}>
        <ListRow
          padding="none"
          leading={<Avatar name={item.userName} />}
          title={item.userName}
          subtitle={
            authorName
              ? `${age}\n${t('punch.byActor', { name: authorName })}`
              : age
          }
          trailing={
            <StatusChip
              {...(item.kind === 'punch'
                ? PUNCH_APPEARANCE
                : getRequestAppearance(item))}
              label={getTitle(item)}
            />
          }
        />
        {item.kind === 'punch' ? (
          <PunchEvidence punch={item} />
        ) : (
          <>
            <View>
              <Text variant="heading">{getSummary(item)}</Text>
              {item.reason ? (
                <Text color="muted" numberOfLines={3}>
                  {item.reason}
                </Text>
              ) : null}
            </View>
            <RequestImpact request={item} />
          </>
        )}
      </Touchable>
      <DecisionButtons item={item} decisions={decisions} isCompact />
    </Card>
  );
}

/** Returns who filed or punched for the item's user, or null if they did so themselves. */
function getAuthorName(item: ApprovalItem): string | null {
  if (item.kind === 'punch') {
    return item.proxy ? item.actorName : null;
  }
  return item.filedBy === item.userId ? null : item.filedByName;
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
