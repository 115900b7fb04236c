import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';

// The iOS inset includes a margin above the home indicator. Android's ends at the navigation bar.
const SYSTEM_BAR_MARGIN = Platform.OS === 'android' ? spacing.md : 0;

/** Returns the padding for content at the bottom edge of the window. */
export function useSafeBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + SYSTEM_BAR_MARGIN, spacing.lg);
}
