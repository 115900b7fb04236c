import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Text } from '../display/Text';

interface SectionHeaderProps {
  title: string;
  /** Muted text at the end, such as a total. */
  detail?: string;
  action?: ReactNode;
  /** Sets the title in the main text style. This is the default when there is a `detail`. */
  isProminent?: boolean;
}

export function SectionHeader({
  title,
  detail,
  action,
  isProminent = detail !== undefined,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={isProminent ? 'bodyStrong' : 'captionStrong'}
        color={isProminent ? 'default' : 'muted'}
        style={styles.title}
      >
        {title}
      </Text>
      {detail ? (
        <Text
          variant="caption"
          color="muted"
          align="right"
          style={styles.detail}
        >
          {detail}
        </Text>
      ) : null}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins move the header closer to its own section than to the previous one.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  detail: { maxWidth: '50%' },
});
