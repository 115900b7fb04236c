import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '../../test-support/renderWithTheme';
import { Button } from './Button';

it('calls onPress without the press event', () => {
  const onPress = jest.fn();
  renderWithTheme(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }), {
    nativeEvent: {},
  });

  expect(onPress).toHaveBeenCalledWith();
});

it.each([{ isBusy: true }, { isDisabled: true }])(
  'ignores a press with %j',
  props => {
    const onPress = jest.fn();
    renderWithTheme(<Button label="Save" onPress={onPress} {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  },
);
