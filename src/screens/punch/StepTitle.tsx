import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/display/Text';
import { spacing } from '../../theme/tokens';

export function StepTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="title" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});
