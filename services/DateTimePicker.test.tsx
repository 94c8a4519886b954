import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';
import type { DateTimePickerProps } from './types';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function renderPicker(overrides: Partial<DateTimePickerProps> = {}) {
  const props: DateTimePickerProps = {
    mode: 'date',
    label: 'Date',
    value: '2027-01-12',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  render(<DateTimePicker {...props} />);
  return props;
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

function getNativeOptions() {
  return Platform.OS === 'android'
    ? getDialogOptions()
    : jest.mocked(NativePicker).mock.lastCall![0];
}

beforeEach(() => jest.clearAllMocks());

test('shows the date, and allows the whole of the maximum day', () => {
  renderPicker({ maximumDate: '2027-01-15' });

  expect(getNativeOptions()).toMatchObject({
    mode: 'date',
    value: new Date(2027, 0, 12, 12),
    maximumDate: new Date(2027, 0, 15, 23, 59, 59, 999),
  });
});

test('shows the time, without a maximum', () => {
  renderPicker({ mode: 'time', value: '09:15', maximumDate: '2027-01-15' });

  expect(getNativeOptions()).toMatchObject({ mode: 'time', value: new Date(2020, 0, 15, 9, 15) });
  expect(getNativeOptions().maximumDate).toBeUndefined();
});

test.each([
  ['date', '2027-01-12', '2027-01-05'],
  ['time', '09:15', '23:05'],
] as const)('reports a picked %s as local text', (mode, value, expectedValue) => {
  const { onChange } = renderPicker({ mode, value });

  getNativeOptions().onValueChange!(event, new Date(2027, 0, 5, 23, 5));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('closes after a change only where it is a dialog', () => {
  const { onClose } = renderPicker();

  getNativeOptions().onValueChange!(event, new Date(2027, 0, 5));

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

if (Platform.OS === 'ios') {
  test.each([
    ['date', '2027-01-12', 'inline'],
    ['time', '09:15', 'spinner'],
  ] as const)('renders the %s picker in the layout', (mode, value, expectedDisplay) => {
    renderPicker({ mode, value });

    expect(getNativeOptions().display).toBe(expectedDisplay);
  });
}

if (Platform.OS === 'android') {
  test('opens the dialog once per mount', () => {
    const props = renderPicker();

    screen.rerender(<DateTimePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('calls the latest onChange', () => {
    const props = renderPicker();
    const onChange = jest.fn();
    screen.rerender(<DateTimePicker {...props} onChange={onChange} />);

    getDialogOptions().onValueChange!(event, new Date(2027, 0, 5));

    expect(onChange).toHaveBeenCalledWith('2027-01-05');
  });

  test.each(['onDismiss', 'onError'] as const)('%s closes without a change', (callbackName) => {
    const { onChange, onClose } = renderPicker();

    getDialogOptions()[callbackName]!(new Error('no activity'));

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });
}
