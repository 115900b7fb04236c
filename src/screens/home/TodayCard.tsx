import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DaySummary } from '../../api/generated/types.gen';
import { PUNCH_STATE_TONES } from '../../components/attendance/statusTones';
import { TimezoneNote } from '../../components/attendance/TimezoneNote';
import { StatRow } from '../../components/display/StatRow';
import { StatusChip } from '../../components/display/StatusChip';
import { Card } from '../../components/layout/Card';
import type { LiveDay } from '../../domain/liveDay';
import { listWindows, type Schedule } from '../../domain/schedule';
import { useFormatter } from '../../hooks/useFormatter';
import { HoursGauge } from './HoursGauge';
import { TodayCaption } from './TodayCaption';

interface TodayCardProps {
  liveDay: LiveDay;
  schedule: Schedule;
  /** The server's summary, if it is of `liveDay`'s date. */
  summary: DaySummary | undefined;
}

export function TodayCard({
  liveDay,
  schedule,
  summary,
}: TodayCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { punchState, firstIn, lastOut } = liveDay;
  const windows = listWindows(schedule, liveDay.date);

  return (
    <Card>
      <HoursGauge
        pairs={liveDay.pairs}
        windows={windows}
        chip={
          <StatusChip
            tone={PUNCH_STATE_TONES[punchState]}
            label={t(`home.punchState.${punchState}`)}
          />
        }
        caption={
          <TodayCaption
            hasStarted={punchState !== 'not_started'}
            summary={summary}
            windows={windows}
          />
        }
      />
      <StatRow
        stats={[
          { label: t('home.firstIn'), value: formatTime(firstIn) },
          { label: t('home.lastOut'), value: formatTime(lastOut) },
        ]}
      />
      <TimezoneNote />
    </Card>
  );
}
