import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';
import { useInputBoxStyles } from './useInputBoxStyles';

// These keep the keyboard from altering or learning a password while it is revealed.
const PASSWORD_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
};

export interface TextFieldProps extends FieldProps, TextInputProps {
  value: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
}

/** `secureTextEntry` adds a reveal button. `multiline` with `maxLength` adds a character counter. */
export function TextField({
  label,
  error,
  hint,
  icon,
  trailing,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useInputBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const { value, multiline, maxLength } = inputProps;

  return (
    <Field label={label} error={error} hint={hint}>
      <View
        style={[
          styles.box,
          multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...(secureTextEntry && PASSWORD_INPUT_PROPS)}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
        {secureTextEntry && (
          <View style={styles.trailingButton}>
            <IconButton
              variant="plain"
              icon={isRevealed ? EyeOff : Eye}
              label={t(
                isRevealed ? 'common.hidePassword' : 'common.showPassword',
              )}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
        {multiline && maxLength !== undefined && (
          <Text variant="caption" color="muted" align="right">
            {value.length} / {maxLength}
          </Text>
        )}
      </View>
    </Field>
  );
}
