import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';

import { TimePicker } from '../../services/TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

beforeEach(() => jest.clearAllMocks());

function renderPicker(onChange = jest.fn()): void {
  render(
    <TimePicker
      label="From"
      value="08:05"
      onChange={onChange}
      uses24HourClock
      renderButton={(openPicker) => <Button title="Open" onPress={openPicker} />}
    />,
  );
}

/** Returns the props that the library received, after opening the dialog on Android. */
function showPicker() {
  if (!isAndroid) return jest.mocked(DateTimePicker).mock.lastCall?.[0];
  fireEvent.press(screen.getByRole('button'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

it('shows the value as a time in UTC', () => {
  renderPicker();

  expect(showPicker()).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2001-01-01T08:05Z'),
    ...(isAndroid ? { is24Hour: true } : { display: 'compact', accessibilityLabel: 'From' }),
  });
});

it('reports the picked time as HH:mm', () => {
  const onChange = jest.fn();
  const date = new Date('2001-01-01T00:07Z');
  renderPicker(onChange);

  showPicker()?.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);

  expect(onChange.mock.calls).toEqual([['00:07']]);
});

it('opens no dialog until the button is pressed', () => {
  renderPicker();

  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});
