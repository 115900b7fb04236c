import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

export interface ListRowContentProps {
  title: string;
  /** A string, or strings and nested `Text` elements. */
  subtitle?: ReactNode;
  /** A plain leading icon. Use `leading` for an avatar, a photo or an `IconCircle`. */
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Colours `title` and `icon`. */
  tone?: Tone;
  /** Muted text at the end, such as the current value of a setting. */
  value?: string;
  /** Non-interactive content at the end. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

export function ListRowContent({
  title,
  subtitle,
  icon,
  leading,
  tone,
  value,
  trailing,
  hasChevron,
}: ListRowContentProps): ReactElement {
  return (
    <>
      {icon && <Icon icon={icon} color={tone ?? 'muted'} />}
      {leading}
      <View style={styles.text}>
        <Text variant={subtitle || tone ? 'bodyStrong' : 'body'} color={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="muted" align="right" style={styles.trailing}>
          {value}
        </Text>
      ) : null}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  trailing: { maxWidth: 140 },
});
