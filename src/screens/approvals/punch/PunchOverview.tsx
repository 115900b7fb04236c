import { radii, spacing } from '../../../theme/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Punch, PunchOutcome } from '../../../api/generated/types.gen';
import { PunchPhoto } from '../../../components/attendance/PunchPhoto';
import { Avatar } from '../../../components/display/Avatar';
import { StatusChip } from '../../../components/display/StatusChip';
import { CardGroup } from '../../../components/layout/CardGroup';
import { DetailRow } from '../../../components/layout/DetailRow';
import { ListRow } from '../../../components/layout/ListRow';
import { joinDetails } from '../../../domain/formatter';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Tone } from '../../../theme/palettes';
import { PunchNotices } from './PunchNotices';
import { usePunchFacts } from './usePunchFacts';

const PHOTO_HEIGHT = 244;
const OUTCOME_TONES: Record<PunchOutcome, Tone> = {
  accepted: 'success',
  flagged: 'warning',
  rejected: 'danger',
};

export function PunchOverview({ punch }: { punch: Punch }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { location, phoneTime, receivedTime } = usePunchFacts(punch);

  return (
    <>
      {punch.photoPath !== null && (
        <CardGroup style={styles.photoFrame}>
          <PunchPhoto
            source={{ photoPath: punch.photoPath }}
            style={styles.photo}
          />
        </CardGroup>
      )}
      <ListRow
        padding="none"
        leading={<Avatar name={punch.userName} />}
        title={punch.userName}
        subtitle={joinDetails(
          t(`punch.type.${punch.type}`),
          formatDateTime(punch.at),
        )}
        trailing={
          <StatusChip
            tone={OUTCOME_TONES[punch.outcome]}
            label={t(`punch.outcome.${punch.outcome}`)}
          />
        }
      />
      <PunchNotices punch={punch} />
      <CardGroup>
        <DetailRow label={t('punch.result.site')} value={punch.siteName} />
        <DetailRow label={t('punch.result.location')} value={location} />
        <DetailRow label={t('approvals.punch.phoneTime')} value={phoneTime} />
        <DetailRow label={t('approvals.punch.received')} value={receivedTime} />
        {punch.proxy && (
          <DetailRow
            label={t('approvals.punch.actor')}
            value={punch.actorName}
          />
        )}
        {punch.deviceModel !== '' && (
          <DetailRow
            label={t('approvals.punch.phone')}
            value={punch.deviceModel}
          />
        )}
        <DetailRow
          label={t('punch.result.project')}
          value={punch.projectName}
        />
        <DetailRow
          label={t('approvals.punch.method')}
          value={t(`punch.method.${punch.method}`)}
        />
      </CardGroup>
    </>
  );
}

const styles = StyleSheet.create({
  photoFrame: { alignItems: 'center', padding: spacing.md },
  // A portrait frame, because cropping would hide the face or the site behind it.
  photo: {
    height: PHOTO_HEIGHT,
    aspectRatio: 3 / 4,
    borderRadius: radii.input,
  },
});
