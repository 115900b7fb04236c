import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportRow } from '../../../api/generated/types.gen';
import { describeDayStatus } from '../../../components/attendance/DayStatusChip';
import { Touchable } from '../../../components/controls/Touchable';
import { Text } from '../../../components/display/Text';
import type { DateStyle } from '../../../domain/formatter';
import { useFormatter } from '../../../hooks/useFormatter';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/tokens';
import { RowMarks } from './RowMarks';
import { TableColumns } from './TableColumns';

interface TableRowProps {
  row: ReportRow;
  dateStyle: DateStyle;
}

export function TableRow({ row, dateStyle }: TableRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate, formatDuration, formatTime } = useFormatter();
  const status = describeDayStatus(row, t);
  const isOnShift = row.openPairStartedAt !== null;
  // Only closed pairs count, so a first shift in progress has no hours yet.
  const hours =
    isOnShift && row.workedMinutes === 0
      ? '—'
      : formatDuration(row.workedMinutes);
  const member = { id: row.userId, displayName: row.displayName };

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('DayDetail', { date: row.date, member })
      }
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <TableColumns
        person={
          <>
            <Text variant="label">{row.displayName}</Text>
            <Text variant="caption" color="muted">
              {`${formatDate(row.date, dateStyle)} · `}
              <Text variant="captionStrong" color={status.tone}>
                {status.label}
              </Text>
            </Text>
          </>
        }
        firstIn={
          <Text variant="caption" align="right">
            {formatTime(row.firstIn)}
          </Text>
        }
        lastOut={
          <Text variant="caption" align="right">
            {isOnShift ? t('timesheet.now') : formatTime(row.lastOut)}
          </Text>
        }
        hours={
          <Text
            variant="label"
            color={row.workedMinutes > 0 ? 'default' : 'muted'}
            align="right"
          >
            {hours}
          </Text>
        }
      />
      <RowMarks row={row} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pressed: { backgroundColor: colors.surfaceRaised },
}));
