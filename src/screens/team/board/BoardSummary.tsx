import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BoardMember, DayStatus } from '../../../api/generated/types.gen';
import { DAY_STATUS_TONES } from '../../../components/attendance/statusTones';
import { StatRow } from '../../../components/display/StatRow';
import { Text } from '../../../components/display/Text';
import { Card } from '../../../components/layout/Card';
import { useTheme } from '../../../theme/ThemeProvider';
import { radii, spacing } from '../../../theme/tokens';
import { countOnSite, countStatus } from './boardSections';
import { ConnectionChip } from './ConnectionChip';

const STATUSES: DayStatus[] = [
  'present',
  'late',
  'absent',
  'on_leave',
  'checked_out',
];
const BAR_HEIGHT = 10;

interface BoardSummaryProps {
  members: readonly BoardMember[];
  selectedStatus: DayStatus | null;
  onSelectStatus: (status: DayStatus | null) => void;
}

/** The team's counts. Pressing one filters the board by its status, and pressing it again clears that. */
export function BoardSummary({
  members,
  selectedStatus,
  onSelectStatus,
}: BoardSummaryProps): ReactElement {
  const { t } = useTranslation();
  const stats = STATUSES.map(status => ({
    label:
      status === 'checked_out'
        ? t('team.outCount')
        : t(`timesheet.status.${status}`),
    value: String(countStatus(members, status)),
    tone: DAY_STATUS_TONES[status],
    isSelected: status === selectedStatus,
    onPress: () => onSelectStatus(status === selectedStatus ? null : status),
  }));

  return (
    <Card>
      <View style={styles.headline}>
        <Text color="muted" style={styles.onSite}>
          <Trans
            i18nKey="team.onSiteHeadline"
            values={countOnSite(members)}
            components={{ figure: <Text variant="title" /> }}
          />
        </Text>
        <ConnectionChip />
      </View>
      <StatusDistribution members={members} />
      <StatRow stats={stats} />
    </Card>
  );
}

function StatusDistribution({
  members,
}: {
  members: readonly BoardMember[];
}): ReactElement {
  const { colors, tones } = useTheme();
  const segments = [...STATUSES, null].map(status => ({
    flexGrow: countStatus(members, status),
    backgroundColor: status
      ? tones[DAY_STATUS_TONES[status]].fill
      : colors.border,
  }));

  return (
    <View aria-hidden style={styles.bar}>
      {segments
        .filter(segment => segment.flexGrow > 0)
        .map(segment => (
          <View
            key={segment.backgroundColor}
            style={[styles.segment, segment]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The line must be as tall as the figure nested in it.
  onSite: { flex: 1, lineHeight: 32 },
  bar: { flexDirection: 'row', gap: 3, height: BAR_HEIGHT },
  segment: { minWidth: BAR_HEIGHT, borderRadius: radii.pill },
});
