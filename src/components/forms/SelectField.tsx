import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';

import { OptionSheet } from '../sheets/OptionSheet';
import type { SingleChoiceProps } from './options';
import { type BasePickerFieldProps, PickerField } from './PickerField';

export function SelectField<Value extends string | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: BasePickerFieldProps & SingleChoiceProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        displayValue={options.find(option => option.value === value)?.label}
        trailingIcon={ChevronDown}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
