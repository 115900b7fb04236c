import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';
import { type PressHandler, Touchable } from '../controls/Touchable';
import { Divider } from '../layout/Divider';
import { Text } from './Text';

// A cell's highlight extends this far beyond the row, into the card's padding.
const HIGHLIGHT_OUTSET = 6;

export interface Stat {
  label: string;
  value: string;
  tone?: Tone;
  /** Makes the figure a toggle whose state is `isSelected`. */
  onPress?: PressHandler;
  isSelected?: boolean;
}

export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map((stat, index) => (
        <Fragment key={stat.label}>
          {index > 0 && (
            <View
              style={[
                styles.divider,
                (stat.isSelected || stats[index - 1]?.isSelected) &&
                  styles.hidden,
              ]}
            >
              <Divider orientation="vertical" />
            </View>
          )}
          <StatCell {...stat} />
        </Fragment>
      ))}
    </View>
  );
}

function StatCell({
  label,
  value,
  tone,
  onPress,
  isSelected = false,
}: Stat): ReactElement {
  const { tint } = useTheme().tones[tone ?? 'neutral'];
  const isSingleWord = !label.includes(' ');

  const content = (
    <>
      <Text variant="heading" color={tone} align="center" shouldShrinkToFit>
        {value}
      </Text>
      <Text
        variant="caption"
        color="muted"
        align="center"
        shouldShrinkToFit={isSingleWord}
      >
        {label}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible
        role="group"
        aria-label={`${label}: ${value}`}
        style={styles.cell}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.cell, isSelected && { backgroundColor: tint }]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -HIGHLIGHT_OUTSET },
  divider: { flexDirection: 'row' },
  hidden: { opacity: 0 },
  cell: {
    flex: 1,
    marginVertical: -HIGHLIGHT_OUTSET,
    paddingVertical: HIGHLIGHT_OUTSET,
    borderRadius: radii.input,
  },
});
