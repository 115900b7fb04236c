import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '../../test-support/renderWithTheme';
import { Button } from '../controls/Button';
import { TOAST_DURATION_MS, ToastProvider, useToast } from './ToastProvider';

function SaveButton() {
  const { showToast } = useToast();
  return <Button label="Save" onPress={() => showToast('Saved')} />;
}

beforeEach(() => {
  jest.useFakeTimers();
  renderWithTheme(
    <ToastProvider>
      <SaveButton />
    </ToastProvider>,
  );
});
afterEach(() => jest.useRealTimers());

it('shows a toast until its timeout', () => {
  fireEvent.press(screen.getByText('Save'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(TOAST_DURATION_MS));

  expect(screen.queryByText('Saved')).toBeNull();
});

it('restarts the timeout for a new toast', () => {
  fireEvent.press(screen.getByText('Save'));
  act(() => jest.advanceTimersByTime(TOAST_DURATION_MS - 1));

  fireEvent.press(screen.getByText('Save'));
  act(() => jest.advanceTimersByTime(1));

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
