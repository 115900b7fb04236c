import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../../device/DeviceServicesContext';
import type { DateTimePickerProps } from '../../device/views';
import { useTheme } from '../../theme/ThemeProvider';
import { type BasePickerFieldProps, PickerField } from './PickerField';

export interface DateTimeFieldProps
  extends
    BasePickerFieldProps,
    Pick<
      DateTimePickerProps,
      'mode' | 'value' | 'minimumDate' | 'maximumDate'
    > {
  /** The formatted value. When it is undefined, the field is empty and the picker starts at `value`. */
  displayValue: string | undefined;
  onChange: (value: string) => unknown;
}

/** The shared implementation of `DateField` and `TimeField`. */
export function DateTimeField({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useDeviceServices();
  const { i18n } = useTranslation();
  const { colorScheme, tones } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <PickerField
      {...fieldProps}
      isOpen={isOpen}
      onPress={() => setIsOpen(!isOpen)}
    >
      {isOpen && !fieldProps.isDisabled && (
        <DateTimePicker
          mode={mode}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          colorScheme={colorScheme}
          accentColor={tones.success.text}
          locale={i18n.language}
          accessibilityLabel={fieldProps.label}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
}
