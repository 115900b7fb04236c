import type { ReactElement, ReactNode, Ref } from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { spacing } from '../../theme/tokens';
import { ScreenFrame } from './ScreenFrame';
import { type ScrollingScreenProps, useScrollProps } from './useScrollProps';

interface ScreenProps extends ScrollingScreenProps {
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen whose content fills the available height and scrolls when it overflows. */
export function Screen({
  header,
  footer,
  onRefresh,
  contentStyle,
  scrollViewRef,
  children,
}: ScreenProps): ReactElement {
  const scrollProps = useScrollProps({ footer, onRefresh });

  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollView
        {...scrollProps}
        ref={scrollViewRef}
        contentContainerStyle={[
          scrollProps.contentContainerStyle,
          styles.content,
          contentStyle,
        ]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
