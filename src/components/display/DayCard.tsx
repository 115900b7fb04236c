import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Divider } from '../layout/Divider';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { Text } from './Text';

interface DayCardProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'trailing' | 'action' | 'onPress' | 'aria-label'
> {
  dayOfMonth: string;
  weekday: string;
  /** The colour of the bar on the left edge. */
  tone: Tone;
}

export function DayCard({
  dayOfMonth,
  weekday,
  tone,
  ...rowProps
}: DayCardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();

  const dateColumn = (
    <View style={styles.dateColumn}>
      <View style={styles.date}>
        <Text variant="figure">{dayOfMonth}</Text>
        <Text variant="caption" color="muted">
          {weekday}
        </Text>
      </View>
      <Divider orientation="vertical" />
    </View>
  );

  return (
    <View style={styles.card}>
      <ListRow {...rowProps} leading={dateColumn} hasChevron={false} />
      <View style={[styles.bar, { backgroundColor: tones[tone].fill }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
  dateColumn: { flexDirection: 'row', marginLeft: -10 },
  date: {
    minWidth: 62,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
  },
}));
