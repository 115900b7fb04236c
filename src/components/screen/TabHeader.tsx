import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { Text } from '../display/Text';
import { BackButton } from './BackButton';
import { useIsTabScreen } from './useIsTabScreen';

interface TabHeaderProps {
  title: string;
  actions?: ReactNode;
}

/** A large title with actions. It has a back button when its screen is pushed on the stack. */
export function TabHeader({ title, actions }: TabHeaderProps): ReactElement {
  const isTabScreen = useIsTabScreen();

  return (
    <View style={styles.header}>
      {!isTabScreen && <BackButton />}
      <Text
        role="heading"
        variant="title"
        shouldShrinkToFit
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.compactControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
