import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressControl } from './renderApp';

/** Chooses `value` in the date or time field named `label`. */
export async function pickDateTime(
  label: string,
  value: string,
): Promise<void> {
  await pressControl(new RegExp(`^${label}`));
  fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
  await advanceTime();
}
