import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Field, type FieldProps } from './Field';
import { useInputBoxStyles } from './useInputBoxStyles';

export interface BasePickerFieldProps extends FieldProps {
  placeholder?: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
}

interface PickerFieldProps extends BasePickerFieldProps {
  displayValue: string | undefined;
  trailingIcon?: LucideIcon;
  isOpen: boolean;
  onPress: () => void;
  /** An inline picker, shown below the box. */
  children?: ReactNode;
}

/** A field that looks like an input and opens a picker when pressed. */
export function PickerField({
  displayValue,
  placeholder,
  icon,
  trailingIcon,
  isOpen,
  isDisabled = false,
  onPress,
  children,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const styles = useInputBoxStyles();
  const text = displayValue || placeholder;

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={text ? `${fieldProps.label}: ${text}` : fieldProps.label}
        aria-expanded={isOpen}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          styles.box,
          isOpen && styles.focused,
          Boolean(fieldProps.error) && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      >
        {icon && <Icon icon={icon} color="muted" />}
        <Text
          variant="input"
          color={displayValue ? 'default' : 'muted'}
          style={styles.value}
        >
          {text}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color="muted" />}
      </Touchable>
      {children}
    </Field>
  );
}
