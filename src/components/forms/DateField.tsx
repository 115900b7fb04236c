import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';

import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';

/** A field for a `YYYY-MM-DD` value, chosen with the system's date picker. */
export function DateField(
  props: Omit<DateTimeFieldProps, 'mode'>,
): ReactElement {
  return <DateTimeField mode="date" icon={Calendar} {...props} />;
}
