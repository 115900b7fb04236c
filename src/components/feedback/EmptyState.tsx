import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from '../controls/Button';
import type { LabelledAction } from '../controls/Touchable';
import { HeroMessage, type HeroMessageProps } from './HeroMessage';

interface EmptyStateProps extends HeroMessageProps {
  action?: LabelledAction;
}

/** The layout of empty, blocked and error states: a message centred in the available height. */
export function EmptyState({
  action,
  ...messageProps
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <HeroMessage {...messageProps} />
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.md,
  },
  action: {
    minWidth: 180,
    maxWidth: '100%',
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
});
