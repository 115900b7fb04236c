import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSafeBottomPadding } from '../../hooks/useSafeBottomPadding';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Tone } from '../../theme/palettes';
import { radii, spacing } from '../../theme/tokens';
import { Touchable } from '../controls/Touchable';
import { IconCircle } from '../display/IconCircle';
import { Text } from '../display/Text';
import { useSheetMotion } from './useSheetMotion';

const PANEL_PADDING = 20;

export interface SheetPanelProps {
  title: string;
  icon?: LucideIcon;
  /** The tone of `icon`. */
  tone?: Tone;
  /** Called on a backdrop press, a downward drag and Android's back action. */
  onClose: () => void;
  /** Fixed below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetPanel({
  title,
  icon,
  tone,
  onClose,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useSafeBottomPadding();
  const { backdropStyle, panelStyle, dragHandlers } = useSheetMotion(onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={onClose}
      style={styles.container}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}
      />
      <Touchable
        aria-label={t('common.dismiss')}
        onPress={onClose}
        style={[styles.dismissArea, { height: insets.top + spacing.xl }]}
      />
      <Animated.View style={[styles.panel, { paddingBottom }, panelStyle]}>
        <View {...dragHandlers} style={styles.dragArea}>
          <View style={styles.handle} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {icon && <IconCircle icon={icon} tone={tone} size={56} />}
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden' },
  backdrop: { backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  dragArea: { height: 34, alignItems: 'center', paddingTop: 10 },
  handle: {
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: PANEL_PADDING },
  footer: {
    gap: 10,
    paddingTop: PANEL_PADDING,
    paddingHorizontal: PANEL_PADDING,
  },
}));
