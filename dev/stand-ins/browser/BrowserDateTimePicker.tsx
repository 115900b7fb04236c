import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '../../../src/device/views';

/** An inline picker, as on iOS. Playwright fills it through the test id `date-time-picker`. */
export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  const reportInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => {
    reportInitialValue();
  }, []);

  return (
    <input
      className="date-time-picker"
      data-testid="date-time-picker"
      aria-label={accessibilityLabel}
      type={mode}
      required
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      style={{ colorScheme }}
      onChange={({ target }) => {
        // A native picker cannot produce an incomplete or out-of-range value.
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
    />
  );
}
