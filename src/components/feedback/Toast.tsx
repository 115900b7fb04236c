import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Circle } from '../display/Circle';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { TONE_ICONS } from './toneIcons';

// Clears the tab bar with its Punch button, and a footer with one button.
const BOTTOM_OFFSET = 108;
const SLIDE_DISTANCE = 16;

export interface ToastProps {
  message: string;
  tone: Tone;
}

export function Toast({ message, tone }: ToastProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  useAnnouncement(message);
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  const toast = (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View role="status" style={[styles.toast, slideStyle]}>
        <Circle size={28} color={tones[tone].fill}>
          <Icon icon={TONE_ICONS[tone]} size={18} color="onPrimary" />
        </Circle>
        <Text variant="bodyStrong" color="inverse" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );

  // iOS presents modal screens above the root view, where they would cover the toast.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  ) : (
    toast
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
}));
