import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '../../test-support/renderWithTheme';
import { ConfirmSheet } from './ConfirmSheet';

function renderSheet({ isBusy }: { isBusy: boolean }) {
  const onClose = jest.fn();
  renderWithTheme(
    <ConfirmSheet
      isVisible
      title="Sign out?"
      confirmLabel="Sign out"
      isBusy={isBusy}
      onConfirm={jest.fn()}
      onClose={onClose}
    />,
  );
  return { onClose };
}

describe.each([
  ['Cancel', () => fireEvent.press(screen.getByText('Cancel'))],
  ['the backdrop', () => fireEvent.press(screen.getByLabelText('Dismiss'))],
  [
    'Android back',
    () => fireEvent(screen.getByText('Sign out?'), 'requestClose'),
  ],
])('%s', (_, requestClose) => {
  it('closes an idle sheet', () => {
    const { onClose } = renderSheet({ isBusy: false });

    requestClose();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not close a busy sheet', () => {
    const { onClose } = renderSheet({ isBusy: true });

    requestClose();

    expect(onClose).not.toHaveBeenCalled();
  });
});
