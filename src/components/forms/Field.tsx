import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { IconCaption } from '../display/IconCaption';
import { Text } from '../display/Text';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the control while there is no `error`. */
  hint?: string;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="muted" style={styles.inset}>
        {label}
      </Text>
      {children}
      {error ? (
        <View accessible role="alert" style={styles.inset}>
          <IconCaption icon={CircleAlert} tone="danger">
            {error}
          </IconCaption>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted" style={styles.inset}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingTop: 6 },
  inset: { paddingHorizontal: spacing.xs },
});
