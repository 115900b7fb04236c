import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';

/** A field for an `HH:mm` value, chosen with the system's time picker. */
export function TimeField(
  props: Omit<DateTimeFieldProps, 'mode' | 'minimumDate' | 'maximumDate'>,
): ReactElement {
  return <DateTimeField mode="time" icon={Clock} {...props} />;
}
