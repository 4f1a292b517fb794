import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date(1994, 2, 14);

const buildPicker = (props) => (
  <datePicker.DatePicker isVisible value={new Date(2000, 0, 1)} onClose={() => {}} {...props} />
);

beforeEach(() => jest.clearAllMocks());

test('shows nothing until it is opened', () => {
  render(buildPicker({ isVisible: false }));

  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});

test('returns the confirmed date once', () => {
  const onSelect = jest.fn();
  render(buildPicker({ onSelect }));

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_DATE);

  expect(onSelect.mock.calls).toEqual([[PICKED_DATE]]);
});

test('does not reset the open dialog when its owner renders again', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog with its screen', () => {
  render(buildPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
