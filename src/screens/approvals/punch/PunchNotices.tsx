import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import ScanFace from 'lucide-react-native/icons/scan-face';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Punch } from '../../../api/generated/types.gen';
import { IconCircle } from '../../../components/display/IconCircle';
import { Banner } from '../../../components/feedback/Banner';
import { CardGroup } from '../../../components/layout/CardGroup';
import { ListRow } from '../../../components/layout/ListRow';
import { getFlagLabel, getRefusalTitle } from '../../../domain/punchMessages';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';

/** Why a punch was refused or flagged, and how it was reviewed. */
export function PunchNotices({ punch }: { punch: Punch }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const isRejected = punch.outcome === 'rejected';

  return (
    <>
      {isRejected && punch.reviewedAt === null && (
        <Banner
          tone="danger"
          message={getRefusalTitle(punch.reason ?? '', t)}
        />
      )}
      {punch.flags.map(flag => (
        <FlagBanner key={flag} flag={flag} punch={punch} />
      ))}
      {punch.reviewedAt !== null && (
        <CardGroup>
          <ListRow
            leading={
              isRejected ? (
                <IconCircle icon={X} tone="danger" />
              ) : (
                <IconCircle icon={Check} tone="success" />
              )
            }
            title={t(
              isRejected
                ? 'approvals.punch.rejectedBy'
                : 'approvals.punch.acceptedBy',
              { name: punch.reviewedByName },
            )}
            subtitle={formatDateTime(punch.reviewedAt)}
          />
          {punch.reviewComment !== null && (
            <ListRow
              title={t('requests.quote', { text: punch.reviewComment })}
            />
          )}
        </CardGroup>
      )}
    </>
  );
}

function FlagBanner({
  flag,
  punch,
}: {
  flag: string;
  punch: Punch;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isOwn = punch.userId === useProfile().user.id;
  const isInReview = punch.outcome === 'flagged';

  if (
    flag === 'low_face_score' &&
    punch.faceScore !== null &&
    isInReview &&
    !isOwn
  ) {
    // Rounding up could show the passing score of 0.80 on a punch that missed it.
    const score = formatNumber(Math.floor(punch.faceScore * 100) / 100);
    return (
      <Banner
        tone="warning"
        icon={ScanFace}
        message={t('approvals.punch.weakMatch', {
          score,
          name: punch.userName,
        })}
      />
    );
  }
  return (
    <Banner
      tone={isInReview ? 'warning' : 'neutral'}
      icon={Flag}
      message={getFlagLabel(flag, t)}
    />
  );
}
