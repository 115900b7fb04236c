import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { Text } from '../display/Text';
import { BackButton } from './BackButton';

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  action?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  leading = <BackButton />,
  action,
}: StackHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.slot}>{leading}</View>
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="muted" align="center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.slot}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.compactControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  slot: { minWidth: sizes.compactControl },
  title: { flex: 1 },
});
