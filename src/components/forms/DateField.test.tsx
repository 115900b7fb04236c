import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeDeviceServices } from '../../../dev/stand-ins/createFakeDeviceServices';
import { DeviceServicesProvider } from '../../device/DeviceServicesContext';
import { renderWithTheme } from '../../test-support/renderWithTheme';
import { DateField } from './DateField';

function openPicker() {
  const DateTimePicker = jest.fn().mockReturnValue(null);
  const onChange = jest.fn();
  renderWithTheme(
    <DeviceServicesProvider
      services={{ ...createFakeDeviceServices(), DateTimePicker }}
    >
      <DateField
        label="Date"
        value="2027-01-18"
        displayValue="18 Jan"
        minimumDate="2027-01-01"
        onChange={onChange}
      />
    </DeviceServicesProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Date: 18 Jan' }));
  return { pickerProps: DateTimePicker.mock.lastCall[0], onChange };
}

it('passes its value, limit and change handler to the picker', () => {
  const { pickerProps, onChange } = openPicker();

  expect(pickerProps).toMatchObject({
    mode: 'date',
    value: '2027-01-18',
    minimumDate: '2027-01-01',
    onChange,
  });
});

it('collapses when the picker closes', () => {
  const { pickerProps } = openPicker();

  act(() => pickerProps.onClose());

  expect(screen.getByRole('button')).toBeCollapsed();
});
