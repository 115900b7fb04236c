import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import {
  appendBadgeCount,
  CountBadge,
} from '../../components/display/CountBadge';
import { Text } from '../../components/display/Text';
import { getForegroundColor } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { FIXED_SIZE_MAX_FONT_SCALE } from '../../theme/typography';

const ICON_SIZE = 24;
// iOS has no accessibility trait for the tab role, so VoiceOver would not announce a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabBarItemProps {
  label: string;
  renderIcon: BottomTabNavigationOptions['tabBarIcon'];
  badgeCount: number;
  isFocused: boolean;
  onPress: () => void;
}

export function TabBarItem({
  label,
  renderIcon,
  badgeCount,
  isFocused,
  onPress,
}: TabBarItemProps): ReactElement {
  const theme = useTheme();
  const color = isFocused ? 'success' : 'muted';

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={appendBadgeCount(label, badgeCount)}
      aria-selected={isFocused}
      onPress={onPress}
      style={styles.item}
    >
      <View aria-hidden>
        {renderIcon?.({
          focused: isFocused,
          color: getForegroundColor(theme, color),
          size: ICON_SIZE,
        })}
      </View>
      <Text
        variant={isFocused ? 'smallStrong' : 'small'}
        color={color}
        maxFontSizeMultiplier={FIXED_SIZE_MAX_FONT_SCALE}
        shouldShrinkToFit
      >
        {label}
      </Text>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: 11 },
  badge: { position: 'absolute', top: 6, left: '55%' },
});
