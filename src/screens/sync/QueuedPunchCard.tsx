import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PunchThumbnail } from '../../components/attendance/PunchThumbnail';
import { Button } from '../../components/controls/Button';
import { LinkButton } from '../../components/controls/LinkButton';
import type { PressHandler } from '../../components/controls/Touchable';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { joinDetails } from '../../domain/formatter';
import { getRefusalTitle } from '../../domain/punchMessages';
import type { QueuedPunch } from '../../domain/queuedPunch';
import { useFormatter } from '../../hooks/useFormatter';

interface QueuedPunchCardProps {
  punch: QueuedPunch;
  onRetry: PressHandler;
  onDismiss: PressHandler;
}

export function QueuedPunchCard({
  punch,
  onRetry,
  onDismiss,
}: QueuedPunchCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const { delivery } = punch;
  const member =
    punch.userId === punch.actorId
      ? undefined
      : { id: punch.userId, displayName: punch.userName };

  return (
    <Card>
      <ListRow
        padding="none"
        leading={<PunchThumbnail punch={punch} />}
        title={joinDetails(
          t(`punch.type.${punch.type}`),
          formatDateTime(punch.at),
        )}
        subtitle={joinDetails(member?.displayName, punch.siteName)}
        action={
          delivery.status === 'rejected' && (
            <LinkButton
              tone="neutral"
              label={t('sync.dismiss')}
              onPress={onDismiss}
            />
          )
        }
      />
      {delivery.status === 'rejected' && (
        <>
          <Banner
            tone="danger"
            message={getRefusalTitle(delivery.code, t)}
            action={
              delivery.isStored
                ? undefined
                : { label: t('common.retry'), onPress: onRetry }
            }
          />
          <Button
            isCompact
            label={t('requests.correction.title')}
            onPress={() =>
              navigation.navigate('Correction', {
                date: punch.workDate,
                member,
              })
            }
          />
        </>
      )}
    </Card>
  );
}
