import { useState } from 'react';
import {
  Platform,
  RefreshControl,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { HEADER_GAP, type ScreenFrameProps } from './ScreenFrame';
import { useBottomPadding } from './useBottomPadding';

export interface ScrollingScreenProps extends Omit<
  ScreenFrameProps,
  'children'
> {
  /** Enables pull to refresh. The indicator stays until the returned promise settles. */
  onRefresh?: () => unknown;
}

interface ScrollProps extends Pick<
  ScrollViewProps,
  'keyboardDismissMode' | 'keyboardShouldPersistTaps' | 'refreshControl'
> {
  contentContainerStyle: ViewStyle;
}

/** Returns the scroll view props that `Screen` and `ListScreen` share. */
export function useScrollProps({
  footer,
  onRefresh,
}: ScrollingScreenProps): ScrollProps {
  const { colors, tones } = useTheme();
  const bottomPadding = useBottomPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    keyboardDismissMode: Platform.OS === 'ios' ? 'interactive' : 'none',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingTop: HEADER_GAP,
      paddingBottom: footer ? spacing.sm : bottomPadding,
      paddingHorizontal: spacing.lg,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => void refreshContent()}
        tintColor={colors.textMuted}
        colors={[tones.success.text]}
        progressBackgroundColor={colors.surfaceRaised}
      />
    ),
  };
}
