import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Text } from '../display/Text';

/** What to do in this step of a flow, centred under its picture. */
export function Instruction({
  title,
  body,
}: {
  title: string;
  body: string;
}): ReactElement {
  return (
    <View aria-live="polite" style={styles.instruction}>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {body}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  instruction: { alignSelf: 'stretch', gap: spacing.xs, padding: spacing.xs },
});
