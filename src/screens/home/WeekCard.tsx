import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Bar, BarChart } from '../../components/display/BarChart';
import { Text } from '../../components/display/Text';
import { CardSkeleton } from '../../components/feedback/CardSkeleton';
import { Card } from '../../components/layout/Card';
import { countLiveMinutes, type LiveDay } from '../../domain/liveDay';
import { getPeriod } from '../../domain/time';
import { useClockValue } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useListDaysQuery } from '../../store/endpoints/attendance';
import { countShiftMinutes } from './shiftMinutes';

export function WeekCard({
  liveDay,
}: {
  liveDay: LiveDay;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatter();
  const { currentData: days, error } = useListDaysQuery(
    getPeriod(liveDay.date, 'isoWeek'),
  );
  const liveMinutes = useClockValue(now =>
    countLiveMinutes(liveDay.pairs, now),
  );

  if (!days) {
    return error ? null : <CardSkeleton />;
  }
  const bars = days.map((day): Bar => ({
    label: formatDate(day.date, 'weekday'),
    value: day.date === liveDay.date ? liveMinutes : day.workedMinutes,
    tone: day.status === 'late' ? 'warning' : 'success',
  }));

  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="bodyStrong">
          {t('home.thisWeek')}
        </Text>
        <Text variant="bodyStrong">
          {formatDuration(bars.reduce((total, bar) => total + bar.value, 0))}
        </Text>
      </View>
      <BarChart
        bars={bars}
        fullValue={Math.max(...days.map(day => countShiftMinutes(day.windows)))}
        accessibilityLabel={bars
          .map(bar => `${bar.label} ${formatDuration(bar.value)}`)
          .join(', ')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
});
