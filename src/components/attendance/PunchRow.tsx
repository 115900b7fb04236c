import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Punch } from '../../api/generated/types.gen';
import { joinDetails } from '../../domain/formatter';
import { getRefusalTitle } from '../../domain/punchMessages';
import { useFormatter } from '../../hooks/useFormatter';
import { StatusChip } from '../display/StatusChip';
import { ListRow } from '../layout/ListRow';
import { PunchThumbnail } from './PunchThumbnail';

/** A stored punch, which opens its detail. */
export function PunchRow({ punch }: { punch: Punch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  const isRejected = punch.outcome === 'rejected';

  return (
    <ListRow
      leading={<PunchThumbnail punch={punch} />}
      title={joinDetails(t(`punch.type.${punch.type}`), formatTime(punch.at))}
      subtitle={joinDetails(
        isRejected && punch.reason
          ? getRefusalTitle(punch.reason, t)
          : punch.siteName,
        punch.proxy && t('punch.byActor', { name: punch.actorName }),
      )}
      trailing={
        punch.outcome === 'accepted' ? undefined : (
          <StatusChip
            tone={isRejected ? 'danger' : 'warning'}
            label={t(`punch.outcome.${punch.outcome}`)}
          />
        )
      }
      onPress={() => navigation.navigate('PunchDetail', { punchId: punch.id })}
    />
  );
}
