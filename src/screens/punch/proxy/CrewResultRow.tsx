import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/display/Avatar';
import { StatusChip } from '../../../components/display/StatusChip';
import { ListRow } from '../../../components/layout/ListRow';
import { joinDetails } from '../../../domain/formatter';
import type { QueuedPunch } from '../../../domain/queuedPunch';
import { useFormatter } from '../../../hooks/useFormatter';

/** A member's punch that is pending or sent. */
export function CrewResultRow({ punch }: { punch: QueuedPunch }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { delivery } = punch;
  const isAccepted = delivery.status === 'sent' && delivery.flags.length === 0;
  const sentLabel = isAccepted
    ? t('punch.outcome.accepted')
    : t('punch.outcome.flagged');
  return (
    <ListRow
      leading={<Avatar name={punch.userName} />}
      title={punch.userName}
      subtitle={joinDetails(
        t(`punch.type.${punch.type}`),
        formatTime(punch.at),
      )}
      trailing={
        <StatusChip
          tone={isAccepted ? 'success' : 'warning'}
          label={delivery.status === 'sent' ? sentLabel : t('sync.pending')}
        />
      }
    />
  );
}
