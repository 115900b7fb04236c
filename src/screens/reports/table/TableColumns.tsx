import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE } from '../../../theme/typography';

const MIN_PERSON_WIDTH = 110;
const TIME_WIDTH = 52;
const HOURS_WIDTH = 72;

type TableColumnsProps = Record<
  'person' | 'firstIn' | 'lastOut' | 'hours',
  ReactNode
>;

/** Aligns headings and rows. With large text, the figures wrap below the person. */
export function TableColumns({
  person,
  firstIn,
  lastOut,
  hours,
}: TableColumnsProps): ReactElement {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const timeStyle = [styles.figure, { width: TIME_WIDTH * scale }];

  return (
    <View style={styles.row}>
      <View style={[styles.person, { flexBasis: MIN_PERSON_WIDTH * scale }]}>
        {person}
      </View>
      <View style={styles.figures}>
        <View style={timeStyle}>{firstIn}</View>
        <View style={timeStyle}>{lastOut}</View>
        <View style={[styles.figure, { width: HOURS_WIDTH * scale }]}>
          {hours}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  person: { flexGrow: 1, flexShrink: 1 },
  figures: { flexDirection: 'row', alignItems: 'center' },
  figure: { flexShrink: 1 },
});
