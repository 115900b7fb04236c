import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import {
  PUNCH_BUTTON_OUTER_SIZE,
  PunchButton,
  type PunchButtonProps,
} from './PunchButton';
import { TabBarBackground } from './TabBarBackground';
import { TabBarItem } from './TabBarItem';

type TabRoute = BottomTabBarProps['state']['routes'][number];

interface TabBarProps extends BottomTabBarProps {
  punchType: PunchButtonProps['punchType'];
  onPunchPress: () => void;
}

/** Reads `title`, `tabBarIcon` and a numeric `tabBarBadge` from each route's options. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  punchType,
  onPunchPress,
}: TabBarProps): ReactElement {
  function selectTab(route: TabRoute, isFocused: boolean): void {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isFocused && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  const tabs = state.routes.map((route, index) => {
    const options = descriptors[route.key]?.options;
    const isFocused = index === state.index;
    return (
      <TabBarItem
        key={route.key}
        label={options?.title ?? route.name}
        renderIcon={options?.tabBarIcon}
        badgeCount={Number(options?.tabBarBadge ?? 0)}
        isFocused={isFocused}
        onPress={() => selectTab(route, isFocused)}
      />
    );
  });
  const middleIndex = Math.ceil(tabs.length / 2);

  return (
    <View style={styles.container}>
      <View style={{ paddingBottom: Math.max(insets.bottom, spacing.sm) }}>
        <TabBarBackground />
        <View role="tablist" style={styles.tabs}>
          {tabs.slice(0, middleIndex)}
          <View style={styles.notch} />
          {tabs.slice(middleIndex)}
        </View>
      </View>
      <View style={styles.punchButton}>
        <PunchButton punchType={punchType} onPress={onPunchPress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android can drop touches outside a parent's bounds. So the container overlaps the screen far
  // enough to enclose the Punch button, and passes other touches in that strip through.
  container: {
    marginTop: -sizes.punchButtonOverhang,
    paddingTop: sizes.punchButtonOverhang,
    pointerEvents: 'box-none',
  },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  notch: { width: '25%', maxWidth: PUNCH_BUTTON_OUTER_SIZE + spacing.md },
  punchButton: { position: 'absolute', top: 0, alignSelf: 'center' },
});
