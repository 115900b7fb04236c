import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

// Trailing content that would leave the title less width than this wraps below it.
const MIN_TEXT_WIDTH = 96;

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
  const { fontScale } = useWindowDimensions();

  return (
    <>
      {icon && <Icon icon={icon} color={tone ?? 'muted'} />}
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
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
          <Text color="muted" style={styles.trailing}>
            {value}
          </Text>
        ) : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {hasChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  trailing: { maxWidth: '100%' },
});
