import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderWithTheme } from '../../test-support/renderWithTheme';
import { TextField } from './TextField';

it('masks a password until it is revealed', () => {
  renderWithTheme(
    <TextField label="Password" value="secret" secureTextEntry />,
  );
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

it('counts the characters of a multiline value', () => {
  renderWithTheme(
    <TextField label="Reason" value="Fever" multiline maxLength={500} />,
  );

  expect(screen.getByText('5 / 500')).toBeOnTheScreen();
});

it('shows and announces the error instead of the hint', () => {
  renderWithTheme(
    <TextField
      label="Reason"
      value=""
      hint="Keep it short"
      error="Enter a reason"
    />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a reason');
  expect(screen.queryByText('Keep it short')).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a reason',
  );
});
