import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

/** Called with no arguments. Its result is ignored, so an async handler must handle its own errors. */
export type PressHandler = () => unknown;

export interface LabelledAction {
  label: string;
  onPress: PressHandler;
  isBusy?: boolean;
}

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed state, which lowers the opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a `Pressable` with the button role and a pressed state. */
export function Touchable({
  onPress,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => {
        onPress();
      }}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
