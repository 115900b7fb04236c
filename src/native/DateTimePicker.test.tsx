import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker(platform, overrides = {}) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    mode: 'date',
    value: '2027-03-14',
    colorScheme: 'dark',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  render(<DateTimePicker {...props} />);
  const nativePicker =
    platform === 'android' ? DateTimePickerAndroid.open : NativeDateTimePicker;
  return { props, nativeProps: nativePicker.mock.lastCall[0] };
}

describe.each(['android', 'ios'])('on %s', platform => {
  it.each([0, 23])('reports the local date of a selection at hour %i', hour => {
    const { props, nativeProps } = renderPicker(platform);

    nativeProps.onValueChange({}, new Date(2027, 3, 5, hour));

    expect(props.onChange).toHaveBeenLastCalledWith('2027-04-05');
  });

  it('picks times in UTC, where every time of day exists', () => {
    const { props, nativeProps } = renderPicker(platform, {
      mode: 'time',
      value: '01:30',
    });

    nativeProps.onValueChange(
      {},
      new Date(nativeProps.value.getTime() + 3_600_000),
    );

    expect(nativeProps.timeZoneName).toBe('UTC');
    expect(props.onChange).toHaveBeenLastCalledWith('02:30');
  });

  it('includes the whole of the first and last allowed dates', () => {
    const { nativeProps } = renderPicker(platform, {
      minimumDate: '2027-03-01',
      maximumDate: '2027-03-14',
    });

    expect(nativeProps.minimumDate).toEqual(new Date(2027, 2, 1));
    expect(nativeProps.maximumDate).toEqual(new Date(2027, 2, 14, 23, 59, 59));
  });
});

it("closes without a change when Android's dialog is dismissed", () => {
  const { props, nativeProps } = renderPicker('android');

  nativeProps.onDismiss();

  expect(props.onClose).toHaveBeenCalledTimes(1);
  expect(props.onChange).not.toHaveBeenCalled();
});

it("does not reopen Android's dialog when the form renders again", () => {
  const { props } = renderPicker('android');

  screen.rerender(<DateTimePicker {...props} onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('reports the value that the inline iOS picker opens on', () => {
  const { props } = renderPicker('ios');

  expect(props.onChange.mock.calls).toEqual([['2027-03-14']]);
});
