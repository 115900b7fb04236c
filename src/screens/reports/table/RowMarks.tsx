import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportRow } from '../../../api/generated/types.gen';
import { IconCaption } from '../../../components/display/IconCaption';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme/tokens';

/** What a row's hours leave out, or may still change. */
export function RowMarks({ row }: { row: ReportRow }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();

  return (
    <View style={styles.marks}>
      {row.hasMissedOut && (
        <IconCaption icon={CircleAlert} tone="danger">
          {t('timesheet.missedOut')}
        </IconCaption>
      )}
      {row.flaggedPunchCount > 0 && (
        <IconCaption icon={Flag} tone="warning">
          {t('punch.outcome.flagged')}
        </IconCaption>
      )}
      {row.overtimeMinutes > 0 && (
        <IconCaption icon={Timer}>
          {t('timesheet.overtimeDuration', {
            duration: formatDuration(row.overtimeMinutes),
          })}
        </IconCaption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
