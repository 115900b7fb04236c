import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_FONT_SCALE } from '../../theme/typography';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
  ref?: Ref<NativeTextInput>;
}

/** The themed input inside `TextField` and `SearchField`. */
export function TextInput(props: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();

  return (
    <NativeTextInput
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      underlineColorAndroid="transparent"
      {...props}
      style={[
        styles.input,
        props.multiline ? styles.multiline : styles.singleLine,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => {
  // On iOS, a lineHeight moves the text of a single-line input off centre.
  const { lineHeight, ...font } = typography.input;

  return {
    input: { ...font, padding: 0, color: colors.text },
    singleLine: { flex: 1, minWidth: 0, alignSelf: 'stretch' },
    multiline: {
      minHeight: 78,
      maxHeight: 160,
      lineHeight,
      textAlignVertical: 'top',
    },
  };
});
