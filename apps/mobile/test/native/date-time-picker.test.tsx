import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.replaceProperty(Platform, 'OS', 'android');
const { NativeDateTimePicker } = jest.requireActual(
  '@/services/date-time-picker-native',
);

const picker = () => (
  <NativeDateTimePicker
    mode="time"
    value={new Date('2027-01-07T09:00')}
    onPick={() => {}}
    onClose={() => {}}
  />
);

it('leaves Android’s open dialog alone when the form redraws', () => {
  render(picker()).rerender(picker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
