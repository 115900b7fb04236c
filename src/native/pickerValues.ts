import type { DateTimePickerProps } from '../device/views';

type PickerMode = DateTimePickerProps['mode'];

interface PickerValues {
  mode: PickerMode;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName?: string;
}

/**
 * Converts strings to the instants that the native pickers take. A date uses the phone's zone, in
 * which Android applies its limits. A time uses UTC, where no clock change skips an hour.
 */
export function parsePickerValues({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): PickerValues {
  if (mode === 'time') {
    return {
      mode,
      value: new Date(`2000-01-01T${value}:00Z`),
      timeZoneName: 'UTC',
    };
  }
  return {
    mode,
    value: new Date(`${value}T12:00:00`),
    minimumDate: minimumDate ? new Date(`${minimumDate}T00:00:00`) : undefined,
    maximumDate: maximumDate ? new Date(`${maximumDate}T23:59:59`) : undefined,
  };
}

function joinPadded(parts: number[], separator: string): string {
  return parts.map(part => String(part).padStart(2, '0')).join(separator);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return mode === 'time'
    ? joinPadded([date.getUTCHours(), date.getUTCMinutes()], ':')
    : joinPadded(
        [date.getFullYear(), date.getMonth() + 1, date.getDate()],
        '-',
      );
}
