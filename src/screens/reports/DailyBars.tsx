import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DAY_STATUS_TONES } from '../../components/attendance/statusTones';
import { type Bar, BarChart } from '../../components/display/BarChart';
import { useFormatter } from '../../hooks/useFormatter';
import type { LoadedReportPage } from '../../store/endpoints/reports';
import { isMonthEvident } from './filters/reportRange';
import { useRangeLabel } from './filters/useRangeLabel';

const MAX_SEGMENT_BAR_COUNT = 62;

/** A bar per day: of hours, or of records where nobody worked. A long range scrolls back from its end. */
export function DailyBars({ page }: { page: LoadedReportPage }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const scrollViewRef = useRef<ScrollView>(null);
  const { filter, totals, dateTotals } = page;
  const dates = useRangeLabel(filter);
  const hasHours = totals.workedMinutes > 0;
  const dateStyle = isMonthEvident(filter) ? 'day' : 'dayMonth';
  const recordTone = filter.status
    ? DAY_STATUS_TONES[filter.status]
    : 'neutral';
  const bars = dateTotals.map<Bar>(({ date, workedMinutes, rowCount }) => ({
    label: formatDate(date, dateStyle),
    value: hasHours ? workedMinutes : rowCount,
    tone: hasHours ? 'success' : recordTone,
  }));
  const fullValue = Math.max(...bars.map(bar => bar.value));

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollToEnd({ animated: false })
      }
      alwaysBounceHorizontal={false}
      contentContainerStyle={styles.content}
    >
      {splitIntoSegments(bars).map((segment, index) => (
        <View key={index} style={styles.segment}>
          <BarChart
            bars={segment}
            fullValue={fullValue}
            height={56}
            accessibilityLabel={
              hasHours
                ? t('reports.totals.hoursChart', { dates })
                : t('reports.totals.recordsChart', { dates })
            }
          />
        </View>
      ))}
    </ScrollView>
  );
}

/** Segments have about equal lengths, so that their bars have about equal widths. */
function splitIntoSegments(bars: Bar[]): Bar[][] {
  const segmentCount = Math.ceil(bars.length / MAX_SEGMENT_BAR_COUNT);
  const segmentLength = Math.ceil(bars.length / segmentCount);
  return Array.from({ length: segmentCount }, (_, index) =>
    bars.slice(index * segmentLength, (index + 1) * segmentLength),
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  segment: { flexGrow: 1, width: 280 },
});
