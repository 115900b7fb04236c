import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '../../test-support/renderWithTheme';
import { SelectField } from './SelectField';

const OPTIONS = [
  { value: null, label: 'All' },
  { value: 'civil', label: 'Civil' },
];

it('reports the chosen option and closes the sheet', () => {
  const onChange = jest.fn();
  renderWithTheme(
    <SelectField
      label="Department"
      options={OPTIONS}
      value={null}
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Department: All' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Civil', checked: false }));

  expect(onChange).toHaveBeenCalledWith('civil');
  expect(screen.queryByRole('radio')).toBeNull();
});
