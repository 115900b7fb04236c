import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Punch } from '../../api/generated/types.gen';
import { joinDetails } from '../../domain/formatter';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectPendingPunches } from '../../store/punchQueueSlice';
import { StatusChip } from '../display/StatusChip';
import { Text } from '../display/Text';
import { Card } from '../layout/Card';
import { CardGroup } from '../layout/CardGroup';
import { ListRow } from '../layout/ListRow';
import { PunchRow } from './PunchRow';
import { PunchThumbnail } from './PunchThumbnail';

interface DayPunchesProps {
  userId: string;
  workDate: string;
  punches: readonly Punch[];
}

/** One user's punches of a day, latest first, with those that still wait on this phone on top. */
export function DayPunches({
  userId,
  workDate,
  punches,
}: DayPunchesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  const pendingPunches = useAppSelector(selectPendingPunches).filter(
    punch =>
      punch.userId === userId &&
      punch.workDate === workDate &&
      !punches.some(({ id }) => id === punch.id),
  );

  if (punches.length + pendingPunches.length === 0) {
    return (
      <Card>
        <Text color="muted" align="center">
          {t('timesheet.noPunches')}
        </Text>
      </Card>
    );
  }
  return (
    <CardGroup>
      {sortLatestFirst(pendingPunches).map(punch => (
        <ListRow
          key={punch.id}
          leading={<PunchThumbnail punch={punch} />}
          title={joinDetails(
            t(`punch.type.${punch.type}`),
            formatTime(punch.at),
          )}
          subtitle={punch.siteName}
          trailing={<StatusChip tone="warning" label={t('sync.pending')} />}
          onPress={() => navigation.navigate('Sync')}
        />
      ))}
      {sortLatestFirst(punches).map(punch => (
        <PunchRow key={punch.id} punch={punch} />
      ))}
    </CardGroup>
  );
}

function sortLatestFirst<Item extends { at: string }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort(
    (first, second) => Date.parse(second.at) - Date.parse(first.at),
  );
}
