import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { sizes } from '../../theme/tokens';

interface CircleProps {
  size: number;
  color?: string;
  outlineColor?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A filled or outlined circle that centres its children. */
export function Circle({
  size,
  color,
  outlineColor,
  style,
  children,
}: CircleProps): ReactElement {
  const shape: ViewStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: outlineColor ? sizes.outline : 0,
    borderColor: outlineColor,
    backgroundColor: color,
  };

  return <View style={[styles.circle, shape, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
