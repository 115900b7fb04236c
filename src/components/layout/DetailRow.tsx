import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';
import { Text } from '../display/Text';

interface DetailRowProps {
  label: string;
  /** Text, or a non-interactive element such as a `StatusChip`. */
  value: string | ReactElement;
  tone?: Tone;
}

export function DetailRow({
  label,
  value,
  tone,
}: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text color="muted" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {typeof value === 'string' ? (
          <Text variant="bodyStrong" color={tone} align="right">
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1, alignItems: 'flex-end' },
});
