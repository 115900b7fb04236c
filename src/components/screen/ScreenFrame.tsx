import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { useBottomPadding } from './useBottomPadding';

/** The padding on each side of the boundary between the header and the scrolling content. */
export const HEADER_GAP = spacing.md / 2;

export interface ScreenFrameProps {
  /** Fixed above the content: usually a `TabHeader`, `StackHeader` or `FlowHeader`. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The background, safe areas and keyboard avoidance of `Screen` and `ListScreen`. */
export function ScreenFrame({
  header,
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms use padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.frame,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header ? <View style={styles.header}>{header}</View> : null}
      <View style={styles.content}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomPadding }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  header: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: HEADER_GAP,
    paddingHorizontal: spacing.lg,
  },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
}));
