import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconCaption } from '../../components/display/IconCaption';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { useFormatter } from '../../hooks/useFormatter';
import { usePreviewLeaveQuery } from '../../store/endpoints/requests';
import { spacing } from '../../theme/tokens';
import type { MemberReference } from '../../types/navigation';
import { AllowanceImpacts } from '../requests/AllowanceImpacts';
import type { LeaveValues } from './leaveSchema';

interface LeavePreviewCardProps {
  values: LeaveValues;
  member: MemberReference | undefined;
}

/** The days that the form's period would use, as the server counts them. */
export function LeavePreviewCard({
  values: { type, start, end, halfDay },
  member,
}: LeavePreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { currentData: preview, error } = usePreviewLeaveQuery({
    type,
    start,
    end,
    halfDay,
    userId: member?.id,
  });

  if (!preview) {
    return (
      <Card>
        <Text color="muted">
          {t(error ? 'leave.preview.unavailable' : 'leave.preview.loading')}
        </Text>
      </Card>
    );
  }
  return (
    <Card aria-live="polite" style={styles.card}>
      <Text variant="bodyStrong">
        {preview.dayCount > 0
          ? t('leave.preview.dayCount', {
              count: preview.dayCount,
              days: formatNumber(preview.dayCount),
            })
          : t('leave.preview.noWorkingDays')}
      </Text>
      {preview.overlapsApprovedLeave ? (
        <IconCaption icon={TriangleAlert} tone="danger">
          {t('leave.preview.overlap')}
        </IconCaption>
      ) : (
        <AllowanceImpacts impacts={preview.allowanceImpacts} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
